import {
  archivePageSchema,
  erpId,
  refuse,
  searchWords,
  taskReplySchema,
  text,
  type ArchivePage,
  type Employee,
} from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { App } from '../http/app';
import { erpIdParams } from '../http/params';
import { readTaskFile } from './files';
import { mayRead, readableBy } from './scope';

const pageSize = 50;

const searchSchema = z.object({
  q: text(200)
    .default('')
    .describe("Words to find in the task's id, the client, the contract or the assignee."),
  after: erpId.or(z.literal('')).default(''),
});

async function searchArchive(
  db: Db,
  employee: Employee,
  { q, after }: z.infer<typeof searchSchema>,
): Promise<ArchivePage> {
  const patterns = searchWords(q).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const rows = await db
    .selectFrom('tasks')
    .innerJoin('clients', 'clients.id', 'tasks.clientId')
    .innerJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select([
      'tasks.id',
      'visitType',
      'scheduledAt',
      'clients.name as clientName',
      'employees.name as assigneeName',
    ])
    .where(readableBy(employee))
    .where('completedAt', 'is not', null)
    .$if(patterns.length > 0, (query) =>
      query.where(
        sql<boolean>`concat_ws(' ', lower(tasks.id), clients.search_key, employees.search_key) like all(${patterns})`,
      ),
    )
    .$if(after !== '', (query) =>
      query.where(
        sql<boolean>`(completed_at, tasks.id) < (select completed_at, id from tasks where id = ${after})`,
      ),
    )
    .orderBy('completedAt', 'desc')
    .orderBy('tasks.id', 'desc')
    .limit(pageSize + 1)
    .execute();
  const tasks = rows
    .slice(0, pageSize)
    .map((row) => ({ ...row, scheduledAt: row.scheduledAt.toISOString() }));
  return { tasks, next: rows.length > pageSize ? (tasks.at(-1)?.id ?? null) : null };
}

export function taskRoutes(app: App, { templates }: Pick<Context, 'templates'>): void {
  app.get(
    '/tasks',
    {
      schema: {
        summary: 'Search completed tasks, newest first',
        querystring: searchSchema,
        response: { 200: archivePageSchema },
      },
    },
    ({ database, caller, query }) => database.run((db) => searchArchive(db, caller.employee, query)),
  );

  app.get(
    '/tasks/:id',
    {
      schema: {
        summary: 'A task file of any age, with its templates',
        params: erpIdParams,
        response: { 200: taskReplySchema },
      },
    },
    async ({ database, caller, params }, reply) => {
      const found = await database.run(async (db) => {
        const task = (await mayRead(db, caller.employee, params.id)) && (await readTaskFile(db, params.id));
        return task ? { task, templates: [...(await templates.attach(db, task)).templates] } : null;
      });
      return found ?? reply.refuse(refuse('not_found'));
    },
  );
}
