import { languages, latinDigits, parseDecimal } from '@emt/domain';
import { expect, test } from 'vitest';
import { createFormat } from './format';

const inRiyadh = (language: (typeof languages)[number]) => createFormat(language, 'Asia/Riyadh');

test('a number is written in the digits that readers of the language use', () => {
  expect(languages.map((language) => inRiyadh(language).number(7.5))).toEqual(['٧٫٥', '7.5', '৭.৫', '7.5']);
});

test.each(languages)('a number shown in %s can be typed back in', (language) => {
  const values = [0, 7.5, -3, 0.000125, 1234567.25];
  expect(values.map((value) => parseDecimal(inRiyadh(language).number(value)))).toEqual(values);
});

test.each(languages)("a date in %s is Gregorian, and falls on the company's day", (language) => {
  const numbers = latinDigits(inRiyadh(language).date('2027-03-01T21:30:00Z')).match(/\d+/g);
  expect(numbers?.sort()).toEqual(['2', '2027']);
});

test("a time is the company's, wherever the phone is", () => {
  expect(inRiyadh('en').time('2027-03-01T21:30:00Z')).toBe('00:30');
});

test('a length of time reads as a clock does, and is never negative', () => {
  expect([-5, 42, 59.6, 3900].map(inRiyadh('en').clock)).toEqual(['0:00', '0:42', '1:00', '1:05:00']);
});

test('phone numbers and coordinates keep their digits and their direction inside Arabic', () => {
  expect(inRiyadh('ar').code('+966500000000')).toBe('\u2066+966500000000\u2069');
  expect(inRiyadh('ar').coordinates({ lat: 24.7136, lng: -46.6753 })).toBe('\u206624.71360, -46.67530\u2069');
});
