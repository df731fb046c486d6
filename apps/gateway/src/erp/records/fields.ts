import { instant, languages, latinDigits, limits, parseDecimal, storableText, text } from '@emt/domain';
import type { Language } from '@emt/domain';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import * as z from 'zod';
import { plainText, soundText } from './plain-text';

// Fields as ERP systems send them. Each is tidied into its one clean form, which is what the reference shows.

export type Field<Value> = z.ZodType<Value>;

const isBlank = (given: unknown): boolean =>
  given === undefined || given === null || (typeof given === 'string' && given.trim() === '');

/** Odoo sends `false` for an empty value of any type. */
export const isEmpty = (given: unknown): boolean => given === false || isBlank(given);

export const optional = <Value>(field: Field<Value>): Field<Value | undefined> =>
  z.preprocess((given) => (isEmpty(given) ? undefined : given), field.optional()).optional();

export const orNull = <Value>(field: Field<Value>): Field<Value | null> =>
  z.preprocess((given) => (isEmpty(given) ? null : given), field.nullable()).default(null);

const orBlank = (field: Field<string>): Field<string> =>
  z.preprocess((given) => (isEmpty(given) ? '' : given), field).default('');

/** A larger number or a fraction may already have lost digits in JSON, so it is left to be refused. */
export const textual = (field: Field<string>): Field<string> =>
  z.preprocess((given) => (Number.isSafeInteger(given) ? String(given) : given), field);

/** Text that names something, so that mending a character would make it name something else. */
export const exactText = (maxChars: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxChars)
    .refine((given) => storableText(given) === given, 'Holds NUL or half of a surrogate pair');

export const id = textual(exactText(limits.idChars));

const odooLink = z.tuple([z.int(), z.string()]);

/** Odoo gives a linked record as its id and its name. */
export const reference: Field<string> = z.preprocess(
  (given) => (Array.isArray(given) ? (odooLink.safeParse(given).data?.[0] ?? given) : given),
  id,
);

const line = soundText(limits.nameChars).overwrite((given) => given.replace(/\s+/g, ' ').trim());

export const name = textual(line.min(1));

export const detail = orBlank(textual(line));

export const description = (maxChars: number): Field<string> =>
  orBlank(textual(plainText.pipe(text(maxChars).trim()))).meta({
    description: `Plain text or HTML, which is kept as up to ${maxChars} characters of plain text.`,
  });

const wordOf = (given: unknown): unknown =>
  typeof given === 'string' ? latinDigits(given).toLowerCase() : given;

export const oneOf = <const Word extends string>(words: readonly Word[]): Field<Word> =>
  z.preprocess(wordOf, z.enum(words));

/** The language of a locale such as Odoo's `ar_001` or `en-US`. */
export const languageOf = (locale: string): string =>
  latinDigits(locale)
    .toLowerCase()
    .replace(/[-_].*/s, '');

export const language: Field<Language> = z.preprocess(
  (given) => (typeof given === 'string' ? languageOf(given) : given),
  z.enum(languages),
);

const spelledFlag = z.stringbool();

/** ERPNext's check boxes are 0 and 1, and its webhooks put them in quotes. */
export const flag: Field<boolean> = z.preprocess(
  (given) =>
    typeof given === 'string' || typeof given === 'number'
      ? (spelledFlag.safeParse(wordOf(String(given))).data ?? given)
      : given,
  z.boolean(),
);

/** Here `false` is a value. */
export const optionalFlag: Field<boolean | undefined> = z
  .preprocess((given) => (isBlank(given) ? undefined : given), flag.optional())
  .optional();

export const flagOrFalse: Field<boolean> = z
  .preprocess((given) => (isBlank(given) ? false : given), flag)
  .default(false);

export const numeric = (field: Field<number>): Field<number> =>
  z.preprocess((given) => (typeof given === 'string' ? (parseDecimal(given) ?? given) : given), field);

const timeParts = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(Z|UTC|([+-]\d\d)(?::?(\d\d))?)?$/i;

/** Also as Python and PostgreSQL print it: with a space for the T, or an offset of +0300 or +03. */
export const time: Field<string> = z.preprocess((given, context) => {
  const parts = typeof given === 'string' && timeParts.exec(latinDigits(given));
  if (!parts) return given;
  const [, day = '', clock = '', seconds = ':00', zone, hours, minutes = '00'] = parts;
  if (!zone) context.addIssue('Has no offset, so it could be UTC or local. End it with Z or one like +03:00');
  return `${day}T${clock}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`;
}, textual(instant));

export const phoneNumber = (country: CountryCode): Field<string> =>
  textual(
    text(limits.nameChars)
      .transform((typed) => {
        const digits = latinDigits(typed).replace(/[\s()]/g, '');
        const number = parsePhoneNumberFromString(digits, { defaultCountry: country, extract: false });
        // A foreign number that lacks its prefix can have a local length, and would reach a stranger.
        const isSound = digits.startsWith('+') ? number?.isPossible() : number?.isValid();
        return isSound && !number?.ext ? (number?.number ?? '') : '';
      })
      .pipe(z.e164(`Must be one phone number, of ${country} or with its country code`)),
  ).meta({ description: "As typed, in any digits. Without a country code it is of the company's country." });

/** Counted before any element is read, so that a list past its limit is refused at once. */
const counted = <List extends z.ZodArray>(array: List, maxItems: number, minItems: number) =>
  z.preprocess((given, context) => {
    if (Array.isArray(given) && given.length > maxItems) context.addIssue(`May hold at most ${maxItems}`);
    return given;
  }, array.min(minItems, 'May not be empty').max(maxItems));

export const list = <Value>(element: Field<Value>, maxItems: number): Field<Value[]> =>
  counted(z.array(element), maxItems, 1);

/** A list in which a repeat means nothing. */
export const distinct = (element: Field<string>, maxItems: number, minItems = 0): Field<string[]> =>
  counted(
    z.array(element).overwrite((values) => [...new Set(values)]),
    maxItems,
    minItems,
  );

/** An ERP whose task has a single link to its equipment sends no list. */
export const ids = (maxItems: number): Field<string[]> =>
  z.preprocess(
    (given) => (typeof given === 'string' || typeof given === 'number' ? [given] : given),
    distinct(id, maxItems, 1),
  );
