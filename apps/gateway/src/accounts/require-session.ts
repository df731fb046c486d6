import { refuse } from '@emt/domain';
import type {} from '@fastify/swagger';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerOf } from '../http/guards';
import { authenticate, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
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
    const credentials = {
      sessionId: await tokens.sessionIdOf(bearerOf(request)),
      installId: String(request.headers['x-install-id'] ?? ''),
      idleS: countIn(request, 'x-idle-s') ?? 0,
      unsentCount: countIn(request, 'x-unsent'),
    };
    const caller = await request.database.run((db) => authenticate(db, credentials, clock.nowMs()));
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
