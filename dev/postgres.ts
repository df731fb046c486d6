import { userInfo } from 'node:os';
import pg from 'pg';

/** The server on which development, tests and benchmarks make databases of their own. */
export const serverUrl =
  process.env.DATABASE_URL ??
  `postgresql://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

/** Edited as text, because an address that names a socket has no host and so is not a URL. */
export const databaseUrl = (name: string): string =>
  serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function onServer(work: (server: pg.Client) => Promise<unknown>): Promise<void> {
  const server = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  await server.connect();
  await work(server).finally(() => server.end());
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (server) => {
    const { rowCount } = await server.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await server.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
  return databaseUrl(name);
}

export const dropDatabase = (name: string): Promise<void> =>
  onServer((server) => server.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`));
