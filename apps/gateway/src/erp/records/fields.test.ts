import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { erpLimits } from '../limits';
import { checklistItem } from './checklist-item';
import { explainFault } from './faults';
import * as field from './fields';

function read(schema: z.ZodType, given: unknown) {
  const parsed = z.object({ given: schema }).safeParse({ given }, { error: explainFault });
  return parsed.success ? parsed.data.given : `refused: ${parsed.error.issues[0]!.message}`;
}
const refused = (cause: string) => expect.stringMatching(new RegExp(`^refused: .*${cause}`));

describe('a time', () => {
  it.each([
    ['2027-03-01T09:00:00+03:00', '2027-03-01T06:00:00.000Z'],
    ['2027-03-01 09:00:00.123456+03', '2027-03-01T06:00:00.123Z'],
    [' 2027-03-01t11:30 +0530 ', '2027-03-01T06:00:00.000Z'],
    ['2027-03-01 06:00:00 UTC', '2027-03-01T06:00:00.000Z'],
    ['٢٠٢٧-٠٣-٠١T٠٦:٠٠:٠٠z', '2027-03-01T06:00:00.000Z'],
    ['2027-03-01 09:00:00', refused('no offset')],
    ['01/03/2027', refused('real time')],
    ['2027-02-30T09:00:00Z', refused('real time')],
    ['1448-09-22T09:00:00+03:00', refused('year')],
    [1803880800, refused('real time')],
    [false, refused('required')],
  ])('sent as %j is read as %s', (given, expected) => expect(read(field.time, given)).toEqual(expected));
});

describe('a phone number', () => {
  it.each([
    '050 000 0000',
    '00966500000000',
    '(+966) 50-000-0000',
    '+966 (0)50 000 0000',
    '966500000000',
    966500000000,
    '٠٥٠٠٠٠٠٠٠٠',
    '০৫০০০০০০০০',
    '\u202A+966\u00A050 000 0000\u202C',
  ])('typed as %j is the same number', (typed) =>
    expect(read(field.phoneNumber('SA'), typed)).toBe('+966500000000'),
  );

  it.each(['0500000000 / 0550000000', '050 000', 'ask the guard', '9876543210', '011 234 5678 ext. 4'])(
    'typed as %j is refused rather than guessed',
    (typed) => expect(read(field.phoneNumber('SA'), typed)).toEqual(refused('one phone number')),
  );
});

describe('a description', () => {
  const notes = field.description(100);

  it.each([
    ['<p>Door &amp; lock</p><p>Gap &lt; 5&nbsp;mm</p>', 'Door & lock\nGap < 5 mm'],
    ['<div class="ql-editor"><p><br></p></div>', ''],
    ['Olaya Street<br>\nRiyadh<br>', 'Olaya Street\nRiyadh'],
    ['<h1>Lift a</h1><ul><li>Rope</li><li>فرامل</li></ul>', 'Lift a\n\n• Rope\n• فرامل'],
    ['<table><tr><td>Lift 1</td><td>2 ropes</td></tr><tr><td>Pit</td></tr></table>', 'Lift 1 | 2 ropes\nPit'],
    ['<p>Seen<img src="data:image/png;base64,AAAA"><script>run()</script><style>p{}</style></p>', 'Seen'],
    ['<b>Urgent</b>\nBring a ladder', 'Urgent\nBring a ladder'],
    ['<a href="https://example.com/plan">Plan</a>', 'Plan [https://example.com/plan]'],
  ])('in HTML, %s, loses its markup', (html, plain) => expect(read(notes, html)).toBe(plain));

  it.each([
    'Gap <5 mm,  load >400 kg\n\nCheck',
    'Ali <ali@example.com>',
    'if a<b and c>d',
    'Fit <part> &amp; test',
  ])('in plain text, %j, stays as typed', (typed) => expect(read(notes, typed)).toBe(typed));

  it('is measured without its markup', () => {
    expect(read(notes, `<p style="${'x'.repeat(5000)}">Short</p>`)).toBe('Short');
    expect(read(notes, `<p>${'x'.repeat(101)}</p>`)).toEqual(refused('100'));
  });

  it('is refused rather than cut short when its HTML passes a limit', () => {
    expect(read(notes, `${'<div>'.repeat(erpLimits.htmlDepth + 1)}Deep`)).toEqual(refused('nested'));
    expect(read(notes, '<br>'.repeat(erpLimits.htmlTags + 1))).toEqual(refused('tags'));
  });
});

describe('a name', () => {
  it.each([
    [' Olaya\u00A0Towers\r\n\tNorth ', 'Olaya Towers North'],
    ['Olaya Towers\0', refused('NUL')],
  ])('sent as %j is read as %s', (given, expected) => expect(read(field.name, given)).toEqual(expected));
});

describe('a reference', () => {
  it.each([
    [7, '7'],
    [[7, 'Olaya Towers'], '7'],
    [' برج / 1 ', 'برج / 1'],
    [7.5, refused('whole number')],
    [2 ** 53, refused('whole number')],
    ['a\0b', refused('NUL')],
    ['a\uD800', refused('surrogate')],
    [' ', refused('required')],
  ])('sent as %j is read as %s', (given, expected) => expect(read(field.reference, given)).toEqual(expected));
});

describe('a checklist item', () => {
  const item = (more: object) =>
    read(checklistItem, { key: 'k', label: { en: 'Check' }, kind: 'decimal', ...more });

  it('keeps only the columns of its kind, with "no" as a healthy answer', () => {
    const row = {
      kind: ' Bool',
      required: 1,
      okValue: false,
      unit: false,
      min: 0,
      max: 0,
      options: [],
      section: {},
    };
    expect(item(row)).toEqual({
      key: 'k',
      label: { en: 'Check' },
      kind: 'bool',
      required: true,
      okValue: false,
    });
  });

  it('takes limits as text, and zero as a limit', () => {
    expect(item({ min: 0, max: '١٠', okMin: '4,5', okMax: '' })).toMatchObject({
      min: 0,
      max: 10,
      okMin: 4.5,
      okMax: undefined,
    });
  });

  it("takes labels and sections by Odoo's locales", () => {
    const label = { en_US: 'Pit ', ar_001: 'البئر', fr_FR: 'Cuvette', bn_IN: false };
    const plain = { en: 'Pit', ar: 'البئر' };
    expect(item({ label, section: label })).toEqual(
      expect.objectContaining({ label: plain, section: plain }),
    );
  });

  it.each([
    [{ min: 5, max: 1 }, 'above max'],
    [{ min: 0, max: 0 }, 'no other reading'],
    [{ okMin: 5, okMax: 1 }, 'healthy'],
    [{ max: 10, okMin: 11 }, 'healthy'],
    [{ min: 0, okMax: -1 }, 'healthy'],
    [{ max: '1,000' }, 'thousands'],
    [{ kind: 'choice' }, 'one option'],
    [{ label: { fr: 'Frein' } }, 'ar, en, bn, ml'],
    [{ label: 'Brake' }, 'by language'],
    [{ kind: 'number' }, 'bool, decimal, text, choice'],
  ])('with %j is refused', (more, cause) => expect(item(more)).toEqual(refused(cause)));
});
