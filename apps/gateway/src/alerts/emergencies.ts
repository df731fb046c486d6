import { awaitsAcknowledgement, limits, nameOf, reportedAtOf, type TaskFileData } from '@emt/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { insertRows, writeTogether } from '../db/statements';
import { taskFileJsonWithoutHistory } from '../tasks/file-query';
import { assignees, management, supervisorsOf } from './audiences';
import type { Alert } from './delivery';
import { addressed, enqueue } from './queue';

/** An emergency that is older than this when the gateway first hears of it is history, as in an ERP's first load. */
const staleAfterMs = 6 * 60 * 60 * 1000;
const escalationsAtOnce = 50;

const isHistory = (file: TaskFileData, now: Date): boolean =>
  Date.parse(file.createdAt) === now.getTime() &&
  [file.scheduledAt, file.reportedAt].every((at) => !at || now.getTime() - Date.parse(at) > staleAfterMs);

const alertOf = (file: TaskFileData, kind: 'emergency' | 'escalation'): Alert => ({
  taskId: file.id,
  kind,
  statusChangeId: null,
  facts: {
    client: file.client.name,
    address: file.client.address,
    technician: nameOf(file, file.assigneeId),
    at: reportedAtOf(file),
  },
});

async function unacknowledged(db: Db, taskIds: readonly string[]): Promise<TaskFileData[]> {
  if (taskIds.length === 0) return [];
  const { rows } = await sql<{ file: TaskFileData }>`
    select ${taskFileJsonWithoutHistory} as file from tasks where id = any(${taskIds}) order by id`.execute(
    db,
  );
  return rows.map(({ file }) => file).filter(awaitsAcknowledgement);
}

/** Calls the assignees of emergencies that the caller's transaction has just created, reassigned or revived. */
export async function announceEmergencies(db: Db, taskIds: readonly string[], now: Date): Promise<void> {
  const files = (await unacknowledged(db, taskIds)).filter((file) => !isHistory(file, now));
  if (files.length === 0) return;
  const reachable = await assignees(
    db,
    files.map(({ assigneeId }) => assigneeId),
  );
  const deliveries = files.flatMap((file) =>
    addressed(
      alertOf(file, 'emergency'),
      reachable.filter(({ partyId }) => partyId === file.assigneeId),
    ),
  );
  await enqueue(db, deliveries, now);
  const dueAt = new Date(now.getTime() + limits.acknowledgeWithinMs);
  const escalations = files.map(({ id }) => ({ taskId: id, dueAt }));
  await writeTogether(db, insertRows('escalations', escalations, ['taskId']));
}

/** Alerts supervisors to the emergencies whose time to be acknowledged is up. */
export async function escalateDue(
  { database, settings }: Pick<Context, 'database' | 'settings'>,
  now: Date,
): Promise<void> {
  const due = sql`select task_id from escalations where due_at <= ${now} order by due_at limit ${escalationsAtOnce}`;
  const { rows } = await database.run((db) => due.execute(db));
  if (rows.length === 0) return;

  await database.transaction(async (db) => {
    const { rows: taken } = await sql<{ taskId: string }>`
      delete from escalations where task_id = any(array(${due} for update skip locked))
      returning task_id`.execute(db);
    const taskIds = taken.map(({ taskId }) => taskId);
    for (const file of await unacknowledged(db, taskIds)) {
      const supervisors = await supervisorsOf(db, file.assigneeId);
      // Someone may be trapped, so this must not go unheard for want of a supervisor's number.
      const addressees = supervisors.length > 0 ? supervisors : management(settings);
      await enqueue(db, addressed(alertOf(file, 'escalation'), addressees), now);
    }
  });
}
