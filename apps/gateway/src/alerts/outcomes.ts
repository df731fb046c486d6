import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { rowsOf } from '../db/statements';
import { changeDeliveries } from './alert-state';
import type { Failure, QueuedDelivery } from './delivery';
import { canNeverGo } from './meta-errors';
import { waking } from './queue';

const retryDelaysMs = [5000, 30_000, 5 * 60_000];
const giveUpAfterMs = 24 * 60 * 60 * 1000;
const expiriesAtOnce = 500;

/** Not `= 'pending'`, which would let the planner search the queue's whole index for one id. */
const isPending = sql`state < 'sent'`;

/** What became of one try. */
export type Outcome = { delivery: QueuedDelivery } & ({ messageId: string } | { failure: Failure });

function nextState({ delivery: { id, resends, tries }, ...outcome }: Outcome, now: Date): object {
  if ('messageId' in outcome) return { id, resends, state: 'sent', ...outcome };
  const delayMs = canNeverGo(outcome.failure) ? undefined : retryDelaysMs[tries];
  const next =
    delayMs === undefined ? { state: 'failed', ...outcome } : { dueAt: new Date(now.getTime() + delayMs) };
  return { id, resends, tries: tries + 1, ...next };
}

/**
 * A failure counts a try, and either sets the time of the next or marks the delivery failed. A webhook may have
 * come before Meta's reply was recorded, so a state is never lowered, and a failure counts only while it is pending.
 */
export async function recordOutcomes(db: Db, outcomes: readonly Outcome[], now: Date): Promise<void> {
  if (outcomes.length === 0) return;
  const change = sql`
    update deliveries d set state = greatest(d.state, next.state), message_id = coalesce(next.message_id, d.message_id),
      failure = coalesce(next.failure, d.failure), tries = coalesce(next.tries, d.tries),
      due_at = coalesce(next.due_at, d.due_at), updated_at = ${now}
    from ${rowsOf(
      'deliveries',
      outcomes.map((outcome) => nextState(outcome, now)),
    )} next
    where d.id = any(${outcomes.map(({ delivery }) => delivery.id)}) and d.id = next.id and d.resends = next.resends
      and (next.state = 'sent' or d.${isPending})`;
  await changeDeliveries(
    db,
    outcomes.map(({ delivery }) => delivery.taskId),
    change,
    now,
  );
}

export type Sending = Pick<QueuedDelivery, 'id' | 'taskId' | 'tries' | 'resends'>;

/**
 * Queues again the messages that Meta took and then failed to deliver, if they have tries left. Each becomes a new
 * sending, which a repeat of the old one's status no longer names.
 */
export async function retryFailed(db: Db, sendings: readonly Sending[], now: Date): Promise<void> {
  const retries = sendings.flatMap(({ id, taskId, tries, resends }) => {
    const delayMs = retryDelaysMs[tries];
    return delayMs === undefined ? [] : { id, taskId, resends, dueAt: new Date(now.getTime() + delayMs) };
  });
  if (retries.length === 0) return;
  const change = waking(sql`
    update deliveries set state = 'pending', failure = null, message_id = null, tries = tries + 1,
      resends = next.resends + 1, due_at = next.due_at, updated_at = ${now}
    from (select id, resends, due_at from ${rowsOf('deliveries', retries)}) next
    where deliveries.id = any(${retries.map(({ id }) => id)}) and deliveries.id = next.id
      and deliveries.resends = next.resends and failure ->> 'cause' = 'meta_down'`);
  const taskIds = retries.map(({ taskId }) => taskId);
  await changeDeliveries(db, taskIds, change, now);
}

/** Gives up some of the deliveries that have waited a whole day. Says whether there were any. */
export async function expireOverdue(
  { database, log }: Pick<Context, 'database' | 'log'>,
  now: Date,
): Promise<boolean> {
  const cutoff = new Date(now.getTime() - giveUpAfterMs);
  const { rows } = await database.run((db) =>
    sql<{ id: string; taskId: string }>`
      select id, task_id from deliveries where pending_since <= ${cutoff}
      order by pending_since limit ${expiriesAtOnce}`.execute(db),
  );
  if (rows.length === 0) return false;

  const failure: Failure = { cause: 'expired', metaCode: null };
  const change = sql`
    update deliveries set state = 'failed', failure = ${JSON.stringify(failure)}, updated_at = ${now}
    where id = any(${rows.map(({ id }) => id)}) and ${isPending} and queued_at <= ${cutoff}`;
  const taskIds = rows.map(({ taskId }) => taskId);
  await database.transaction((db) => changeDeliveries(db, taskIds, change, now));
  log.warn({ count: rows.length }, 'alerts were given up after 24 h');
  return true;
}
