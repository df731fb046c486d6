import { languages } from '@emt/domain';
import { expect, test } from 'vitest';
import { catalogue } from '.';
import type { Message } from '../message';

const messages = Object.entries<Message>(catalogue);
const formsOf = (text: Message['ar' | 'en']) => (typeof text === 'string' ? { other: text } : text);
const placeholdersIn = (text: string) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const wordsOf = (text: string) => text.replace(/\{\{\w+\}\}/g, '');

const texts = messages.flatMap(([key, message]) =>
  languages.flatMap((language) =>
    Object.entries(formsOf(message[language])).map(([form, text]) => ({
      key,
      language,
      form,
      text,
      english: formsOf(message.en).other,
    })),
  ),
);

test('every area is in the catalogue, and no two areas share a key', () => {
  const modules = import.meta.glob(['./*.ts', '!./index.ts', '!./*.test.ts'], { eager: true });
  const keys = Object.values(modules).flatMap((module) => Object.values(module).flatMap(Object.keys));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  expect(keys.filter((key) => !(key in catalogue))).toEqual([]);
  expect(keys).toHaveLength(messages.length);
});

test('a translation has the placeholders of its English text', () => {
  const disagreeing = texts.filter(({ language, form, text, english }) => {
    // A form that stands for exactly one number may spell it out. Bengali's "one" also stands for zero.
    const spellsCount = language !== 'bn' && ['zero', 'one', 'two'].includes(form);
    const needed = (each: string) =>
      placeholdersIn(each).filter((name) => !spellsCount || name !== '{{count}}');
    return needed(text).join() !== needed(english).join();
  });
  expect(disagreeing).toEqual([]);
});

test('no text is blank, padded or has a broken placeholder', () => {
  expect(
    texts.filter(({ text }) => text === '' || text !== text.trim() || /[{}]/.test(wordsOf(text))),
  ).toEqual([]);
});

test.each([
  ['ar', /\p{Script=Arabic}/u],
  ['bn', /\p{Script=Bengali}/u],
  ['ml', /\p{Script=Malayalam}/u],
])('%s is written in its own script, which strays into no other language', (language, script) => {
  const worded = texts.filter(({ english }) => /[a-z]{3}/.test(wordsOf(english)));
  expect(worded.filter((each) => script.test(each.text) !== (each.language === language))).toEqual([]);
});

test.each(languages)('a counted message has each plural form that %s has', (language) => {
  const categories = new Intl.PluralRules(language).resolvedOptions().pluralCategories.toSorted();
  const counted = messages.map(([, message]) => message[language]).filter((text) => typeof text !== 'string');
  expect(new Set(counted.map((forms) => Object.keys(forms).sort().join()))).toEqual(
    new Set([categories.join()]),
  );
});
