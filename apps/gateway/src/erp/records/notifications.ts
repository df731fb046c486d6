import type { Calendar } from '@emt/domain';
import { sql } from 'kysely';
import { insertRows, type Statement } from '../../db/statements';
import { daysAheadOnPhone } from '../../tasks/scope';
import { among } from './among';
import { assigns, type SentTask, type TaskEdit } from './task-rules';

/** Only a push that puts a task on a phone is news. One planned far ahead arrives quietly, at some midnight. */
export function notificationWrites(edits: readonly TaskEdit[], calendar: Calendar, now: Date): Statement[] {
  const horizonMs = calendar.startOfDayMs(now.getTime(), daysAheadOnPhone + 1);
  const isFar = (task?: SentTask): boolean => task !== undefined && Date.parse(task.scheduledAt) >= horizonMs;
  const news = edits
    .filter((edit) => !isFar(edit.task) && (assigns(edit) || isFar(edit.before)))
    .map(({ task }) => ({ taskId: task.id, employeeId: task.assigneeId, kind: 'task_assigned', at: now }));
  const postponed = edits.flatMap(({ task, before }) => (before && isFar(task) ? task.id : []));
  const withdrawal = sql`delete from notifications where ${among('task_id', postponed)}`;
  return [...insertRows('notifications', news), ...(postponed.length > 0 ? [withdrawal] : [])];
}
