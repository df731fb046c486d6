import type { Finding, StatusChange, TaskFile } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { rowsOf } from '../db/statements';
import type { Settings } from '../settings';
import type { TaskUpdate } from '../sync/judge';
import { clientAt, management, supervisorsOf } from './audiences';
import type { Addressee } from './delivery';
import { addressed, enqueue, type NewDelivery } from './queue';

function aboutStatus(settings: Settings, { client }: TaskFile, change: StatusChange): NewDelivery[] {
  const facts = { client: client.name, at: change.at, status: change.to };
  const alert = { taskId: change.taskId, statusChangeId: change.id, facts };
  const site = clientAt(client, settings);
  return [
    ...addressed({ kind: 'status', ...alert }, [...management(settings), ...site]),
    ...addressed({ kind: 'report', ...alert }, change.to === 'completed' ? site : []),
  ];
}

function aboutDanger(
  settings: Settings,
  { client, elevators }: TaskFile,
  { taskId, elevatorId, component, at }: Finding,
  supervisors: Addressee[],
): NewDelivery[] {
  const elevator = elevators.find(({ id }) => id === elevatorId)?.label ?? elevatorId;
  return addressed(
    { taskId, kind: 'unsafe', statusChangeId: null, facts: { client: client.name, at, elevator, component } },
    [...supervisors, ...management(settings), ...clientAt(client, settings)],
  );
}

/** A finding that was raised by mistake and deleted before it synced alarms nobody. */
const newDangers = ({ file, news }: TaskUpdate): Finding[] =>
  file.findings.filter(
    ({ id, severity }) =>
      severity === 'unsafe' &&
      news.some(({ collection, op, row }) => collection === 'findings' && op === 'insert' && row.id === id),
  );

const statusChangesIn = (changes: TaskUpdate['changes']): StatusChange[] =>
  changes.flatMap(({ collection, row }) => (collection === 'statusChanges' ? row : []));

/** Queues the alerts that a push gives rise to, once its records are written. */
export async function queueNews(
  { settings }: { settings: Settings },
  db: Db,
  updates: readonly TaskUpdate[],
  now: Date,
): Promise<void> {
  const deliveries: NewDelivery[] = [];
  for (const update of updates) {
    const { file, news } = update;
    const dangers = newDangers(update);
    const supervisors = dangers.length > 0 ? await supervisorsOf(db, file.assigneeId) : [];
    deliveries.push(
      ...dangers.flatMap((finding) => aboutDanger(settings, file, finding, supervisors)),
      ...statusChangesIn(news).flatMap((change) => aboutStatus(settings, file, change)),
    );
  }
  await enqueue(db, deliveries, now);

  // These were alerted before the database was restored, and nothing else would ever take them out of `pending`.
  const alerted = updates.flatMap(({ changes, news }) =>
    changes.length === news.length ? [] : statusChangesIn(changes.filter((change) => !news.includes(change))),
  );
  if (alerted.length === 0) return;
  await sql`
    update status_changes set alert_state = 'sent'
    where task_id = any(${alerted.map(({ taskId }) => taskId)})
      and (task_id, id) in (select task_id, id from ${rowsOf('statusChanges', alerted)})`.execute(db);
}
