import * as z from 'zod';
import { limits } from './limits';
import { languages } from './vocabulary';

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const unstorable = /[\0\uD800-\uDFFF]/gu;

export const storableText = (value: string): string => value.replace(unstorable, '\uFFFD');

/** Text as a person typed it. */
export const text = (maxChars: number): z.ZodString => z.string().max(maxChars).overwrite(storableText);

export const erpId = text(limits.idChars).min(1);

export const uuid = z.guid().toLowerCase();

/** RFC 3339 with an offset, held as UTC to the millisecond so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .regex(/^(19|2\d)/, { error: 'The year must be from 1900 to 2999', abort: true })
  .overwrite((value) => (value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString()));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const labelSchema = z.partialRecord(z.enum(languages), z.string());
export type Label = z.infer<typeof labelSchema>;

/** A list from a sender that may know more kinds of element than we do. Those are left out. */
export const knownOnly = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z
    .array(item.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((each) => each !== null));
