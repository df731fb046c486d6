import { runInNewContext } from 'node:vm';
import './polyfills';

const counts = Array.from({ length: 250 }, (_, count) => count);
const NodePluralRules = runInNewContext('Intl.PluralRules');

test.each(['ar', 'en', 'bn', 'ml'])(
  'with only the Intl that Hermes has, a count takes the right %s plural',
  (language) => {
    const formsBy = (rules) => counts.map((count) => rules.select(count));
    expect(Intl.Locale).toBeUndefined();
    expect(formsBy(new Intl.PluralRules(language))).toEqual(formsBy(new NodePluralRules(language)));
  },
);
