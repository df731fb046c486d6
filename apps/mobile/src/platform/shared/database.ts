import type { Database, SqlValue } from '@emt/client';
import { openDatabaseAsync } from 'expo-sqlite';

/** The one SQLite adapter, so that browser tests run the SQL that phones run. */
export async function openSqlite(name: string, directory?: string): Promise<Database> {
  // A shared connection could still be inside a transaction that an earlier JavaScript runtime began.
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, params) {
      await sqlite.runAsync(sql, params);
    },
    all: <Row>(sql: string, params: SqlValue[] = []) => sqlite.getAllAsync<Row>(sql, params),
    close: () => sqlite.closeAsync(),
  };
}
