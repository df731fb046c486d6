import type { Employee, TaskNotification } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { createQueue } from '../db/queue';
import type { Statement } from '../db/statements';
import { instantText, taskFileJson, templateVersionsOfTask } from '../tasks/file-query';
import { fileRevision, readableBy } from '../tasks/scope';
import { digestOf } from './cursors';

/**
 * A task's file with what has to travel beside it. Assembling one reads a dozen tables, so it is done once for each
 * revision and then kept for the next phone. A parcel is only ever found by its revision, so none can be stale.
 */
export interface Parcel {
  label: Label;
  /** JSON in base64, which Node turns into bytes much sooner than it does hex, or text that is not all ASCII. */
  file: string;
}

export interface Label {
  taskId: string;
  assigneeId: string;
  templateId: string;
  templateVersions: number[];
  /** For the assignee. */
  notification: TaskNotification | null;
}

const notification = sql`case when frozen is null then (
  select to_json(latest) from (
    select id, kind, task_id as "taskId", ${sql.raw(instantText('at'))} as at from notifications
    where task_id = tasks.id and employee_id = tasks.assignee_id order by seq desc limit 1) latest) end`;

const labelAndFile = sql`
  json_build_object(
    'taskId', id, 'assigneeId', assignee_id, 'templateId', checklist_template_id,
    'templateVersions', ${templateVersionsOfTask}, 'notification', ${notification}),
  replace(encode(convert_to(${taskFileJson}::text, 'UTF8'), 'base64'), chr(10), '')`;

/** A release that assembles files differently must not take another's parcels. */
const format = digestOf(labelAndFile.toOperationNode());

const pack = (which: RawBuilder<boolean>, now: Date): Statement => sql`
  insert into parcels (task_id, revision, format, packed_at, label, file)
  select id, ${fileRevision}, ${format}, ${now}, ${labelAndFile} from tasks where ${which} order by id
  on conflict (task_id) do update set revision = excluded.revision, format = excluded.format,
    packed_at = excluded.packed_at, label = excluded.label, file = excluded.file`;

/** Packs in the background the tasks that phones are about to ask for. What it fails to pack, their pulls will. */
export function createPacker({
  database,
  clock,
  log,
}: Pick<Context, 'database' | 'clock' | 'log'>): (taskIds: readonly string[]) => void {
  const inTurn = createQueue(1);
  return (taskIds) => {
    if (taskIds.length === 0) return;
    const statement = pack(sql`id = any(${taskIds})`, new Date(clock.nowMs()));
    inTurn(() => database.run((db) => statement.execute(db))).catch((error: unknown) =>
      log.info({ err: error }, 'tasks were not packed ahead'),
    );
  };
}

/** In the order asked for. One that has changed since is given as it is now, unless it has gone to someone else. */
export async function readParcels(
  db: Db,
  employee: Employee,
  revisions: ReadonlyMap<string, string>,
  now: Date,
): Promise<Parcel[]> {
  if (revisions.size === 0) return [];
  const ids = [...revisions.keys()];
  const { rows: kept } = await sql<Parcel>`
    select label, file from parcels
    where task_id = any(${ids}) and revision = any(${[...revisions.values()]}) and format = ${format}`.execute(
    db,
  );
  const found = new Map(kept.map((parcel) => [parcel.label.taskId, parcel]));

  const lacking = ids.filter((id) => !found.has(id));
  if (lacking.length > 0) {
    // `is true` keeps the planner from starting at the people, and reading all of their tasks.
    const which = sql<boolean>`id = any(${lacking}) and ${readableBy(employee)} is true`;
    const { rows: packed } = await sql<Parcel>`${pack(which, now)} returning label, file`.execute(db);
    for (const parcel of packed) found.set(parcel.label.taskId, parcel);
  }
  return ids.map((id) => found.get(id)).filter((parcel) => parcel !== undefined);
}

export async function dropParcelsPackedBefore(db: Db, cutoff: Date): Promise<void> {
  await sql`
    delete from parcels
    where task_id = any(array(select task_id from parcels where packed_at < ${cutoff} for update skip locked))`.execute(
    db,
  );
}
