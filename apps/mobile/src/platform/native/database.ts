import type { Ports, Secrets } from '@emt/client';
import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { openSqlite } from '../shared/database';
import { onceItSucceeds } from '../shared/once';

const keyName = 'database-key';
const keyBytes = 32;

async function loadKey(secrets: Secrets, folder: Directory): Promise<string> {
  const stored = await secrets.get(keyName);
  if (stored !== null) return stored;
  // Android's secure store answers null, instead of failing, when its keystore cannot decrypt an entry.
  if (folder.exists && folder.list().length > 0) throw new Error('The key of the stored data is missing');

  const bytes = await getRandomBytesAsync(keyBytes);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secrets.set(keyName, key);
  return key;
}

/** Opens SQLCipher databases, all under one key that is made on first use and stored before anything is written. */
export function createDatabaseOpener(secrets: Secrets): Ports['openDatabase'] {
  const folder = new Directory(Paths.document, 'databases');
  // Shared, so that two databases opened at once cannot each make a key.
  const key = onceItSucceeds(() => loadKey(secrets, folder));

  return async (name) => {
    const keyHex = await key();
    const database = await openSqlite(name, folder.uri);
    await database.exec(`PRAGMA key = "x'${keyHex}'"`);
    return database;
  };
}
