import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeEmployeeCode, parseDecimal } from './digits';
import { searchKey } from './search';

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 7,50 ', 7.5],
  ['٧٫٥', 7.5],
  ['٧،٥', 7.5],
  ['۷.۵', 7.5],
  ['৭.৫', 7.5],
  ['൭,൫', 7.5],
  ['\u061C-٣', -3],
  ['− 3', -3],
  [',5', 0.5],
  ['5.', 5],
  ['-0', 0],
])('%s is read as %d', (typed, value) => {
  expect(parseDecimal(typed)).toBe(value);
});

test.each([
  '',
  '-',
  '.',
  '1.2.3',
  '1,234.5',
  '١٬٢٣٤',
  '1 234',
  '1e3',
  '0x10',
  'Infinity',
  '7mm',
  '9'.repeat(400),
])('"%s" is no number', (typed) => {
  expect(parseDecimal(typed)).toBeNull();
});

test('a number written in any of the scripts reads back as itself', () => {
  const scripts = fc.constantFrom('ar-u-nu-arab', 'fa', 'bn', 'ml-u-nu-mlym', 'de');
  const property = fc.property(fc.integer({ min: -1e8, max: 1e8 }), scripts, (hundredths, locale) => {
    expect(parseDecimal((hundredths / 100).toLocaleString(locale, { useGrouping: false }))).toBe(
      hundredths / 100,
    );
  });
  fc.assert(property, { seed: 1 });
});

test('any text gives a finite number or nothing', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'09٣৭.,٫-+ e') }),
  );
  const property = fc.property(typed, (text) => {
    expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an employee code is the same in any digits and letter case', () => {
  expect(normalizeEmployeeCode(' \u200Ft-١٠০൪ ')).toBe('T-1004');
});

test('a search ignores hamza, vowel marks, accents and the script of digits', () => {
  expect(searchKey('أَبراج المملكة ٣ Café')).toBe(searchKey('ابراج المملكه 3 cafe'));
});
