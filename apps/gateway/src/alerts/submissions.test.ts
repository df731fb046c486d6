import { expect, test } from 'vitest';
import { submissions } from './submissions';

const all = submissions('a-handle');

test('five templates ship in four languages, and only the report has a document', () => {
  expect(new Set(all.map(({ name, language }) => `${name} ${language}`)).size).toBe(20);
  expect(all.filter((each) => JSON.stringify(each).includes('a-handle')).map(({ name }) => name)).toEqual(
    Array(4).fill('task_report'),
  );
});

test.each(all)(
  '$name in $language has its variables in order, inside the text, each with an example',
  (each) => {
    const { text, example } = each.components.find((component) => component.type === 'BODY')!;
    expect(text.match(/\{\{.*?\}\}/g)).toEqual(example.body_text[0].map((_, index) => `{{${index + 1}}}`));
    expect(text).toMatch(/^\p{L}[^]*\p{L}[^{}]*$/u);
    expect(text).not.toMatch(/: *$/m);
    expect(example.body_text[0]).not.toContain('—');
  },
);
