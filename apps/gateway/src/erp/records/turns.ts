import { sql } from 'kysely';
import { DatabaseUnavailable } from '../../db/budget';
import type { Queries } from '../../db/database';

/**
 * Makes pushes write one at a time, since their rules span rows and tables: two that are each right could together
 * close a cycle of supervisors. The lock orders gateways. The queue before it keeps a burst of pushes from waiting
 * on the connections that phones need.
 */
export function createTurns(): (database: Queries) => Queries {
  let last: Promise<unknown> | undefined;

  return (database) => ({
    run: database.run,
    async transaction(work) {
      const turn = Promise.resolve(last)
        .catch((error: unknown) => {
          // Everyone in the queue hears of an outage at once, instead of each waiting it out in turn.
          if (error instanceof DatabaseUnavailable) throw error;
        })
        .then(() =>
          database.transaction(async (db) => {
            await sql`select pg_advisory_xact_lock(hashtext('erp push'))`.execute(db);
            return work(db);
          }),
        );
      last = turn;
      try {
        return await turn;
      } finally {
        if (last === turn) last = undefined;
      }
    },
  });
}
