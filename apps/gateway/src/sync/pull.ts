import type { Employee, Removal, SyncReply, TaskNotification } from '@emt/domain';
import { sql } from 'kysely';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { onlyRow, type Statement } from '../db/statements';
import { taskFileJson } from '../tasks/file-query';
import { peopleOf, phoneScope } from '../tasks/scope';
import { templateKey, type TemplateRef } from '../tasks/templates';
import { cursorFor, digestOf, recall, remember, type Held } from './cursors';

const tasksPerPage = 100;
/** A finished task of many elevators is large, so a page also ends once it holds this many. */
const elevatorsPerPage = 400;

interface Difference {
  scope: Held['tasks'];
  sentIds: string[];
  /** The files' JSON, joined by commas. */
  files: string;
  templates: TemplateRef[];
  notifications: TaskNotification[];
}

/** One statement, so the scope, the files and their revisions are all of the same moment. */
const differenceQuery = (employee: Employee, scope: Statement, held: Held['tasks']) => sql<Difference>`
  with scope as materialized ${scope},
  stale as (
    select id from scope where revision not in (select unnest(${held.map(([, revision]) => revision)}::bigint[]))
    order by id limit ${tasksPerPage}),
  page as materialized (
    select * from (
      select tasks.*, sum(cardinality(elevator_ids)) over (order by id) - cardinality(elevator_ids) as elevators_before
      from tasks where id = any(array(select id from stale))) weighed
    where elevators_before < ${elevatorsPerPage})
  select
    (select coalesce(json_agg(array[id, revision::text]), '[]') from scope) as scope,
    to_json(array(select id from page)) as sent_ids,
    (select coalesce(string_agg(${taskFileJson}::text, ','), '') from page tasks) as files,
    (select coalesce(json_agg(json_build_array(id, version)), '[]') from (
      select id, max(version) as version from checklist_templates
      where id in (select checklist_template_id from page) group by id
      union
      select checklist_template_id, unnest(array(select template_version from visits where task_id = page.id)) from page
    ) needed) as templates,
    (select coalesce(json_agg(latest), '[]') from page, lateral (
      select id, kind, task_id as "taskId", at from notifications
      where task_id = page.id and employee_id = page.assignee_id order by seq desc limit 1) latest
     where page.assignee_id = ${employee.id} and page.frozen is null) as notifications`;

async function removals(db: Db, employee: Employee, ids: string[]): Promise<Removal[]> {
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

/**
 * The reply to `/sync`, as JSON. It compares state, not time: a clock or a sequence would miss a row that commits
 * after a later one, and a task that enters someone's scope without being written.
 */
export async function pull(
  { clock, calendar, company, templates }: Pick<Context, 'clock' | 'calendar' | 'company' | 'templates'>,
  db: Db,
  { employee, epoch }: Caller,
  since: string,
): Promise<string> {
  const scope = phoneScope(employee, calendar, clock.nowMs());
  const profile = digestOf([employee, company]);

  if (since !== '') {
    const { sum } = await onlyRow(
      db,
      sql<{ sum: string }>`select coalesce(sum(revision), 0) as sum from ${scope} scope`,
    );
    if (since === cursorFor({ epoch, profile }, sum)) {
      const nothing = { tasks: [], removed: [], templates: [], notifications: [] };
      return JSON.stringify({
        cursor: since,
        more: false,
        reset: false,
        epoch,
        ...nothing,
      } satisfies SyncReply);
    }
  }

  const recalled = since === '' ? null : await recall(db, employee.id, since);
  const before = recalled?.epoch === epoch ? recalled : null;
  const difference = await onlyRow(db, differenceQuery(employee, scope, before?.tasks ?? []));

  const heldRevisions = new Map(before?.tasks);
  const inScope = new Map(difference.scope);
  const sent = new Set(difference.sentIds);
  const newTemplates = difference.templates.filter((ref) => !before?.templates.includes(templateKey(ref)));
  const after: Held = {
    epoch,
    profile,
    tasks: difference.scope.flatMap(([id, current]) => {
      const revision = sent.has(id) ? current : heldRevisions.get(id);
      return revision === undefined ? [] : [[id, revision]];
    }),
    templates: [...(before?.templates ?? []), ...newTemplates.map(templateKey)],
  };

  const rest: Omit<SyncReply, 'tasks'> = {
    cursor: await remember(db, employee.id, after, since),
    more: difference.scope.some(([id, revision]) => !sent.has(id) && heldRevisions.get(id) !== revision),
    reset: !before,
    epoch,
    removed: await removals(
      db,
      employee,
      [...heldRevisions.keys()].filter((id) => !inScope.has(id)),
    ),
    templates: await templates.find(db, newTemplates),
    notifications: difference.notifications.map((each) => ({ ...each, at: new Date(each.at).toISOString() })),
    profile: before?.profile === profile ? undefined : { employee, company },
  };
  return `{"tasks":[${difference.files}],${JSON.stringify(rest).slice(1)}`;
}
