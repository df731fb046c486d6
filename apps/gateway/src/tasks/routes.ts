import { archivePageSchema, erpId, refuse, searchWords, taskReplySchema, text } from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { erpIdParams } from '../http/params';
import { searchArchive } from './archive';
import { readTaskFile } from './files';
import { mayRead } from './scope';

const maxWords = 20;

const searchSchema = z.object({
  q: text(200)
    .refine((q) => searchWords(q).length <= maxWords, `A search holds at most ${maxWords} words`)
    .default('')
    .describe("Words to find in the task's id, the client, the contract or the assignee."),
  after: erpId.or(z.literal('')).default(''),
});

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
