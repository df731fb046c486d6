import type { Database, SqlValue } from '@emt/client';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

/** Enough for a tap's rows. Longer statements come in too many lengths to be worth keeping. */
const keptUpToParams = 8;

/** The one SQLite adapter, so that browser tests run the SQL that phones run. */
export async function openSqlite(name: string, directory?: string): Promise<Database> {
  // A shared connection could still be inside a transaction that an earlier JavaScript runtime began.
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  // A statement that is already prepared takes one trip to SQLite's thread instead of three.
  const prepared = new Map<string, SQLiteStatement>();

  async function finalizeAll(): Promise<void> {
    // Finalizing a statement that failed frees it, and then only repeats its error.
    await Promise.allSettled([...prepared.values()].map((statement) => statement.finalizeAsync()));
    prepared.clear();
  }

  async function runPrepared(sql: string, params: SqlValue[]): Promise<void> {
    const statement = prepared.get(sql) ?? (await sqlite.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      await statement.executeAsync(params);
    } catch (fault) {
      await finalizeAll();
      throw fault;
    }
  }

  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, params) {
      await (params.length <= keptUpToParams ? runPrepared(sql, params) : sqlite.runAsync(sql, params));
    },
    all: <Row>(sql: string, params: SqlValue[] = []) => sqlite.getAllAsync<Row>(sql, params),
    close: () => finalizeAll().then(() => sqlite.closeAsync()),
  };
}
