import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Refusal } from '@emt/domain';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Database, RequestQueries } from '../db/database';
import type { Settings } from '../settings';
import { answerError, answerNotFound, sendRefusal } from './errors';
import { bodyLimitBytes, parseBodiesAsJson } from './json-body';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    database: RequestQueries;
  }
  interface FastifyReply {
    refuse(refusal: Refusal): this;
    /** Sends JSON that PostgreSQL has already written. */
    sendJsonText(json: string | Buffer): this;
  }
}

export const okReply = { 200: z.object({ ok: z.literal(true) }) };
export const ok = { ok: true } as const;

function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers['x-request-id'];
  return typeof given === 'string' && /^[\w-]{1,64}$/.test(given) ? given : randomUUID();
}

/** A server with the conventions that every route shares, and no routes yet. */
export function createApp(settings: Settings, database: Database, log: FastifyBaseLogger): App {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: requestIdOf,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: bodyLimitBytes,
    // Counts silence, not length, so a slow upload may take as long as it needs.
    connectionTimeout: 120_000,
    // While closing, Fastify's own 503 would not be in the contract's shape. Such requests are served instead.
    return503OnClosing: false,
    // An id of 200 characters, each percent-encoded.
    routerOptions: { maxParamLength: 2400 },
    frameworkErrors: (error, request, reply) => void answerError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and make the reference. Tests hold real replies to them.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  parseBodiesAsJson(app);

  app.decorateRequest('database');
  app.decorateReply('refuse', function (refusal: Refusal) {
    return sendRefusal(this, refusal);
  });
  app.decorateReply('sendJsonText', function (this: FastifyReply, json: string | Buffer) {
    return this.type('application/json; charset=utf-8').send(json);
  });
  app.addHook('onRequest', (request, reply, done) => {
    request.database = database.forRequest();
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  return app;
}
