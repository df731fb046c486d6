import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import { onlyRow } from '../db/statements';

const windowMs = 15 * 60_000;
const failuresPerAccount = 10;
const failuresPerAddress = 100;

export interface Attempt {
  employeeCode: string;
  address: string;
  /** The employee's own phone has a count that nobody else can use up, so nobody can lock them out of it. */
  fromBoundDevice: boolean;
  nowMs: number;
}

/** Hashed, because people type their password into the wrong field. */
const keyOf = (...parts: unknown[]): string => hash('sha256', JSON.stringify(parts), 'base64');

async function count(db: Db, key: string, nowMs: number): Promise<number> {
  const now = new Date(nowMs);
  const counted = await onlyRow(
    db,
    sql<{ count: number }>`
      insert into sign_in_failures as f values (${key}, 1, ${new Date(nowMs + windowMs)})
      on conflict (key) do update set
        count = case when f.resets_at > ${now} then f.count + 1 else 1 end,
        resets_at = case when f.resets_at > ${now} then f.resets_at else excluded.resets_at end
      returning count`,
  );
  return counted.count;
}

async function failures(db: Db, key: string, nowMs: number): Promise<number> {
  const counted = await db
    .selectFrom('signInFailures')
    .select('count')
    .where('key', '=', key)
    .where('resetsAt', '>', new Date(nowMs))
    .executeTakeFirst();
  return counted?.count ?? 0;
}

/**
 * Checks a password unless too many have been wrong. Only failures use an allowance up, so a whole depot can sign
 * in from one address. An account's attempt is counted before the check, and the address is looked at again
 * after it, so that a burst outruns neither limit.
 */
export async function throttled(
  database: Queries,
  { employeeCode, address, fromBoundDevice, nowMs }: Attempt,
  isRight: () => Promise<boolean>,
): Promise<'right' | 'wrong' | 'throttled'> {
  const accountKey = keyOf('account', employeeCode, fromBoundDevice);
  const addressKey = keyOf('address', address);

  const addressIsSpent = async (db: Db): Promise<boolean> =>
    !fromBoundDevice && (await failures(db, addressKey, nowMs)) >= failuresPerAddress;

  const allowed = await database.run(
    async (db) => !(await addressIsSpent(db)) && (await count(db, accountKey, nowMs)) <= failuresPerAccount,
  );
  if (!allowed) return 'throttled';

  const right = await isRight();
  return database.run(async (db) => {
    if (!right)
      return fromBoundDevice || (await count(db, addressKey, nowMs)) <= failuresPerAddress
        ? 'wrong'
        : 'throttled';
    if (await addressIsSpent(db)) return 'throttled';
    await db.deleteFrom('signInFailures').where('key', '=', accountKey).execute();
    return 'right';
  });
}
