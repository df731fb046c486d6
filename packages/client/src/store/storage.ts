import { isFrozen } from '@emt/domain';
import type { Ports } from '../ports';
import { expireCopies, forgetCopies } from './copies';
import { createSerial } from './serial';
import { openStore } from './store';
import { fileOfEntry, pathOf, setProgress, type LocalFile, type Tables, type WorkStore } from './tables';

const keptForMs = 7 * 24 * 60 * 60 * 1000;
/** Room for the camera to record a long video. */
const reserveBytes = 500_000_000;

/** One employee's store and media folder. */
export interface Storage {
  store: WorkStore;
  folder: string;
  /** Takes a capture over for `use`, and removes it afterwards unless a row has come to name it. */
  withCapture<Value>(
    uri: string,
    file: Pick<LocalFile, 'id' | 'kind'>,
    use: (sizeBytes: number) => Promise<Value>,
  ): Promise<Value>;
  /** Drops the oldest copies of files until the camera has room. */
  leaveRoom(): Promise<void>;
  /** Drops the copies that are too old or in the way, and the files that no row names. */
  tidy(): Promise<void>;
  /** Leaves only the work that the gateway does not have. */
  wipe(): Promise<{ empty: boolean }>;
}

/** SQLite, the phones' file systems and the browser's each have their own words for it. */
const isOutOfSpace = (fault: unknown): boolean =>
  /disk is full|disk I\/O|\bspace\b|quota/i.test(String(fault));

export async function openStorage(ports: Ports, name: string, onChange?: () => void): Promise<Storage> {
  const { files, clock } = ports;
  // Submitted and completed tasks hold nearly all of the bytes, and none of the work to be done.
  const canWait = { tasks: isFrozen };
  const store = await openStore<Tables>(await ports.openDatabase(name), { onChange, canWait });
  const folder = `media/${name}`;
  const arriving = new Set<string>();

  async function evict(): Promise<void> {
    // The files go first, because on a full disk even deleting rows needs room.
    for (const file of store.all('keptFiles')) {
      // A restore may have queued it again meanwhile.
      if (store.get('keptFiles', file.id)) await files.remove(pathOf(folder, file));
    }
    await store.commit(forgetCopies);
  }

  async function withRoom<Value>(write: () => Promise<Value>): Promise<Value> {
    try {
      return await write();
    } catch (fault) {
      if (!isOutOfSpace(fault)) throw fault;
      await evict();
      return write();
    }
  }

  async function leaveRoom(): Promise<void> {
    for (const file of store.all('keptFiles')) {
      if (((await files.freeBytes?.()) ?? Infinity) >= reserveBytes) return;
      await store.commit(async (writes) => {
        if (store.get('keptFiles', file.id)) await files.remove(pathOf(folder, file));
        writes.remove('keptFiles', file.id);
      });
    }
  }

  async function removeOrphans(): Promise<void> {
    const present = await files.list(folder);
    const refused = store.all('refused').flatMap(({ entry }) => fileOfEntry(entry) ?? []);
    const named = [...store.all('uploads'), ...store.all('keptFiles'), ...refused];
    const wanted = new Set([...arriving, ...named.map((file) => pathOf(folder, file))]);
    for (const path of present) {
      if (!wanted.has(path)) await files.remove(path);
    }
  }

  // A write that is tried again must not be overtaken by the one after it.
  const serial = createSerial();

  return {
    store: {
      ...store,
      commit: (plan) => serial(() => withRoom(() => store.commit(plan))),
      close: () => serial(() => store.close()),
    },
    folder,
    leaveRoom,

    async withCapture(uri, file, use) {
      const path = pathOf(folder, file);
      arriving.add(path);
      try {
        return await use(await withRoom(() => files.keep(uri, path)));
      } finally {
        arriving.delete(path);
        if (!store.get('uploads', file.id)) await files.remove(path);
      }
    },

    async tidy() {
      const beforeMs = clock.nowMs() - keptForMs;
      await leaveRoom();
      await store.commit((writes) => {
        expireCopies(store, writes, beforeMs);
        for (const { id, taskId, atMs } of store.all('notified')) {
          if (atMs < beforeMs && !store.get('tasks', taskId)) writes.remove('notified', id);
        }
      });
      await removeOrphans();
    },

    async wipe() {
      await evict();
      await store.commit((writes) => {
        for (const kind of ['tasks', 'templates', 'stubs', 'notified', 'acknowledged'] as const)
          writes.clear(kind);
        setProgress(store, writes, { cursor: null, unconfirmedIds: null, syncedAtMs: null });
      });
      await removeOrphans();
      const work = ['outbox', 'resends', 'refused', 'uploads'] as const;
      return { empty: work.every((kind) => store.count(kind) === 0) };
    },
  };
}
