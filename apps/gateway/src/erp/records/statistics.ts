import { sql } from 'kysely';
import type { Db } from '../../db/connection';

const pushedTables = ['employees', 'clients', 'elevators', 'tasks', 'notifications'];

/**
 * A plan made while a table was tiny reads all of it, and is kept until the table is next analyzed. Autovacuum looks
 * once a minute, by when a first load has grown the table a thousandfold. So a table is analyzed as it quadruples.
 */
export async function analyzeGrownTables(db: Db): Promise<void> {
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_class
    where oid = any(${pushedTables}::regclass[])
      and pg_relation_size(oid) / current_setting('block_size')::integer > 4 * greatest(relpages, 2)`.execute(
    db,
  );
  for (const { relname } of rows) await sql`analyze (skip_locked) ${sql.id(relname)}`.execute(db);
}
