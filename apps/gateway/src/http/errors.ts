import { refuse, type Refusal } from '@emt/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/budget';

export function sendRefusal(reply: FastifyReply, { ok, status, ...body }: Refusal): FastifyReply {
  return reply.code(status).type('application/json; charset=utf-8').send(body);
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof DatabaseUnavailable) return refuse('unavailable');
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return refuse('storage_full');
  const status = error.statusCode ?? 500;
  if (status === 403 || status === 404) return refuse('not_found');
  if (status === 413) return refuse('too_large', error.message);
  if (status === 429) return refuse('throttled');
  // Players expect these two as HTTP defines them.
  if (status === 412 || status === 416) return { ...refuse('invalid', error.message), status };
  return status < 500 ? refuse('invalid', error.message.slice(0, 1000)) : refuse('internal');
}

/** Gives every failure the contract's shape. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  return sendRefusal(reply, refusal);
}

export const answerNotFound = (_request: FastifyRequest, reply: FastifyReply): FastifyReply =>
  sendRefusal(reply, refuse('not_found'));
