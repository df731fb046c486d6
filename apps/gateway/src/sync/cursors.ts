import { hash } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { writeTogether } from '../db/statements';
import type { Scope } from '../tasks/scope';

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

// A cursor is a digest of the epoch and the profile, a dot, and the sum of the revisions held. Revisions are random,
// so their sum identifies the set, and PostgreSQL can work it out without sorting.

const prefixOf = ({ epoch, profile }: Pick<Held, 'epoch' | 'profile'>): string =>
  `${digestOf([epoch, profile])}.`;

/** Anything that no gateway could have given out is the same as no cursor. */
export const cursorIn = (given: unknown): string =>
  typeof given === 'string' && /^[\w-]{22}\.-?\d{1,30}$/.test(given) ? given : '';

export const isCursorOf = (held: Pick<Held, 'epoch' | 'profile'>, cursor: string): boolean =>
  cursor.startsWith(prefixOf(held));

export const standsFor = (cursor: RawBuilder<string>, scope: Scope): RawBuilder<boolean> =>
  sql`${cursor} <> '' and split_part(${cursor}, '.', 2) = (select coalesce(sum(revision), 0)::text from ${scope} scope)`;

export const heldAt = (
  employeeId: string | RawBuilder<string>,
  cursor: string | RawBuilder<string>,
): RawBuilder<Held | null> =>
  sql`(select held::json from sync_cursors where employee_id = ${employeeId} and cursor = ${cursor})`;

/** Gives the new cursor. The one that the phone came with is kept however many replies it loses. */
export async function remember(db: Db, employeeId: string, held: Held, since: string): Promise<string> {
  const cursor =
    prefixOf(held) + String(held.tasks.reduce((sum, [, revision]) => sum + BigInt(revision), 0n));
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
