import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { rowsOf } from '../db/statements';
import type { Settings } from '../settings';
import { stillAddressed } from './audiences';
import type { QueuedDelivery } from './delivery';
import { timeoutsMs } from './whatsapp';

/** Meta allows each recipient one message every 6 s, and lends up to 45 ahead. */
const intervalMs = 6000;
const burst = 30;

/** The longest that a killed process keeps a recipient waiting. */
const leaseMs = 2 * timeoutsMs.send;

/** The sole right to send to one recipient, which is what keeps their messages in order across processes. */
export interface Turn {
  recipient: string;
  lease: string;
  repaidAt: Date;
  /** Null if what was due has been settled some other way. */
  delivery: (QueuedDelivery & { stillAddressed: boolean }) | null;
}

async function admitWakeups(db: Db, now: Date): Promise<void> {
  await sql`
    with taken as (
      delete from recipient_wakeups where ctid = any(array(select ctid from recipient_wakeups for update skip locked))
      returning recipient, urgent)
    insert into recipients (recipient, urgent, due_at, free_at, repaid_at)
    select recipient, bool_or(urgent), ${now}, ${now}, ${now} from taken group by recipient order by recipient
    on conflict (recipient) do update set
      urgent = recipients.urgent or excluded.urgent,
      due_at = greatest(recipients.free_at, least(recipients.due_at, excluded.due_at))`.execute(db);
}

/** Leases up to `count` of the recipients who are due: those with something urgent first, then the longest waiting. */
export async function takeTurns(settings: Settings, db: Db, count: number, now: Date): Promise<Turn[]> {
  await admitWakeups(db, now);
  const until = new Date(now.getTime() + leaseMs);
  const { rows } = await sql<Turn>`
    update recipients set lease = gen_random_uuid(), free_at = ${until}, due_at = ${until}
    where recipient = any(array(
      select recipient from recipients where due_at <= ${now}
      order by urgent desc, due_at limit ${count} for no key update skip locked))
    returning recipient, lease, repaid_at, (
      select to_json(delivery) from (
        select id, task_id as "taskId", kind, facts, recipient, language, document, tries, resends,
          ${stillAddressed(settings)} as "stillAddressed"
        from next_delivery(recipients.recipient, ${now}) next) delivery) as delivery`.execute(db);
  return rows;
}

/** What a turn cost the recipient's allowance: one message, nothing, or by Meta's word all that was left. */
export type Spent = 'one' | 'nothing' | 'all';

function pacingAfter({ recipient, lease, repaidAt }: Turn, spent: Spent, now: Date): object {
  const owedMs = Math.max(0, repaidAt.getTime() - now.getTime());
  const debtMs = { nothing: owedMs, one: owedMs + intervalMs, all: burst * intervalMs }[spent];
  const after = (delayMs: number): Date => new Date(now.getTime() + Math.max(0, delayMs));
  return { recipient, lease, repaidAt: after(debtMs), freeAt: after(debtMs - (burst - 1) * intervalMs) };
}

/** Frees the recipients and works out when each is next due, within a transaction. They are locked in order. */
export async function endTurns(
  db: Db,
  ends: readonly { turn: Turn; spent: Spent }[],
  now: Date,
): Promise<void> {
  const { rows: held } = await sql<Pick<Turn, 'recipient'>>`
    update recipients r set lease = null, repaid_at = next.repaid_at, free_at = next.free_at
    from ${rowsOf(
      'recipients',
      ends.map(({ turn, spent }) => pacingAfter(turn, spent, now)),
    )} next
    where r.recipient = next.recipient and r.lease = next.lease and r.recipient = any(array(
      select recipient from recipients where recipient = any(${ends.map(({ turn }) => turn.recipient)})
      order by recipient for no key update))
    returning r.recipient`.execute(db);

  // A statement of its own, begun with the rows locked, so that it sees every delivery whose wake-up is already spent.
  const pending = sql`deliveries where recipient = recipients.recipient and state = 'pending'`;
  await sql`
    update recipients set
      urgent = coalesce((select urgent from ${pending} order by urgent desc, seq limit 1), false),
      due_at = case when exists (select from next_delivery(recipients.recipient, ${now})) then free_at else (
        select min(greatest(due_at, recipients.free_at)) from ${pending} and due_at > ${now}) end
    where recipient = any(${held.map(({ recipient }) => recipient)})`.execute(db);
}
