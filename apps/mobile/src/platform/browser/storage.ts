import type { Files, Secrets } from '@emt/client';
import { openDB, type DBSchema, type IDBPDatabase, type StoreNames, type StoreValue } from 'idb';

interface Schema extends DBSchema {
  files: { key: string; value: Blob };
  secrets: { key: string; value: string };
}

export type BlobAt = (path: string) => Promise<Blob | undefined>;

/** Captures and secrets, in IndexedDB. */
export function createStorage(): { files: Files; secrets: Secrets; blobAt: BlobAt } {
  let connection: IDBPDatabase<Schema> | null = null;

  async function connect(): Promise<IDBPDatabase<Schema>> {
    return (connection ??= await openDB<Schema>('device', 1, {
      upgrade(db) {
        db.createObjectStore('files');
        db.createObjectStore('secrets');
      },
      terminated() {
        connection = null;
      },
    }));
  }

  async function put<Name extends StoreNames<Schema>>(
    store: Name,
    key: string,
    value: StoreValue<Schema, Name>,
  ): Promise<void> {
    // By default a browser reports success before the disk has the bytes.
    const transaction = (await connect()).transaction(store, 'readwrite', { durability: 'strict' });
    await Promise.all([transaction.store.put(value, key), transaction.done]);
  }

  const blobAt: BlobAt = async (path) => (await connect()).get('files', path);

  return {
    blobAt,
    files: {
      async keep(captureUri, path) {
        const blob = await (await fetch(captureUri)).blob();
        await put('files', path, blob);
        URL.revokeObjectURL(captureUri);
        return blob.size;
      },
      async read(path, offset, length) {
        const blob = await blobAt(path);
        return blob ? new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()) : null;
      },
      remove: async (path) => (await connect()).delete('files', path),
      async list(folder) {
        const paths = await (await connect()).getAllKeys('files');
        return paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === folder);
      },
    },
    secrets: {
      get: async (name) => (await (await connect()).get('secrets', name)) ?? null,
      set: (name, value) => put('secrets', name, value),
    },
  };
}
