import { refuse, type Outcome } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import { onlyRow } from '../../db/statements';
import { erpLimits } from '../limits';
import type { FeedPage, UnnumberedEvent } from './event';

interface Head {
  epoch: string;
  /** A restore forgets ids that the ERP has seen, so numbering leaps past them all: to the restore's time in ms. */
  restoreId: number;
  lastId: number;
}

/** Readers take turns, so that ids commit in their own order. */
async function lockAndReadHead(db: Db): Promise<Head> {
  await sql`select pg_advisory_xact_lock(hashtext('erp events'))`.execute(db);
  const { epoch, restoredAt, lastId } = await onlyRow(
    db,
    sql<{ epoch: string; restoredAt: Date | null; lastId: string | null }>`
      select epoch, restored_at, (select max(id) from erp_events) as last_id from sync_epoch`,
  );
  const restoreId = restoredAt?.getTime() ?? 0;
  return { epoch, restoreId, lastId: Math.max(Number(lastId), restoreId) };
}

/** Sees only what has committed, so an event that commits late gets a later id instead of being passed over. */
async function numberEvents(db: Db, lastId: number): Promise<void> {
  await sql`
    with committed as (
      delete from unnumbered_events
      where seq = any(array(select seq from unnumbered_events order by seq limit ${erpLimits.eventsPerPage}))
      returning seq, content)
    insert into erp_events (id, content)
    select ${lastId}::bigint + row_number() over (order by seq), content from committed`.execute(db);
}

/** Needs a transaction. */
export async function readFeed(db: Db, after: number): Promise<Outcome<FeedPage>> {
  const { epoch, restoreId, lastId } = await lockAndReadHead(db);
  if (after > lastId) {
    return refuse(
      'version_conflict',
      'after: Is past the end of the feed. It is from another database, or this one was restored without a new epoch',
    );
  }
  await numberEvents(db, lastId);
  const { rows } = await sql<{ id: string; content: UnnumberedEvent }>`
    select id, content from erp_events where id > ${after} order by id limit ${erpLimits.eventsPerPage}`.execute(
    db,
  );
  const events = rows.map(({ id, content }) => ({ id: Number(id), ...content }));
  const next = events.at(-1)?.id ?? lastId;
  return {
    ok: true,
    value: { events, next: String(next), epoch, restored: after < restoreId && restoreId <= next },
  };
}
