import type { Database, SqlValue } from '@emt/client';
import { openDatabaseAsync } from 'expo-sqlite';

interface Location {
  directory?: string;
  /** SQLCipher's raw key. A browser has no SQLCipher. */
  keyHex?: string;
}

/** The one SQLite adapter, so that browser tests run the SQL that phones run. */
export async function openSqlite(name: string, { directory, keyHex }: Location = {}): Promise<Database> {
  // A shared connection could still be inside a transaction that an earlier JavaScript runtime began.
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  try {
    if (keyHex) await sqlite.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    // Without secure_delete, records wiped at sign-out would stay readable in the file's free pages.
    await sqlite.execAsync('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async run(sql, params) {
      await sqlite.runAsync(sql, params);
    },
    all: <Row>(sql: string, params: SqlValue[] = []) => sqlite.getAllAsync<Row>(sql, params),
    close: () => sqlite.closeAsync(),
  };
}
