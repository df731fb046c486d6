const counts = Array.from({ length: 250 }, (_, count) => count);
const { PluralRules, Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

test.each(['ar', 'en', 'bn', 'ml'])(
  'with only the Intl that Hermes has, whole counts take the right %s plural',
  (language) => {
    globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
    jest.isolateModules(() => jest.requireActual('./polyfills'));

    const formsBy = (Rules) => counts.map((count) => new Rules(language).select(count));
    expect(formsBy(Intl.PluralRules)).toEqual(formsBy(PluralRules));
  },
);
