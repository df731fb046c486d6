import type { Language } from '@emt/domain';
import { createInstance } from 'i18next';
import { catalogue } from './catalogue';
import { numbersIn } from './locale';
import type { Message, ValuesFor } from './message';

export type MessageKey = keyof typeof catalogue;
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: ValuesFor<(typeof catalogue)[Key]>
) => string;

type Values = Partial<Record<string, string | number>> & { count?: number };

function resourcesIn(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries<Message>(catalogue).flatMap(([key, { [language]: text }]) =>
      typeof text === 'string'
        ? [[key, text]]
        : Object.entries(text).map(([form, each]) => [`${key}_${form}`, each]),
    ),
  );
}

/** Numbers among the values are written in the language's own digits. Text is inserted as it is, never read. */
export function createTranslator(language: Language): Translate {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: resourcesIn(language) } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
  });
  const numbers = numbersIn(language);

  return (key: MessageKey, ...[values = {}]: Values[]) => {
    // One pass of our own: i18next would fill a later placeholder inside a value that happens to spell it.
    return i18next
      .t(key, { count: values.count, skipInterpolation: true })
      .replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
        const value = values[name] ?? '';
        return typeof value === 'number' ? numbers.format(value) : value;
      });
  };
}
