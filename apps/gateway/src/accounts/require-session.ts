import { refuse, type Role } from '@emt/domain';
import type {} from '@fastify/swagger';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { App } from '../http/app';
import { bearerOf } from '../http/guards';
import { createSessionReader, type Rider } from './session-reader';
import { authenticate, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Picks one of a few: requests with the same rider share a statement. The query is not yet validated. */
    rider?: (role: Role, query: Record<string, unknown>) => Rider;
  }
}

function countIn(request: FastifyRequest, header: string): number | undefined {
  const count = Number(request.headers[header]);
  return count >= 0 ? Math.min(Math.floor(count), 1e9) : undefined;
}

/** Lets only a signed-in employee on their bound device reach the routes of this scope. */
export function requireSession(
  scope: App,
  { tokens, clock, database }: Pick<Context, 'tokens' | 'clock' | 'database'>,
): void {
  const readers = new Map<Rider | undefined, ReturnType<typeof createSessionReader>>();

  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { tags: ['App'], security: [{ session: [], install: [] }], ...route.schema };
  });
  scope.addHook('onRequest', async (request, reply) => {
    const claims = await tokens.read(bearerOf(request));
    const query = request.query as Record<string, unknown>;
    const rider = claims ? request.routeOptions.config.rider?.(claims.role, query) : undefined;
    const read = readers.get(rider) ?? createSessionReader(database, rider);
    readers.set(rider, read);
    const credentials = {
      sessionId: claims?.sessionId ?? null,
      installId: String(request.headers['x-install-id'] ?? ''),
      idleS: countIn(request, 'x-idle-s') ?? 0,
      unsentCount: countIn(request, 'x-unsent'),
    };
    const state = await request.database.waitFor(read(credentials));
    const caller = await authenticate(request.database, state, credentials, clock.nowMs());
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
