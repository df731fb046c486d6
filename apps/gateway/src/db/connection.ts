import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { PoolClient } from 'pg';
import type { Tables } from './tables';

/** Queries on one connection. */
export type Db = Kysely<Tables>;

/** Queries whose text varies without end, such as long VALUES lists, must not fill the server's memory. */
const maxPrepared = 500;
const maxPreparedChars = 20_000;

/** Gives each pooled connection a query builder that prepares its statements, so that each is planned once. */
export function createQueryBuilders(): (connection: PoolClient) => Db {
  const builders = new WeakMap<PoolClient, Db>();
  const names = new Map<string, string>();
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < maxPrepared && text.length < maxPreparedChars)
      names.set(text, `q${names.size}`);
    return names.get(text);
  }

  function build(connection: PoolClient): Db {
    // Kysely asks for cursors too, but only to stream, which nothing here does.
    const client = {
      query: (text: string, values: unknown[]) => connection.query({ name: nameOf(text), text, values }),
      release: () => undefined,
    } as unknown as PostgresPoolClient;
    const pool = { connect: () => Promise.resolve(client), end: () => Promise.resolve() };
    const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
    builders.set(connection, db);
    return db;
  }

  return (connection) => builders.get(connection) ?? build(connection);
}
