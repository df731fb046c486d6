import { knownOnly, uuid } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../db/connection';
import { rowsOf } from '../db/statements';
import { changeDeliveries } from './alert-state';
import { callbackDataOf } from './message';
import { failureOf } from './meta-errors';
import { retryFailed, type Sending } from './outcomes';

const statusSchema = z.object({
  id: z.string().regex(/^[!-~]{1,512}$/),
  status: z.enum(['sent', 'delivered', 'read', 'failed']),
  biz_opaque_callback_data: z.string().catch(''),
  errors: z.array(z.object({ code: z.int32() })).catch([]),
});
type Status = z.infer<typeof statusSchema>;

// Meta posts replies and account news to the same address, and repeats for days whatever is refused.
const changeSchema = z.object({ value: z.object({ statuses: knownOnly(statusSchema) }) });
const notificationSchema = z.object({ entry: knownOnly(z.object({ changes: knownOnly(changeSchema) })) });

export const statusesIn = (notification: unknown): Status[] =>
  (notificationSchema.safeParse(notification).data?.entry ?? [])
    .flatMap(({ changes }) => changes)
    .flatMap(({ value }) => value.statuses);

/** Records what became of messages, within a transaction. Statuses may repeat, and come in any order. */
export async function recordStatuses(db: Db, statuses: readonly Status[], now: Date): Promise<void> {
  // The callback data finds a message whose id was never recorded, and so saves it from being sent twice.
  const ids = statuses.flatMap(
    (each) => uuid.safeParse(each.biz_opaque_callback_data.split('/')[0]).data ?? [],
  );
  const { rows } = await sql<Sending & { messageId: string | null }>`
    select id, task_id, message_id, tries, resends from deliveries
    where message_id = any(${statuses.map(({ id }) => id)}) or id = any(${ids})`.execute(db);
  const byMessageId = new Map(rows.map((row) => [row.messageId, row]));
  const byCallbackData = new Map(rows.map((row) => [callbackDataOf(row), row]));

  const reported = statuses.flatMap(({ id, status, biz_opaque_callback_data, errors }) => {
    const delivery = byMessageId.get(id) ?? byCallbackData.get(biz_opaque_callback_data);
    const failure = status === 'failed' ? failureOf(errors[0]?.code ?? null) : null;
    return delivery ? { ...delivery, messageId: id, state: status, failure } : [];
  });
  if (reported.length === 0) return;

  const change = sql`
    update deliveries set state = next.state, failure = next.failure, message_id = next.message_id, updated_at = ${now}
    from (select distinct on (id) * from ${rowsOf('deliveries', reported)} order by id, state desc) next
    where deliveries.id = any(${reported.map(({ id }) => id)}) and deliveries.id = next.id
      and deliveries.resends = next.resends and deliveries.state < next.state`;
  const taskIds = reported.map(({ taskId }) => taskId);
  await changeDeliveries(db, taskIds, change, now);
  const passing = reported.filter(({ failure }) => failure?.cause === 'meta_down');
  await retryFailed(db, passing, now);
}
