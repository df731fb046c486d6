import { refuse, type Outcome } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';

/** A block covers the install, whoever signs in on it, until the device is unbound. */
export const isBlocked = (installId: string | RawBuilder<string>): RawBuilder<boolean> =>
  sql`exists (select from devices where install_id = ${installId} and status = 'blocked' and unbound_at is null)`;

/** Gives the device's id. The unique index settles which of two racing devices gets the employee's one slot. */
export async function bindDevice(
  db: Db,
  device: { employeeId: string; installId: string; model: string },
  now: Date,
): Promise<Outcome<string>> {
  const { blocked } = await onlyRow(
    db,
    sql<{ blocked: boolean }>`select ${isBlocked(device.installId)} as blocked`,
  );
  if (blocked) return refuse('device_blocked');
  const bound = await db
    .insertInto('devices')
    .values({ ...device, boundAt: now, lastSeenAt: now })
    .onConflict((conflict) =>
      conflict
        .column('employeeId')
        .where('unboundAt', 'is', null)
        .doUpdateSet({ model: device.model, lastSeenAt: now })
        .where('devices.installId', '=', device.installId),
    )
    .returning('id')
    .executeTakeFirst();
  return bound ? { ok: true, value: bound.id } : refuse('device_already_bound');
}
