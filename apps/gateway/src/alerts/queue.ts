import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { insertRows, type Statement } from '../db/statements';
import type { Addressee, Alert } from './delivery';

export type NewDelivery = Alert & Addressee;

/** One delivery for each number, however many of the audiences it is in. */
export const addressed = ({ taskId, ...alert }: Alert, addressees: readonly Addressee[]): NewDelivery[] =>
  addressees
    .filter((each) => each === addressees.find(({ recipient }) => recipient === each.recipient))
    .map((addressee) => ({ taskId, ...alert, ...addressee }));

/** Completes a write to `deliveries` so that senders will look at the recipients of its rows. */
export const waking = (write: Statement): Statement => sql`
  with written as (${write} returning recipient, urgent)
  insert into recipient_wakeups select recipient, bool_or(urgent) from written group by recipient`;

/** Adds deliveries in one statement of the caller's transaction, and locks no row that another task's would. */
export async function enqueue(db: Db, deliveries: readonly NewDelivery[], now: Date): Promise<void> {
  const at = now.toISOString();
  const rows = deliveries.map((delivery) => ({ queuedAt: at, dueAt: at, updatedAt: at, ...delivery }));
  for (const insert of insertRows('deliveries', rows)) await waking(insert).execute(db);
}
