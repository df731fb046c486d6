import { codeOf, type Actor, type Entry, type Refusal, type TaskFile, type TaskFileData } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';
import { taskFileJsonWithoutHistory, taskFileJsonWithoutPastVisits } from '../tasks/file-query';
import { isInTeam } from '../tasks/scope';
import type { Templates } from '../tasks/templates';
import { wellFormedIn, type Batch } from './batch';

/** Everything in the database that bears on some batches. */
export interface Standing {
  files: Map<string, TaskFile>;
  /** By employee. */
  senders: Map<string, Sender>;
  codesInUse: Set<string>;
  /** A file is uploaded under its media id alone, so an id may be used in one task only. */
  taskOfMedia: Map<string, string>;
}

export interface Sender {
  /** By task, for those that they may write to. */
  actors: Map<string, Actor>;
  /** By entry. Null means accepted. */
  verdicts: Map<string, Refusal | null>;
}

interface Access {
  employeeId: string;
  taskId: string;
  supervises: boolean;
}

interface Facts {
  files: TaskFileData[];
  verdicts: [employeeId: string, entryId: string, Refusal | null][];
  codes: string[];
  media: [id: string, taskId: string][];
}

/** Locks, in id order, the tasks that their senders may write to. */
function lockTasks(batches: readonly Batch[]): RawBuilder<Access> {
  const asked = batches.flatMap((batch) =>
    [...new Set(wellFormedIn(batch).map(({ payload }) => payload.taskId))].map((task) => ({
      task,
      employee: batch.employee.id,
      role: batch.employee.role,
    })),
  );
  return sql`
    select asked.employee as employee_id, tasks.id as task_id, supervises
    from json_to_recordset(${JSON.stringify(asked)}) asked (task text, employee text, role text)
    join tasks on tasks.id = asked.task and tasks.id = any(${asked.map(({ task }) => task)}),
    lateral (
      select asked.role = 'supervisor' and ${isInTeam(sql`tasks.assignee_id`, sql`asked.employee`)} as supervises) team
    where supervises or asked.employee = any(former_assignee_ids || assignee_id)
    order by tasks.id for no key update of tasks`;
}

const restsOnOtherTasks = ({ entity, payload }: Entry): boolean =>
  entity === 'repair' || (entity === 'statusChange' && payload.to === 'awaiting_approval');

function readFacts(batches: readonly Batch[], entries: Entry[], taskIds: string[]): RawBuilder<Facts> {
  const fileJson = entries.some(restsOnOtherTasks)
    ? taskFileJsonWithoutPastVisits
    : taskFileJsonWithoutHistory;
  const sent = batches.map(({ employee, received }) => ({
    employee: employee.id,
    ids: received.map(({ id }) => id),
  }));
  const codes = entries
    .filter((entry) => entry.entity === 'scan')
    .map(({ payload }) => codeOf(payload.rawCode));
  const mediaIds = entries.filter(({ entity }) => entity === 'media').map(({ entityId }) => entityId);
  return sql`
    select
      to_json(array(select ${fileJson} from tasks where id = any(${taskIds}))) as files,
      to_json(array(
        select verdict
        from json_to_recordset(${JSON.stringify(sent)}) sent (employee text, ids uuid[]), unnest(ids) entry_id, lateral (
          select json_build_array(employee_id, id, refusal) as verdict from outbox_entries
          where employee_id = sent.employee and id = entry_id limit 1) recorded)) as verdicts,
      to_json(array(select qr_code from elevators where qr_code = any(${codes}))) as codes,
      to_json(array(select json_build_array(id, task_id) from media where id = any(${mediaIds}))) as media`;
}

/** Locks the batches' tasks, and then reads what the locks now hold still. */
export async function lockAndRead(
  db: Db,
  templates: Templates,
  batches: readonly Batch[],
): Promise<Standing> {
  const entries = batches.flatMap(wellFormedIn);
  const { rows: access } = await lockTasks(batches).execute(db);
  const taskIds = access.map(({ taskId }) => taskId);
  const facts = await onlyRow(db, readFacts(batches, entries, taskIds));

  const files: Standing['files'] = new Map();
  for (const data of facts.files) {
    const versions = entries
      .filter((entry) => entry.entity === 'visit')
      .filter(({ payload }) => payload.taskId === data.id)
      .map(({ payload }) => payload.templateVersion);
    files.set(data.id, await templates.attach(db, data, versions));
  }

  const senders: Standing['senders'] = new Map(
    batches.map(({ employee }) => [employee.id, { actors: new Map(), verdicts: new Map() }]),
  );
  for (const { employeeId: id, taskId, supervises } of access)
    senders.get(id)?.actors.set(taskId, { id, supervises });
  for (const [employeeId, id, refusal] of facts.verdicts) senders.get(employeeId)?.verdicts.set(id, refusal);
  return { files, senders, codesInUse: new Set(facts.codes), taskOfMedia: new Map(facts.media) };
}
