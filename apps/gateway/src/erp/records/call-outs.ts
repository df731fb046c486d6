import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import { among } from './among';
import { assigns, type TaskEdit } from './task-rules';

export const callsOut = (edit: TaskEdit): boolean =>
  edit.task.visitType === 'emergency' && (assigns(edit) || edit.before?.visitType !== 'emergency');

/** Otherwise the same emergency has only changed hands. */
const beginsAnew = ({ task, before }: TaskEdit): boolean =>
  before?.visitType !== 'emergency' || before.cancelled || before.reportedAt !== task.reportedAt;

/** Notes what each task already held when it was called out. The caller holds their locks, so no record slips past. */
export async function recordCallOuts(db: Db, calls: readonly TaskEdit[], now: Date): Promise<void> {
  const storedIds = calls.flatMap(({ before }) => before?.id ?? []);
  if (storedIds.length === 0) return;
  const anew = sql`id = any(${calls.filter(beginsAnew).map(({ task }) => task.id)})`;
  const held = sql`to_json(array(
    select id from visits where task_id = tasks.id union all select id from milestones where task_id = tasks.id))`;
  await sql`
    update tasks set call_out = json_build_object(
      'beganAt', case when ${anew} then ${now.toISOString()} else call_out ->> 'beganAt' end,
      'idsBeforeEmergency', case when ${anew} then ${held} else coalesce(call_out -> 'idsBeforeEmergency', '[]') end,
      'idsBeforeCall', ${held})
    where ${among('id', storedIds)}`.execute(db);
}
