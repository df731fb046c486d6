import { createHmac } from 'node:crypto';
import { refuse } from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../context';
import { ok, okReply, type App } from '../http/app';
import { matchesSecret } from '../http/secrets';
import { recordStatuses, statusesIn } from './statuses';

const path = '/webhooks/whatsapp';
const tags = ['WhatsApp'];

const handshakeSchema = z.object({
  'hub.mode': z.string().default(''),
  'hub.verify_token': z.string().default(''),
  'hub.challenge': z.string().max(1000).default(''),
});

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

/** Needs a scope of its own, because the signature is over the body's very bytes. */
export function webhookRoutes(scope: App, { settings, clock }: Pick<Context, 'settings' | 'clock'>): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  scope.get(
    path,
    { schema: { tags, summary: "Answer Meta's handshake", querystring: handshakeSchema } },
    ({ query }, reply) =>
      query['hub.mode'] === 'subscribe' &&
      matchesSecret(query['hub.verify_token'], settings.WHATSAPP_VERIFY_TOKEN)
        ? reply.type('text/plain; charset=utf-8').send(query['hub.challenge'])
        : reply.refuse(refuse('forbidden', 'The verify token is wrong.')),
  );

  scope.post(
    path,
    { schema: { tags, summary: 'Take message statuses, signed in X-Hub-Signature-256', response: okReply } },
    async ({ body, headers, database }, reply) => {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const signature = `sha256=${createHmac('sha256', settings.WHATSAPP_APP_SECRET).update(bytes).digest('hex')}`;
      if (!matchesSecret(String(headers['x-hub-signature-256']), signature))
        return reply.refuse(refuse('invalid_credentials', 'The signature is wrong.'));

      const notification = parseJson(bytes);
      if (notification === undefined) return reply.refuse(refuse('invalid', 'The body is not valid JSON.'));
      const statuses = statusesIn(notification);
      if (statuses.length > 0)
        await database.transaction((db) => recordStatuses(db, statuses, new Date(clock.nowMs())));
      return ok;
    },
  );
}
