import { expect, test } from 'vitest';
import { createTranslator } from './translator';

test.each([
  ['en', 1, '1 task here'],
  ['en', 0, '0 tasks here'],
  ['en', 1000, '1000 tasks here'],
  ['ar', 0, 'لا مهام هنا'],
  ['ar', 1, 'مهمة واحدة هنا'],
  ['ar', 2, 'مهمتان هنا'],
  ['ar', 3, '٣ مهام هنا'],
  ['ar', 11, '١١ مهمة هنا'],
  ['ar', 103, '١٠٣ مهام هنا'],
  ['bn', 0, 'এখানে ০টি কাজ'],
  ['bn', 25, 'এখানে ২৫টি কাজ'],
  ['ml', 1, 'ഇവിടെ 1 ജോലി'],
  ['ml', 2, 'ഇവിടെ 2 ജോലികൾ'],
] as const)('in %s, a count of %i takes its own plural form and digits', (language, count, text) => {
  expect(createTranslator(language)('map.tasksHere', { count })).toBe(text);
});

test('every number in a message is written in the digits of its language', () => {
  expect(createTranslator('ar')('team.progress', { done: 0, total: 12 })).toBe('أُنجز اليوم ٠ من ١٢');
});

test.each(['{{name}}', '$t(common.back)', '$& $1', '<b>A & B</b>', 'Tower 12'])(
  'the name "%s" is inserted as it is',
  (name) => {
    expect(createTranslator('ar')('review.approve.done', { name })).toBe(`تم الاعتماد: ${name}`);
  },
);
