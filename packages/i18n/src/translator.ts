import type { Language } from '@emt/domain';
import { catalogue } from './catalogue';
import { numbersIn } from './locale';
import type { Message, ValuesFor } from './message';

export type MessageKey = keyof typeof catalogue;
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: ValuesFor<(typeof catalogue)[Key]>
) => string;

type Values = Partial<Record<string, string | number>> & { count?: number };

type Forms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

/** Numbers among the values are written in the language's own digits. Text is inserted as it is, never read. */
export function createTranslator(language: Language): Translate {
  const numbers = numbersIn(language);
  let plurals: Intl.PluralRules | undefined;
  const formFor = (forms: Forms, count = 0): string =>
    forms[(plurals ??= new Intl.PluralRules(language)).select(count)] ?? forms.other;

  return (key: MessageKey, ...[values = {}]: Values[]) => {
    const { [language]: text }: Message = catalogue[key];
    const form = typeof text === 'string' ? text : formFor(text, values.count);
    return form.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
      const value = values[name] ?? '';
      return typeof value === 'number' ? numbers.format(value) : value;
    });
  };
}
