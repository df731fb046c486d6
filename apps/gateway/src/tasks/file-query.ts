import {
  clientSchema,
  collections,
  elevatorSchema,
  taskFileSchema,
  taskSchema,
  limits,
  type Collection,
  type TaskFileData,
} from '@emt/domain';
import { sql, type RawBuilder } from 'kysely';
import { column, snakeCase } from '../db/statements';

// PostgreSQL writes a task file's JSON itself, so a pull passes it on without parsing it. The column lists come
// from the domain's schemas, so a column that is not part of the contract can never leak.

export const instantText = (value: string): string =>
  `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function field(table: string, name: string): string {
  const value = `${table}.${column(name)}`;
  const isInstant = name === 'at' || name.endsWith('At');
  return `${isInstant ? instantText(value) : value} as "${name}"`;
}

const fields = (table: string, schema: { shape: object }): string =>
  Object.keys(schema.shape)
    .map((name) => field(table, name))
    .join(', ');

const fieldsOf = (table: string, collection: Collection): string =>
  fields(table, taskFileSchema.shape[collection].element);

const list = (query: string): string => `array(select item from (${query}) item)`;

/** Any record renews its task, so one that is still at its first version has none to look for. */
const hasRecords = 'tasks.version > 1';

const records = collections.map((name) => {
  const rows = list(
    `select ${fieldsOf('r', name)} from ${snakeCase(name)} r where r.task_id = tasks.id order by r.seq`,
  );
  return `case when ${hasRecords} then to_json(${rows}) else '[]' end as "${name}"`;
});

const client = `(select item from (select ${fields('c', clientSchema)} from clients c where c.id = tasks.client_id) item)`;

const elevators = list(`
  select ${fields('e', elevatorSchema)},
    array(select qr_code from retired_qr_codes where elevator_id = e.id and retired_at >= tasks.created_at) as "formerQrCodes"
  from elevators e where e.client_id = tasks.client_id order by e.id`);

const newestVersion = `(select max(version) from checklist_templates where id = tasks.checklist_template_id)`;

/** The newest version, until the assignee's first visit names one. */
const templateVersion = `coalesce(
  (tasks.frozen ->> 'templateVersion')::integer,
  case when ${hasRecords} then (
    select template_version from visits where task_id = tasks.id and by = tasks.assignee_id order by seq limit 1) end,
  ${newestVersion})`;

/** The versions of its template that a phone needs for the row of `tasks` at hand. */
export const templateVersionsOfTask: RawBuilder<number[]> = sql.raw(`${newestVersion}
  || case when ${hasRecords} then array(select template_version from visits where task_id = tasks.id) end`);

const people = list(`
  select id, name from employees
  where id = any(tasks.former_assignee_ids || tasks.assignee_id || array(select by from status_changes where ${hasRecords} and task_id = tasks.id))`);

/** The findings that supersede the one called `f`. */
export const newerFindings = `
  select from findings newer where newer.elevator_id = f.elevator_id and newer.item_hash = f.item_hash and newer.seq > f.seq`;

const openFindings = list(`
  select ${fieldsOf('f', 'findings')} from findings f
  where f.elevator_id = unit.id and f.task_id <> tasks.id and not exists (
    select from repairs where finding_id = f.id and finding_task_id = f.task_id and task_id <> tasks.id)
    and not exists (${newerFindings} and newer.task_id <> tasks.id)
  order by f.seq`);

const history = list(`
  select unit.id as "elevatorId",
    array(
      select content from past_visits where elevator_id = unit.id and task_id <> tasks.id
      order by at desc, seq desc limit ${limits.pastVisits}) as visits,
    ${openFindings} as "openFindings"
  from unnest(tasks.elevator_ids) unit (id) where tasks.completed_at is null`);

/** A repair may arrive after its task was completed, or its elevator taken off the task. */
const findingsAtSite = list(`
  select unit.id as "elevatorId", '[]'::json as visits, ${openFindings} as "openFindings"
  from elevators unit where unit.client_id = tasks.client_id`);

const outOfServiceIds = `array(
  select id from elevators unit where unit.client_id = tasks.client_id and tasks.completed_at is null
    and (select out_of_service from service_states where elevator_id = unit.id order by seq desc limit 1)
  order by id)`;

const file = (
  historyQuery: string,
  outOfServiceQuery = outOfServiceIds,
): string => `(select row_to_json(file) from (select
  ${fields('tasks', taskSchema)},
  ${client} as client,
  ${elevators} as elevators,
  ${templateVersion} as "templateVersion",
  tasks.former_assignee_ids as "formerAssigneeIds",
  ${people} as people,
  ${records.join(',\n')},
  ${historyQuery} as history,
  ${outOfServiceQuery} as "outOfServiceIds",
  tasks.call_out as "callOut",
  tasks.frozen,
  (select fingerprint from sealed_reports where task_id = tasks.id and tasks.completed_at is not null) as fingerprint
) file)`;

type FileJson = RawBuilder<TaskFileData>;

/** The file of the row of `tasks` at hand. */
export const taskFileJson: FileJson = sql.raw(file(history));

/** What a repair or a submission needs to know of other tasks. */
export const taskFileJsonWithoutPastVisits: FileJson = sql.raw(file(findingsAtSite));

/** No other entry depends on another task. */
export const taskFileJsonWithoutHistory: FileJson = sql.raw(file(`'[]'::json`, `'[]'::json`));
