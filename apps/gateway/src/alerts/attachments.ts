import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { DatabaseUnavailable } from '../db/budget';
import type { Failure, QueuedDelivery } from './delivery';
import { failureOf, pauseMsFor } from './meta-errors';
import { recordOutcomes } from './outcomes';
import { waking } from './queue';
import { timeoutsMs, type WhatsApp } from './whatsapp';

// A PDF is made and uploaded before its message takes a turn, so a slow or broken one keeps no alert waiting.

type Needs = Pick<Context, 'clock' | 'database' | 'log' | 'reports'> & { whatsapp: WhatsApp };
type Prepared = { document: QueuedDelivery['document'] } | { failure: Failure } | { waitMs: number };

const leaseMs = 2 * timeoutsMs.upload;
const printerBusyMs = 5000;

/** Leases the report that has waited longest for its PDF. */
export async function takeUnprinted(db: Db, now: Date): Promise<QueuedDelivery | undefined> {
  const { rows } = await sql<QueuedDelivery>`
    update deliveries set due_at = ${new Date(now.getTime() + leaseMs)}
    where id = (
      select id from deliveries where state = 'pending' and kind = 'report' and document is null and due_at <= ${now}
      order by due_at limit 1 for no key update skip locked)
    returning id, task_id, kind, facts, recipient, language, document, tries, resends`.execute(db);
  return rows[0];
}

async function prepare(
  { database, log, reports, whatsapp }: Needs,
  { id, taskId, language }: QueuedDelivery,
): Promise<Prepared> {
  const pdf = await reports.report(database, taskId, language).catch((error: unknown) => {
    if (error instanceof DatabaseUnavailable) throw error;
    log.error({ err: error, deliveryId: id }, 'a report could not be rendered for WhatsApp');
    return null;
  });
  if (!pdf?.ok) {
    const failure: Failure = { cause: 'render_failed', metaCode: null };
    return pdf?.code === 'throttled' ? { waitMs: printerBusyMs } : { failure };
  }
  const { fileName: filename, bytes } = pdf.value;
  const reply = await whatsapp.upload({ filename, bytes });
  if (reply.ok) return { document: { id: reply.id, filename } };
  log.warn({ deliveryId: id, metaCode: reply.code }, 'WhatsApp did not take a PDF');
  const waitMs = pauseMsFor(reply.code);
  return waitMs ? { waitMs } : { failure: failureOf(reply.code) };
}

export async function attachPdf(needs: Needs, delivery: QueuedDelivery): Promise<void> {
  const prepared = await prepare(needs, delivery);
  const nowMs = needs.clock.nowMs();
  await needs.database.transaction(async (db) => {
    if ('failure' in prepared) return recordOutcomes(db, [{ delivery, ...prepared }], new Date(nowMs));
    const next =
      'document' in prepared
        ? sql`document = ${JSON.stringify(prepared.document)}, due_at = ${new Date(nowMs)}`
        : sql`due_at = ${new Date(nowMs + prepared.waitMs)}`;
    await waking(sql`update deliveries set ${next} where id = ${delivery.id} and document is null`).execute(
      db,
    );
  });
}
