import { readdir, readFile } from 'node:fs/promises';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';

const folder = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migration = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db);
    },
  });
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [file, migration(file)]));
}

/** Brings the tables up to date in one transaction. Kysely holds an advisory lock, so gateways take turns. */
export async function migrate(url: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that is using it, which reports the fault.
  pool.on('error', () => undefined).on('connect', (connection) => connection.on('error', () => undefined));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error instanceof Error ? error : new Error('A migration failed.', { cause: error });
  } finally {
    await pool.end();
  }
}
