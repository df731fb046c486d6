import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import type { Queries } from '../../db/database';
import type { Batch } from './batch';
import type { examples } from './examples';

/** One kind of record that the ERP owns. */
export interface Kind<Sent extends { id: string }> {
  /** In the reference. */
  name: keyof typeof examples;
  schema: z.ZodType<Sent>;
  /** What identifies a record, if its id alone does not. */
  keyOf?: (record: Sent) => string;
  /** Within `database.transaction` no other push is at work. */
  save: (batch: Batch<Sent>, database: Queries) => Promise<void>;
}

export const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map((row) => row.id);

export const changedFields = <Sent extends object>(record: Sent, stored: Sent): (keyof Sent)[] =>
  (Object.keys(record) as (keyof Sent)[]).filter((key) => !isDeepStrictEqual(record[key], stored[key]));

/** Whether a record is new, or says anything that its stored row does not. */
export const differs = <Sent extends object>(record: Sent, stored: Sent | undefined): boolean =>
  !stored || changedFields(record, stored).length > 0;
