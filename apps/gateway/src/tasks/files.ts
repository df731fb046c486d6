import type { TaskFileData } from '@emt/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/connection';
import { taskFileJson } from './file-query';

/** Checks nothing: a route of the app asks `mayRead` first. */
export async function readTaskFile(db: Db, taskId: string): Promise<TaskFileData | undefined> {
  const task = await db
    .selectFrom('tasks')
    .select(taskFileJson.as('file'))
    .where('id', '=', taskId)
    .executeTakeFirst();
  return task?.file;
}

/** The SET list that tells phones and the ERP that something in a task's file has changed. */
export const renewal = (now: Date): RawBuilder<unknown> =>
  sql`revision = new_revision(), version = tasks.version + 1, updated_at = ${now}`;

/** Renews the tasks that meet a condition. Everyone locks tasks in id order, so nobody deadlocks. */
export async function renewTasks(db: Db, condition: Expression<SqlBool>, now: Date): Promise<void> {
  await sql`
    update tasks set ${renewal(now)}
    where id = any(array(select id from tasks where ${condition} order by id for no key update))`.execute(db);
}
