import type { Database, Ports } from '@emt/client';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from '../shared/database';
import { createTabLock } from './tab-lock';

/**
 * In a browser SQLite has room for six files, and every write needs one of them for its journal. A new database that
 * has taken the last cannot be written and is closed. It is then given up, or nobody's work could be saved any more.
 */
async function closeAndDropIfEmpty(name: string, database: Database): Promise<void> {
  const [size] = await database
    .all<{ page_count: number }>('PRAGMA page_count')
    .finally(() => database.close());
  if (size?.page_count === 0) await deleteDatabaseAsync(name);
}

export function createDatabases(): Pick<Ports, 'openDatabase' | 'deleteDatabase'> {
  const holdTabLock = createTabLock();
  return {
    async openDatabase(name) {
      await holdTabLock();
      const database = await openSqlite(name);
      return { ...database, close: () => closeAndDropIfEmpty(name, database) };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),
  };
}
