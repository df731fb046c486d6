import { refuse, taskFileSchema } from '@emt/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { App } from '../http/app';
import { erpIdParams } from '../http/params';
import { downloadSchema, sendMedia } from '../media/download';
import { readTaskFile } from '../tasks/files';
import { erpAccountRoutes } from './accounts';
import { eventRoutes } from './events/routes';
import { recordRoutes } from './records/routes';

export function erpRoutes(app: App, context: Context): void {
  recordRoutes(app, context);
  eventRoutes(app);
  erpAccountRoutes(app, context);

  app.get(
    '/erp/tasks/:id',
    {
      schema: {
        summary: 'A task with all of its evidence',
        params: erpIdParams,
        response: { 200: taskFileSchema },
      },
    },
    async ({ database, params }, reply) =>
      (await database.run((db) => readTaskFile(db, params.id))) ?? reply.refuse(refuse('not_found')),
  );

  app.get('/erp/media/:id', { schema: downloadSchema }, (request, reply) =>
    sendMedia(context.volume, request, reply, sql.lit(true)),
  );
}
