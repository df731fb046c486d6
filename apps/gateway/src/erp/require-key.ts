import { refuse } from '@emt/domain';
import type {} from '@fastify/swagger';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerOf } from '../http/guards';
import { matchesSecret } from '../http/secrets';

/** Lets only the ERP reach the routes of this scope. The key is checked before any body is read. */
export function requireErpKey(scope: App, { settings }: Pick<Context, 'settings'>): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { tags: ['ERP'], security: [{ erpKey: [] }], ...route.schema };
  });
  scope.addHook('onRequest', async (request, reply) => {
    if (!matchesSecret(bearerOf(request), settings.ERP_API_KEY))
      return reply.refuse(refuse('invalid_credentials'));
  });
}
