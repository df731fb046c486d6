import type { Employee, Removal, TaskNotification } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { Statement } from '../db/statements';
import { taskFileJson } from '../tasks/file-query';
import { peopleOf } from '../tasks/scope';
import type { TemplateRef } from '../tasks/templates';
import type { Held } from './cursors';

const tasksPerPage = 100;
/** A finished task of many elevators is large, so a page also ends once it holds this many. */
const elevatorsPerPage = 400;

interface Summary {
  scope: Held['tasks'];
  sentIds: string[];
  templates: TemplateRef[];
  notifications: TaskNotification[];
}

/** One statement, so the scope, the files and their revisions are all of the same moment. */
export async function readDifference(
  db: Db,
  employee: Employee,
  scope: Statement,
  held: Held['tasks'],
): Promise<Summary & { files: string[] }> {
  // A row for each file lets this process take one in while PostgreSQL writes the next.
  const { rows } = await sql<{ file: string | null; summary: Summary | null }>`
  with scope as materialized ${scope},
  stale as (
    select id from scope where revision not in (select unnest(${held.map(([, revision]) => revision)}::bigint[]))
    order by id limit ${tasksPerPage}),
  page as materialized (
    select * from (
      select tasks.*, sum(cardinality(elevator_ids)) over (order by id) - cardinality(elevator_ids) as elevators_before
      from tasks where id = any(array(select id from stale))) weighed
    where elevators_before < ${elevatorsPerPage})
  select ${taskFileJson}::text as file, null::json as summary from page tasks
  union all
  select null, to_json(summary) from (
  select
    (select coalesce(json_agg(array[id, revision::text]), '[]') from scope) as scope,
    array(select id from page) as "sentIds",
    (select coalesce(json_agg(json_build_array(id, version)), '[]') from (
      select id, max(version) as version from checklist_templates
      where id in (select checklist_template_id from page) group by id
      union
      select checklist_template_id, unnest(array(select template_version from visits where task_id = page.id)) from page
    ) needed) as templates,
    (select coalesce(json_agg(latest), '[]') from page, lateral (
      select id, kind, task_id as "taskId", at from notifications
      where task_id = page.id and employee_id = page.assignee_id order by seq desc limit 1) latest
     where page.assignee_id = ${employee.id} and page.frozen is null) as notifications) summary`.execute(db);
  const summary = rows.find((row) => row.summary)?.summary;
  if (!summary) throw new Error('A difference has no summary.');
  return { ...summary, files: rows.flatMap(({ file }) => file ?? []) };
}

/** Why each of these tasks has left someone's scope. */
export async function removals(db: Db, employee: Employee, ids: string[]): Promise<Removal[]> {
  if (ids.length === 0) return [];
  const people = peopleOf(employee);
  const { rows } = await sql<Removal>`
    select id, case
      when cancelled then 'cancelled'
      when assignee_id <> ${employee.id} and ${employee.id} = any(former_assignee_ids) then 'reassigned'
      when assignee_id not in ${people} and exists (select from unnest(former_assignee_ids) former where former in ${people})
        then 'reassigned'
      else 'out_of_scope' end as reason
    from tasks where id = any(${ids})`.execute(db);
  return rows;
}
