import { hash, timingSafeEqual } from 'node:crypto';
import { refuse } from '@emt/domain';
import type {} from '@fastify/swagger';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerOf } from '../http/guards';

/** Digests are of one length, so comparing them tells nothing of the key's own. */
const digestOf = (key: string): Buffer => hash('sha256', key, 'buffer');

/** Lets only the ERP reach the routes of this scope. The key is checked before any body is read. */
export function requireErpKey(scope: App, { settings }: Pick<Context, 'settings'>): void {
  const expected = digestOf(settings.ERP_API_KEY);
  scope.addHook('onRoute', (route) => {
    route.schema = { tags: ['ERP'], security: [{ erpKey: [] }], ...route.schema };
  });
  scope.addHook('onRequest', async (request, reply) => {
    if (!timingSafeEqual(digestOf(bearerOf(request)), expected))
      return reply.refuse(refuse('invalid_credentials'));
  });
}
