import { expect, test } from 'vitest';
import { createFormat, createTranslator, durationText, momentsOf, rangeText } from '.';

const voiceOf = (language) => ({
  language,
  t: createTranslator(language),
  format: createFormat(language, 'UTC'),
});

test.each([
  ['en', '09:01:00', '1 minute'],
  ['en', '11:00:00', '2 hours'],
  ['en', '10:05:00', '1 hour 5 minutes'],
  ['ar', '11:02:00', 'ساعتان ودقيقتان'],
  ['en', '08:59:00', null],
])('in %s, from 09:00:59 to %s is %s', (language, time, text) => {
  expect(durationText('2027-03-01T09:00:59Z', `2027-03-01T${time}Z`, voiceOf(language))).toBe(text);
});

test.each([
  [[0, 4], '0 to 4\u00A0mm'],
  [[0, undefined], '0\u00A0mm or more'],
  [[undefined, 4], 'up to 4\u00A0mm'],
  [[], null],
])('the range %j reads %s', (bounds, text) => {
  expect(rangeText({ unit: 'mm' }, bounds, voiceOf('en'))).toBe(text);
});

test("an emergency's moments say how long after the report they came", () => {
  const [reportedAt, acknowledgedAt, arrivedAt] = ['00:10', '00:50', '12:00'].map(
    (time) => `2027-03-01T09:${time}Z`,
  );
  const times = { reportedAt, acknowledgedAt, arrivedAt, releasedAt: null, restoredAt: null };
  expect(momentsOf(times, voiceOf('en')).map(({ after }) => after)).toEqual([
    null,
    'within a minute',
    'after 12 minutes',
  ]);
});
