import { limits, visitTypes, type Calendar } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { insertRows, rowsOf, writeTogether, type Statement } from '../../db/statements';
import { createPacker } from '../../sync/parcels';
import { renewal } from '../../tasks/files';
import { daysAheadOnPhone } from '../../tasks/scope';
import { erpLimits } from '../limits';
import { among } from './among';
import type { Batch } from './batch';
import { callsOut, recordCallOuts } from './call-outs';
import * as field from './fields';
import { byId, differs, idsOf, type Kind } from './kind';
import { notificationWrites } from './notifications';
import { checkEdit, lockAndReadFacts, type SentTask, type TaskEdit } from './task-rules';

const fields = z.object({
  id: field.id,
  clientId: field.reference,
  elevatorIds: field.ids(erpLimits.elevatorsPerTask),
  assigneeId: field.orNull(field.reference).nonoptional().describe('May be empty only in a cancellation.'),
  visitType: field.oneOf(visitTypes),
  scheduledAt: field.time,
  reportedAt: field
    .orNull(field.time)
    .describe("When an emergency's clock starts. Default: its push as one."),
  cancelled: field.flagOrFalse,
  checklistTemplateId: field.reference,
  notes: field.description(limits.noteChars),
});

const schema = fields.refine(({ assigneeId, cancelled }) => cancelled || assigneeId !== null, {
  path: ['assigneeId'],
  error: 'Is required',
});
type Sent = z.infer<typeof schema>;

/** Only pushes write these fields, so no lock is needed to compare them, and a re-push keeps no phone waiting. */
async function findEdits(db: Db, tasks: readonly Sent[]): Promise<Map<string, TaskEdit>> {
  const rows = await db
    .selectFrom('tasks')
    .select(fields.keyof().options)
    .where(among('id', idsOf(tasks)))
    .execute();
  const stored = byId(
    rows.map((row) => ({
      ...row,
      scheduledAt: row.scheduledAt.toISOString(),
      reportedAt: row.reportedAt?.toISOString() ?? null,
    })),
  );
  const edits = new Map<string, TaskEdit>();
  for (const sent of tasks) {
    const before = stored.get(sent.id);
    const assigneeId = sent.assigneeId ?? before?.assigneeId;
    // Nobody ever had this task, so there is nothing to cancel.
    if (assigneeId === undefined) continue;
    const task = { ...sent, assigneeId };
    if (differs(task, before)) edits.set(task.id, { task, before });
  }
  return edits;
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

async function write(db: Db, edits: readonly TaskEdit[], calendar: Calendar, now: Date): Promise<void> {
  const at = now.toISOString();
  const added = edits.flatMap(({ task, before }) =>
    before ? [] : { ...task, createdAt: at, updatedAt: at },
  );
  const changed = edits.flatMap(({ task, before }) => (before ? task : []));
  await writeTogether(db, [
    ...insertRows('tasks', added),
    ...updateRows(changed, now),
    ...notificationWrites(edits, calendar, now),
  ]);
}

/** Leaves out the plans for later months, and the history that a first load brings. */
function dueSoon(edits: readonly TaskEdit[], calendar: Calendar, now: Date): string[] {
  const startOfDay = (days: number): string =>
    new Date(calendar.startOfDayMs(now.getTime(), days)).toISOString();
  const [from, until] = [startOfDay(0), startOfDay(daysAheadOnPhone + 1)];
  return idsOf(
    edits
      .map(({ task }) => task)
      .filter((task) => !task.cancelled && task.scheduledAt >= from && task.scheduledAt < until),
  );
}

/** Gives the ids of the tasks that phones are about to ask for. */
async function saveTasks(context: Context, db: Db, batch: Batch<Sent>): Promise<string[]> {
  const edits = await findEdits(db, batch.records);
  if (edits.size === 0) return [];
  const facts = await lockAndReadFacts(db, [...edits.values()]);
  batch.sift(({ id }) => {
    const edit = edits.get(id);
    return edit ? checkEdit(edit, facts) : null;
  });
  const accepted = batch.records.flatMap(({ id }) => edits.get(id) ?? []);
  const now = new Date(context.clock.nowMs());
  await write(db, accepted, context.calendar, now);
  const calls = accepted.filter(callsOut);
  await recordCallOuts(db, calls, now);
  const emergencies = calls.map(({ task }) => task.id);
  await context.alerts.announceEmergencies(db, emergencies, now);
  return dueSoon(accepted, context.calendar, now);
}

export function taskKind(context: Context): Kind<Sent> {
  const packAhead = createPacker(context);
  return {
    name: 'Task',
    schema,
    save: async (batch, database) =>
      packAhead(await database.transaction((db) => saveTasks(context, db, batch))),
  };
}
