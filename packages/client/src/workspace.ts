import type { Result, SyncStatus } from './api';
import type { Send } from './gateway/request';
import { memoize } from './live';
import { createUploader, type Uploader } from './media/uploads';
import type { Ports } from './ports';
import { attempt } from './result';
import { openStorage } from './store/storage';
import { fileOfEntry, pathOf, progressOf, unsentEntries } from './store/tables';
import { createSync, type Account, type Sync } from './sync/sync';
import { createViews } from './tasks/views';
import type { Desk } from './tasks/work';

/** Everything that is open while one employee is signed in. It is idle until it is first woken. */
export interface Workspace extends Desk {
  sync: Sync;
  uploader: Uploader;
  status: () => SyncStatus;
  /** Resets every backoff, and resolves after one round of push and pull. */
  wake: () => Promise<Result>;
  drain: () => Promise<Result>;
  localPath: (mediaId: string) => string | undefined;
  dismissRefused: (entryId: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface Host {
  changed: () => void;
  videosMayGo: () => boolean;
}

export async function openWorkspace(
  ports: Ports,
  storeName: string,
  account: Account,
  { changed, videosMayGo }: Host,
): Promise<Workspace> {
  const storage = await openStorage(ports, storeName, changed);
  const { store, folder } = storage;
  const views = createViews(store, account.employee);
  const send: Send = (request) => {
    const unsent = String(unsentEntries(store) + store.count('uploads'));
    return account.send({ ...request, headers: { ...request.headers, 'X-Unsent': unsent } });
  };
  const reporting = { ...account, send };
  const sync = createSync(ports, storage, reporting, {
    changed,
    progressed() {
      if (store.count('uploads') > 0) uploader.due();
    },
    cameOnline: () => void uploader.wake(),
  });
  const uploader: Uploader = createUploader(ports, {
    storage,
    views,
    send,
    isExpired: account.isExpired,
    videosMayGo,
    syncNow: sync.wake,
    changed,
    finished: sync.work,
  });

  const statusOf = memoize(
    (
      state: SyncStatus['state'],
      failure: SyncStatus['failure'],
      unsentEntries: number,
      unsentFiles: number,
      loaded: boolean,
    ): SyncStatus => ({
      state,
      failure,
      unsentEntries,
      unsentFiles,
      loaded,
    }),
  );

  return {
    storage,
    views,
    sync,
    uploader,

    saved({ entity }) {
      if (entity === 'media') void attempt(ports, () => storage.leaveRoom());
      // People are waiting to hear of a status change, and it is usually a burst's last tap.
      if (entity === 'statusChange') sync.due();
      else sync.work();
    },

    status: () =>
      statusOf(
        sync.state() === 'idle' && uploader.isBusy() ? 'syncing' : sync.state(),
        sync.failure()?.reason ?? null,
        unsentEntries(store),
        store.count('uploads'),
        store.isWhole() && progressOf(store).syncedAtMs !== null,
      ),

    async wake() {
      void uploader.wake();
      const result = await sync.wake();
      return result.ok ? (sync.failure() ?? result) : result;
    },

    async drain() {
      const synced = await sync.wake();
      if (!synced.ok || store.count('uploads') === 0) return synced;
      const uploaded = await uploader.wake();
      // The second round tells the gateway how little is left.
      return uploaded.ok ? sync.wake() : uploaded;
    },

    localPath(id) {
      const file =
        store.get('uploads', id) ??
        store.get('keptFiles', id) ??
        fileOfEntry(store.get('refused', id)?.entry);
      return file && pathOf(folder, file);
    },

    async dismissRefused(entryId) {
      const file = fileOfEntry(store.get('refused', entryId)?.entry);
      await store.commit((writes) => writes.remove('refused', entryId));
      if (file) await ports.files.remove(pathOf(folder, file));
    },

    async close() {
      await Promise.all([sync.stop(), uploader.stop()]);
      await store.close();
    },
  };
}
