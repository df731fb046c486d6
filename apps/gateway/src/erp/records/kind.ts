import { isDeepStrictEqual } from 'node:util';
import type * as z from 'zod';
import type { Queries } from '../../db/database';
import type { Batch } from './batch';

/** One kind of record that the ERP owns. */
export interface Kind<Sent extends { id: string }> {
  /** In the reference. */
  name: string;
  schema: z.ZodType<Sent>;
  /** What identifies a record, if its id alone does not. */
  keyOf?: (record: Sent) => string;
  /** Within `database.transaction` no other push is at work. */
  save: (batch: Batch<Sent>, database: Queries) => Promise<void>;
}

export const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map((row) => row.id);

/** Whether a record is new, or says anything that its stored row does not. */
export const differs = <Sent extends object>(record: Sent, stored: Sent | undefined): boolean =>
  !stored ||
  (Object.keys(record) as (keyof Sent)[]).some((key) => !isDeepStrictEqual(record[key], stored[key]));
