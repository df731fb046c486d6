import { hash } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { writeTogether } from '../db/statements';

/** What a phone holds at a cursor. */
export interface Held {
  epoch: string;
  /** A digest of the employee's and the company's details. */
  profile: string;
  tasks: [id: string, revision: string][];
  templates: string[];
}

/** A phone repeats its cursor only after a lost reply, so few need remembering. */
const cursorsKept = 16;

export const digestOf = (value: unknown): string =>
  hash('sha256', JSON.stringify(value), 'base64url').slice(0, 22);

/** Revisions are random, so their sum identifies the set, and PostgreSQL can work it out without sorting. */
export const cursorFor = ({ epoch, profile }: Pick<Held, 'epoch' | 'profile'>, revisionSum: string): string =>
  digestOf([epoch, profile, revisionSum]);

export const heldAt = (employeeId: string, cursor: string): RawBuilder<Held | null> =>
  sql`(select held::json from sync_cursors where employee_id = ${employeeId} and cursor = ${cursor})`;

/** Gives the new cursor. The one that the phone came with is kept however many replies it loses. */
export async function remember(db: Db, employeeId: string, held: Held, since: string): Promise<string> {
  const cursor = cursorFor(
    held,
    String(held.tasks.reduce((sum, [, revision]) => sum + BigInt(revision), 0n)),
  );
  await writeTogether(db, [
    sql`
      insert into sync_cursors (employee_id, cursor, held) values (${employeeId}, ${cursor}, ${JSON.stringify(held)})
      on conflict (employee_id, cursor) do update set held = excluded.held, seq = excluded.seq`,
    sql`
      delete from sync_cursors where employee_id = ${employeeId} and cursor = any(array(
        select cursor from sync_cursors where employee_id = ${employeeId} and cursor not in (${cursor}, ${since})
        order by seq desc offset ${cursorsKept} for update skip locked))`,
  ]);
  return cursor;
}
