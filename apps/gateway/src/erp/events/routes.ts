import * as z from 'zod';
import type { App } from '../../http/app';
import { feedPageSchema } from './event';
import { readFeed } from './feed';

const querystring = z.object({
  after: z
    .string()
    .regex(/^\d{0,15}$/, 'Must be the `next` of an earlier page')
    .default('')
    .describe("The last page's `next`. Left out, the feed starts at its beginning."),
});

export function eventRoutes(app: App): void {
  app.get(
    '/erp/events',
    {
      schema: {
        summary: 'What has happened in the field, in order and with nothing skipped',
        querystring,
        response: { 200: feedPageSchema },
      },
    },
    async ({ database, query }, reply) => {
      const page = await database.transaction((db) => readFeed(db, Number(query.after)));
      return page.ok ? page.value : reply.refuse(page);
    },
  );
}
