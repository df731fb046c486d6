import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { createQueue } from '../../db/queue';

/**
 * Makes pushes write one at a time, since their rules span rows and tables: two that are each right could together
 * close a cycle of supervisors. The queue orders one process's pushes, and the lock orders the processes.
 */
export function createTurns(): (database: Queries) => Queries {
  const inTurn = createQueue(1);

  return (database) => ({
    run: database.run,
    transaction: (work) =>
      inTurn(() =>
        database.transaction(async (db) => {
          await sql`select pg_advisory_xact_lock(hashtext('erp push'))`.execute(db);
          return work(db);
        }),
      ),
  });
}
