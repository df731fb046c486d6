import type { Database, Ports } from '@emt/client';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqlite } from '../shared/database';
import { createTabLock } from './tab-lock';

/**
 * In a browser SQLite has room for six files, and every write needs one of them for its journal. A new database that
 * has taken the last is given up again, or nobody's work could be saved any more.
 */
async function leaveRoomForJournal(name: string, database: Database): Promise<void> {
  const [size] = await database.all<{ page_count: number }>('PRAGMA page_count');
  if (size?.page_count !== 0) return;
  try {
    await database.exec('PRAGMA user_version = 0');
  } catch (error) {
    await database.close();
    await deleteDatabaseAsync(name);
    throw error;
  }
}

export function createDatabases(): Pick<Ports, 'openDatabase' | 'deleteDatabase'> {
  const holdTabLock = createTabLock();
  return {
    async openDatabase(name) {
      await holdTabLock();
      const database = await openSqlite(name);
      await leaveRoomForJournal(name, database);
      return database;
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),
  };
}
