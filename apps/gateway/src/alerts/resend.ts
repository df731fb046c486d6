import { refuse, type Delivery, type Employee, type Refusal, type TaskFileData } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { Settings } from '../settings';
import { readTaskFile } from '../tasks/files';
import { mayRead } from '../tasks/scope';
import { changeDeliveries } from './alert-state';
import { assignees, clientAt, management, supervisorsOf } from './audiences';
import type { Addressee } from './delivery';
import { waking } from './queue';

async function audienceToday(
  settings: Settings,
  db: Db,
  file: TaskFileData,
  audience: Addressee['audience'],
): Promise<Addressee[]> {
  switch (audience) {
    case 'management':
      return management(settings);
    case 'client':
      return clientAt(file.client, settings);
    case 'assignee':
      return assignees(db, [file.assigneeId]);
    case 'supervisor':
      return supervisorsOf(db, file.assigneeId);
  }
}

/** Queues a failed delivery afresh, within a transaction. Any other is left alone, so a second tap sends nothing. */
export async function resend(
  settings: Settings,
  db: Db,
  supervisor: Employee,
  id: string,
  now: Date,
): Promise<Refusal | null> {
  const { rows } = await sql<Addressee & Pick<Delivery, 'state'> & { taskId: string }>`
    select task_id, state, audience, party_id, recipient, language from deliveries where id = ${id}`.execute(
    db,
  );
  const [delivery] = rows;
  const file =
    delivery && (await mayRead(db, supervisor, delivery.taskId)) && (await readTaskFile(db, delivery.taskId));
  if (!file) return refuse('not_found');
  if (delivery.state !== 'failed') return null;

  // The usual cure for a failure is a corrected number, and whoever has opted out since must hear nothing more.
  const audience = await audienceToday(settings, db, file, delivery.audience);
  const addressee = audience.find(({ partyId }) => partyId === delivery.partyId);
  if (!addressee) return refuse('version_conflict', 'This recipient no longer gets alerts about this task.');
  const change = waking(sql`
    update deliveries set
      recipient = ${addressee.recipient}, language = ${addressee.language}, state = 'pending', failure = null,
      tries = 0, resends = resends + 1, message_id = null, document = null,
      queued_at = ${now}, due_at = ${now}, updated_at = ${now}
    where id = ${id} and state = 'failed'`);
  await changeDeliveries(db, [file.id], change, now);
  return null;
}
