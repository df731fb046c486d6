import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream } from 'pino';
import type { Settings } from '../settings';

/** PostgreSQL's errors quote the values at fault, so of those only the code and the place are logged. */
function describe(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const what =
    error instanceof pg.DatabaseError
      ? { table: error.table, constraint: error.constraint, routine: error.routine }
      : { message: error.message };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    ...what,
    stack: frames?.join('\n'),
    cause: describe(error.cause),
  };
}

export const createLog = (level: Settings['LOG_LEVEL'], destination?: DestinationStream): FastifyBaseLogger =>
  pino({ level, serializers: { err: describe } }, destination);
