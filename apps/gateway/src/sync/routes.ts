import { instant, limits, outboxReplySchema, refuse, syncReplySchema, text } from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { entryReference } from '../reference/components';
import { batchOf } from './batch';
import { pull } from './pull';
import { createPush } from './push';
import { createGlances } from './survey';

const outboxSchema = z.object({
  sentAt: instant.describe("By the phone's clock, which the gateway measures against its own."),
  // Each entry is parsed on its own, so that a malformed one is refused alone.
  entries: z.array(z.unknown().meta(entryReference)).meta({ maxItems: limits.entriesPerBatch }),
  epoch: z
    .string()
    .nullish()
    .describe(
      "The last epoch that the phone saw. If it is not the gateway's, nothing is taken and `results` is empty.",
    ),
});

export function syncRoutes(app: App, context: Context): void {
  const push = createPush(context);
  const glances = {
    technician: createGlances(context, 'technician'),
    supervisor: createGlances(context, 'supervisor'),
  };

  app.get(
    '/sync',
    {
      config: { rider: (role, { since }) => glances[role][since ? 'poll' : 'firstSync'] },
      schema: {
        summary: 'What has changed since a cursor',
        querystring: z.object({ since: text(1000).default('') }),
        response: { 200: syncReplySchema },
      },
    },
    async ({ database, caller, query }, reply) =>
      reply.sendJsonText(await pull(context, database, caller, query.since)),
  );

  app.post(
    '/outbox',
    {
      schema: {
        summary: 'Send a batch of entries',
        body: outboxSchema,
        response: { 200: outboxReplySchema },
      },
    },
    async ({ database, caller, body }, reply) => {
      const { epoch } = caller;
      if (body.entries.length > limits.entriesPerBatch) {
        return reply.refuse(refuse('too_large', `A batch holds at most ${limits.entriesPerBatch} entries.`));
      }
      // New work may rest on work that a restore has lost, which the phone must send again first.
      if ((body.epoch ?? epoch) !== epoch) return { results: [], epoch };
      // A slow upload is not a wrong clock, so skew is measured from when the request began.
      const arrivedMs = context.clock.nowMs() - reply.elapsedTime;
      return { results: await push(database, batchOf(caller, body, arrivedMs)), epoch };
    },
  );
}
