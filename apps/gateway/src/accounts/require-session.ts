import { refuse } from '@emt/domain';
import type {} from '@fastify/swagger';
import type { FastifyRequest } from 'fastify';
import type { RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerOf } from '../http/guards';
import { authenticate, type Caller } from './sessions';
import type { Claims } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** A value to read in the same statement as the session, for a route that may then need no read of its own. */
    rider?: (person: Claims['person']) => RawBuilder<string>;
  }
}

function countIn(request: FastifyRequest, header: string): number | undefined {
  const count = Number(request.headers[header]);
  return count >= 0 ? Math.min(Math.floor(count), 1e9) : undefined;
}

/** Lets only a signed-in employee on their bound device reach the routes of this scope. */
export function requireSession(scope: App, { tokens, clock }: Pick<Context, 'tokens' | 'clock'>): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { tags: ['App'], security: [{ session: [], install: [] }], ...route.schema };
  });
  scope.addHook('onRequest', async (request, reply) => {
    const claims = await tokens.read(bearerOf(request));
    const rider = claims ? request.routeOptions.config.rider?.(claims.person) : undefined;
    const credentials = {
      sessionId: claims?.sessionId ?? null,
      installId: String(request.headers['x-install-id'] ?? ''),
      idleS: countIn(request, 'x-idle-s') ?? 0,
      unsentCount: countIn(request, 'x-unsent'),
    };
    const caller = await request.database.run((db) => authenticate(db, credentials, clock.nowMs(), rider));
    if (!caller.ok) return reply.refuse(caller);
    request.caller = caller.value;
  });
}

/** Within a scope that requires a session, lets only supervisors through. */
export function requireSupervisor(scope: App): void {
  scope.addHook('onRequest', async (request, reply) => {
    if (request.caller.employee.role !== 'supervisor') return reply.refuse(refuse('forbidden'));
  });
}
