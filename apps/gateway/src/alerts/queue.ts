import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { insertRows, type Statement } from '../db/statements';
import type { Addressee, Alert } from './delivery';

export const jobName = 'send_alerts';

/** A job's NOTIFY makes commits take turns, so a busy process adds one at most this often. */
const jobIntervalMs = 250;

export type NewDelivery = Alert & Addressee;

/** One delivery for each number, however many of the audiences it is in. */
export const addressed = (alert: Alert, addressees: readonly Addressee[]): NewDelivery[] =>
  addressees
    .filter((each) => each === addressees.find(({ recipient }) => recipient === each.recipient))
    .map((addressee) => ({ ...alert, ...addressee }));

/** Completes a write to `deliveries` so that senders will look at the recipients of its rows. */
export const waking = (write: Statement): Statement => sql`
  with written as (${write} returning recipient, urgent),
  woken as (insert into recipient_wakeups select recipient, bool_or(urgent) from written group by recipient)
  select`;

/** Adds deliveries in one statement of the caller's transaction, and locks no row that another task's would. */
export type Enqueue = (db: Db, deliveries: readonly NewDelivery[], now: Date) => Promise<void>;

export function createQueue(): Enqueue {
  let lastJobMs = -Infinity;

  /** A job names no delivery. It rouses a sender, who sends all that is due and looks again within a second. */
  function job(): Statement {
    if (performance.now() - lastJobMs < jobIntervalMs) return sql``;
    lastJobMs = performance.now();
    return sql`graphile_worker.add_job(${jobName})`;
  }

  return async (db, deliveries, now) => {
    const at = now.toISOString();
    const rows = deliveries.map((delivery) => ({ ...delivery, queuedAt: at, dueAt: at, updatedAt: at }));
    for (const insert of insertRows('deliveries', rows)) await sql`${waking(insert)} ${job()}`.execute(db);
  };
}
