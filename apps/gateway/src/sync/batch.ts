import {
  codeOf,
  parseEntry,
  uuid,
  type Actor,
  type Employee,
  type Entry,
  type Outcome,
  type Refusal,
  type TaskFile,
  type TaskFileData,
} from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';
import { taskFileJsonWithoutHistory, taskFileJsonWithoutPastVisits } from '../tasks/file-query';
import { peopleOf } from '../tasks/scope';
import type { Templates } from '../tasks/templates';

/** One element of a batch. */
export interface Received {
  /** As sent, to name it in the reply. */
  givenId: string | null;
  /** What its verdict is recorded under. Null if it had no proper id. */
  id: string | null;
  entry: Outcome<Entry>;
}

const identified = z.object({ id: z.string().max(200) });

export function receive(raw: unknown): Received {
  const entry = parseEntry(raw);
  const givenId = identified.safeParse(raw).data?.id ?? null;
  return { givenId, id: entry.ok ? entry.value.id : (uuid.safeParse(givenId).data ?? null), entry };
}

const restsOnOtherTasks = ({ entity, payload }: Entry): boolean =>
  entity === 'repair' || (entity === 'statusChange' && payload.to === 'awaiting_approval');

/** Everything in the database that bears on a batch. */
export interface Standing {
  tasks: Map<string, { file: TaskFile; actor: Actor }>;
  /** By entry id. Null means accepted. */
  verdicts: Map<string, Refusal | null>;
  codesInUse: Set<string>;
  /** A file is uploaded under its media id alone, so an id may be used in one task only. */
  taskOfMedia: Map<string, string>;
}

/** Locks the tasks that the caller may write to, in id order, and then reads what the lock now holds still. */
export async function lockAndRead(
  db: Db,
  templates: Templates,
  employee: Employee,
  batch: Received[],
): Promise<Standing> {
  const entries = batch.flatMap(({ entry }) => (entry.ok ? entry.value : []));
  const { rows: locked } = await sql<{ id: string; supervises: boolean }>`
    select id, assignee_id <> ${employee.id} and assignee_id in ${peopleOf(employee)} as supervises
    from tasks
    where id = any(${[...new Set(entries.map((entry) => entry.payload.taskId))]})
      and (assignee_id in ${peopleOf(employee)} or ${employee.id} = any(former_assignee_ids))
    order by id for no key update`.execute(db);

  const codes = entries.flatMap((entry) => (entry.entity === 'scan' ? codeOf(entry.payload.rawCode) : []));
  const mediaIds = entries.flatMap((entry) => (entry.entity === 'media' ? entry.entityId : []));
  const fileJson = entries.some(restsOnOtherTasks)
    ? taskFileJsonWithoutPastVisits
    : taskFileJsonWithoutHistory;
  const read = await onlyRow(
    db,
    sql<{
      files: TaskFileData[];
      verdicts: [string, Refusal | null][];
      codes: string[];
      media: [string, string][];
    }>`
      select
        to_json(array(select ${fileJson} from tasks where id = any(${locked.map((task) => task.id)}))) as files,
        to_json(array(
          select json_build_array(id, refusal) from outbox_entries
          where id = any(${batch.flatMap(({ id }) => id ?? [])}) and employee_id = ${employee.id})) as verdicts,
        to_json(array(select qr_code from elevators where qr_code = any(${codes}))) as codes,
        to_json(array(select json_build_array(id, task_id) from media where id = any(${mediaIds}))) as media`,
  );

  const tasks: Standing['tasks'] = new Map();
  for (const data of read.files) {
    const versions = entries.flatMap(({ entity, payload }) =>
      entity === 'visit' && payload.taskId === data.id ? payload.templateVersion : [],
    );
    const supervises = locked.some((task) => task.id === data.id && task.supervises);
    tasks.set(data.id, {
      file: await templates.attach(db, data, versions),
      actor: { id: employee.id, supervises },
    });
  }
  return {
    tasks,
    verdicts: new Map(read.verdicts),
    codesInUse: new Set(read.codes),
    taskOfMedia: new Map(read.media),
  };
}
