import { limits, visitTypes } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { insertRows, rowsOf, writeTogether, type Statement } from '../../db/statements';
import { renewal } from '../../tasks/files';
import { erpLimits } from '../limits';
import { among } from './among';
import * as field from './fields';
import { byId, differs, idsOf, type Kind } from './kind';
import { assigns, checkEdit, lockAndReadFacts, type SentTask, type TaskEdit } from './task-rules';

const schema = z.object({
  id: field.id,
  clientId: field.reference,
  elevatorIds: field.ids(erpLimits.elevatorsPerTask),
  assigneeId: field.reference,
  visitType: field.oneOf(visitTypes),
  scheduledAt: field.time,
  reportedAt: field.orNull(field.time).describe("When an emergency's clock starts. Default: its first push."),
  cancelled: field.flagOrFalse,
  checklistTemplateId: field.reference,
  notes: field.description(limits.noteChars),
});

/** Only pushes write these fields, so no lock is needed to compare them, and a re-push keeps no phone waiting. */
async function findEdits(db: Db, tasks: readonly SentTask[]): Promise<Map<string, TaskEdit>> {
  const rows = await db
    .selectFrom('tasks')
    .select(schema.keyof().options)
    .where(among('id', idsOf(tasks)))
    .execute();
  const stored = byId(
    rows.map((row) => ({
      ...row,
      scheduledAt: row.scheduledAt.toISOString(),
      reportedAt: row.reportedAt?.toISOString() ?? null,
    })),
  );
  return new Map(
    tasks
      .filter((task) => differs(task, stored.get(task.id)))
      .map((task) => [task.id, { task, before: stored.get(task.id) }]),
  );
}

function updateRows(tasks: readonly SentTask[], now: Date): Statement[] {
  if (tasks.length === 0) return [];
  return [
    sql`
      update tasks set ${renewal(now)}, client_id = next.client_id, elevator_ids = next.elevator_ids,
        assignee_id = next.assignee_id, visit_type = next.visit_type, scheduled_at = next.scheduled_at,
        reported_at = next.reported_at, cancelled = next.cancelled,
        checklist_template_id = next.checklist_template_id, notes = next.notes,
        former_assignee_ids = array_remove(tasks.former_assignee_ids || tasks.assignee_id, next.assignee_id)
      from ${rowsOf('tasks', tasks)} next
      where tasks.id = next.id and ${among('tasks.id', idsOf(tasks))}`,
  ];
}

async function write(db: Db, edits: readonly TaskEdit[], now: Date): Promise<void> {
  const at = now.toISOString();
  const added = edits.flatMap(({ task, before }) =>
    before ? [] : { ...task, createdAt: at, updatedAt: at },
  );
  const changed = edits.flatMap(({ task, before }) => (before ? task : []));
  const notifications = edits
    .filter(assigns)
    .map(({ task }) => ({ taskId: task.id, employeeId: task.assigneeId, kind: 'task_assigned', at }));
  await writeTogether(db, [
    ...insertRows('tasks', added),
    ...updateRows(changed, now),
    ...insertRows('notifications', notifications),
  ]);
}

const callsOut = (edit: TaskEdit): boolean =>
  edit.task.visitType === 'emergency' && (assigns(edit) || edit.before?.visitType !== 'emergency');

export const taskKind = (context: Context): Kind<SentTask> => ({
  name: 'Task',
  schema,

  save: (batch, database) =>
    database.transaction(async (db) => {
      const edits = await findEdits(db, batch.records);
      if (edits.size === 0) return;
      const facts = await lockAndReadFacts(db, [...edits.values()]);
      batch.sift(({ id }) => {
        const edit = edits.get(id);
        return edit ? checkEdit(edit, facts) : null;
      });
      const accepted = batch.records.flatMap(({ id }) => edits.get(id) ?? []);
      const now = new Date(context.clock.nowMs());
      await write(db, accepted, now);
      const emergencies = accepted.filter(callsOut).map(({ task }) => task.id);
      await context.alerts.announceEmergencies(db, emergencies, now);
    }),
});
