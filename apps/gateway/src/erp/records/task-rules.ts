import { collections, type Employee, type Refusal, type Task } from '@emt/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import { onlyRow, snakeCase } from '../../db/statements';
import { among } from './among';
import { conflict, invalid, unknown } from './batch';
import { byId, changedFields } from './kind';

/** The fields of a task that the ERP owns. */
export type SentTask = Omit<Task, 'status' | 'createdAt' | 'updatedAt' | 'version'>;

/** A task that is new or differs from its stored row. */
export interface TaskEdit {
  task: SentTask;
  before: SentTask | undefined;
}

type Progress = Pick<Task, 'id' | 'status'> & { visited: boolean; hasEvidence: boolean };
type Assignee = Pick<Employee, 'id' | 'role' | 'active'>;

/** Everything in the database that bears on some edits. */
interface Facts {
  progress: Map<string, Progress>;
  clients: Set<string>;
  clientOfElevator: Map<string, string>;
  assignees: Map<string, Assignee>;
  templates: Set<string>;
  activeSupervisors: number;
}

/** Whether an edit puts the task on someone's phone: it is new, reassigned or no longer cancelled. */
export const assigns = ({ task, before }: TaskEdit): boolean =>
  !task.cancelled && (before?.assigneeId !== task.assigneeId || before.cancelled);

const hasAny = (collection: string): string =>
  `(select count(*) > 0 from ${snakeCase(collection)} where task_id = tasks.id)`;
const visited = sql.raw(hasAny('visits'));
const hasEvidence = sql.raw(collections.map(hasAny).join(' or '));

/** Locks the stored tasks in id order, as phones do, and then reads what the lock now holds still. */
export async function lockAndReadFacts(db: Db, edits: readonly TaskEdit[]): Promise<Facts> {
  const named = (pick: (task: SentTask) => string | string[]) =>
    among(
      'id',
      edits.flatMap(({ task }) => pick(task)),
    );
  const stored = among(
    'id',
    edits.flatMap(({ before }) => before?.id ?? []),
  );
  await sql`select from tasks where ${stored} order by id for no key update`.execute(db);
  const read = await onlyRow(
    db,
    sql<{
      progress: Progress[];
      clients: string[];
      elevators: [string, string][];
      assignees: Assignee[];
      templates: string[];
      activeSupervisors: number;
    }>`
      select
        to_json(array(
          select json_build_object('id', id, 'status', status, 'visited', ${visited}, 'hasEvidence', ${hasEvidence})
          from tasks where ${stored})) as progress,
        to_json(array(select id from clients where ${named((task) => task.clientId)})) as clients,
        to_json(array(
          select json_build_array(id, client_id) from elevators where ${named((task) => task.elevatorIds)})) as elevators,
        to_json(array(
          select json_build_object('id', id, 'role', role, 'active', active)
          from employees where ${named((task) => task.assigneeId)})) as assignees,
        to_json(array(
          select distinct id from checklist_templates where ${named((task) => task.checklistTemplateId)})) as templates,
        (select count(*)::integer from employees where active and role = 'supervisor') as active_supervisors`,
  );
  return {
    progress: byId(read.progress),
    clients: new Set(read.clients),
    clientOfElevator: new Map(read.elevators),
    assignees: byId(read.assignees),
    templates: new Set(read.templates),
    activeSupervisors: read.activeSupervisors,
  };
}

function checkProgress({ task, before }: TaskEdit, facts: Facts): Refusal | null {
  const progress = facts.progress.get(task.id);
  if (!before || !progress) return null;
  if (progress.status === 'completed')
    return conflict(changedFields(task, before).join(', '), 'Cannot change once the task is completed');
  if (progress.visited && task.checklistTemplateId !== before.checklistTemplateId)
    return conflict('checklistTemplateId', 'Cannot change once the task has a visit');
  // Its approval would otherwise send one client's evidence to another.
  if (progress.hasEvidence && task.clientId !== before.clientId)
    return conflict('clientId', 'Cannot change once the task has evidence. Cancel it and push a new task');
  return null;
}

function checkSite({ task }: TaskEdit, facts: Facts): Refusal | null {
  if (!facts.clients.has(task.clientId)) return unknown('clientId', 'client', task.clientId);
  for (const id of task.elevatorIds) {
    const owner = facts.clientOfElevator.get(id);
    if (owner === undefined) return unknown('elevatorIds', 'elevator', id);
    if (owner !== task.clientId)
      return invalid('elevatorIds', `"${id}" belongs to another client, "${owner}"`);
  }
  return null;
}

function checkAssignee(edit: TaskEdit, facts: Facts): Refusal | null {
  const assignee = facts.assignees.get(edit.task.assigneeId);
  if (!assignee) return unknown('assigneeId', 'employee', edit.task.assigneeId);
  // The tasks that someone already holds can still be edited and cancelled after they have left.
  if (!assigns(edit)) return null;
  if (!assignee.active) return invalid('assigneeId', `"${assignee.id}" is not active`);
  return assignee.role === 'supervisor' && facts.activeSupervisors < 2
    ? invalid(
        'assigneeId',
        `Nobody could approve the task, since "${assignee.id}" is the only active supervisor`,
      )
    : null;
}

const checkTemplate = ({ task }: TaskEdit, facts: Facts): Refusal | null =>
  facts.templates.has(task.checklistTemplateId)
    ? null
    : unknown('checklistTemplateId', 'checklist template', task.checklistTemplateId);

export const checkEdit = (edit: TaskEdit, facts: Facts): Refusal | null =>
  checkProgress(edit, facts) ??
  checkSite(edit, facts) ??
  checkAssignee(edit, facts) ??
  checkTemplate(edit, facts);
