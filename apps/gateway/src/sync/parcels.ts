import type { Employee, TaskNotification } from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { instantText, taskFileJson, templateVersionsOfTask } from '../tasks/file-query';
import { readableBy } from '../tasks/scope';
import type { Survey } from './survey';

const tasksPerPage = 100;
/** A finished task of many elevators is large, so a page also ends once it holds this many. */
const elevatorsPerPage = 400;

/** PostgreSQL gives a statement one core, so a long page is assembled on up to half of the spare connections. */
const maxConnections = 3;
const minTasksPerConnection = 12;

/** A task's file, with what has to travel beside it. */
export interface Parcel {
  id: string;
  /** As bytes, since Node is slow to decode and encode text that is not all ASCII. */
  fileJson: Buffer;
  templateId: string;
  templateVersions: number[];
  notification: TaskNotification | null;
}

/** The ids of as many of these tasks as make one page. */
export function firstPageOf(tasks: Survey['scope']): string[] {
  const ids: string[] = [];
  let elevators = 0;
  for (const [id, , elevatorCount] of tasks) {
    if (ids.length === tasksPerPage || elevators >= elevatorsPerPage) break;
    ids.push(id);
    elevators += elevatorCount;
  }
  return ids;
}

const parcelsOf = (employee: Employee, ids: string[]): RawBuilder<Parcel> => sql`
  select id, convert_to(${taskFileJson}::text, 'UTF8') as file_json,
    checklist_template_id as template_id, to_json(${templateVersionsOfTask}) as template_versions,
    case when assignee_id = ${employee.id} and frozen is null then (
      select to_json(latest) from (
        select id, kind, task_id as "taskId", ${sql.raw(instantText('at'))} as at from notifications
        where task_id = tasks.id and employee_id = tasks.assignee_id order by seq desc limit 1) latest)
    end as notification
  from tasks where id = any(${ids}) and ${readableBy(employee)} is true`;

/** Leaves out any task that has just gone to someone else. */
export async function readParcels(database: Database, employee: Employee, ids: string[]): Promise<Parcel[]> {
  const connections = Math.max(1, Math.min(maxConnections, Math.ceil(database.spareConnections() / 2)));
  const size = Math.max(minTasksPerConnection, Math.ceil(ids.length / connections));
  const slices = Array.from({ length: Math.ceil(ids.length / size) }, (_, index) =>
    database.run((db) => parcelsOf(employee, ids.slice(index * size, (index + 1) * size)).execute(db)),
  );
  return (await Promise.all(slices)).flatMap(({ rows }) => rows);
}
