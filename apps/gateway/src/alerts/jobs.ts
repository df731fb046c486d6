import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import pg from 'pg';
import type { Context } from '../context';
import { jobName } from './queue';

/** One listens for new jobs, and the other takes them. */
const connections = 2;
const restartDelayMs = 5000;

/** Calls `onJob` for each job that this process takes, until `stopping`. */
export async function workJobs(
  { settings, log }: Pick<Context, 'settings' | 'log'>,
  stopping: AbortSignal,
  onJob: () => void,
): Promise<void> {
  const stopped = once(stopping, 'abort');
  const pgPool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: connections,
    connectionTimeoutMillis: restartDelayMs,
  });
  // A lost connection fails the query that is using it, and the worker deals with that.
  pgPool.on('error', () => undefined).on('connect', (connection) => connection.on('error', () => undefined));

  // The worker ends itself when the database goes away in the middle of a job.
  while (!stopping.aborted) {
    try {
      const runner = await run({
        pgPool,
        concurrency: 1,
        noHandleSignals: true,
        parsedCronItems: [],
        logger: new Logger(() => () => undefined),
        taskList: { [jobName]: onJob },
      });
      const ended = await Promise.race([runner.promise.then(() => true), stopped.then(() => false)]);
      if (!ended) await runner.stop();
    } catch (error) {
      log.warn({ err: error }, 'the job worker failed');
    }
    await Promise.allSettled([sleep(restartDelayMs, undefined, { signal: stopping })]);
  }
  await pgPool.end();
}
