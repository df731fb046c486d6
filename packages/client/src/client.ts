import type { Language } from '@emt/domain';
import { createAccounts, type Seat } from './account/accounts';
import { preferencesOf, setPreferences } from './account/device';
import type { Client, Live, Preferences, Result, SyncStatus, TaskView, Upload } from './api';
import { createOnline } from './gateway/online';
import { route, type Send } from './gateway/request';
import { createHub, memoize } from './live';
import type { Ports } from './ports';
import { attempt, fail } from './result';
import { createWork } from './tasks/work';
import type { Workspace } from './workspace';

const none: readonly never[] = [];
const noUploads: ReadonlyMap<string, Upload> = new Map();
const notSyncing: SyncStatus = {
  state: 'idle',
  failure: null,
  unsentEntries: 0,
  unsentFiles: 0,
  loaded: false,
};

/** The phone's engine. It touches none of its ports before `start`. */
export function createClient(ports: Ports): Client {
  const { changed, live } = createHub();
  let network: { connected: boolean; wifi: boolean } | undefined;
  let foreground = false;

  const accounts = createAccounts(ports, {
    changed,
    videosMayGo: (): boolean => network?.wifi === true || !preferencesOf(accounts.device()).videosOnWifiOnly,
    seated({ workspace }) {
      workspace.sync.poll(foreground);
      void workspace.wake();
    },
  });
  const workspace = (): Workspace | undefined => accounts.seat()?.workspace;

  /** When the gateway ends the session, the command resolves only once the phone has acted on that. */
  async function signedIn<Value>(command: (seat: Seat) => Promise<Result<Value>>): Promise<Result<Value>> {
    const seat = accounts.seat();
    if (!seat) return fail('session_expired');
    const result = await command(seat);
    if (!result.ok) await accounts.settled();
    return result;
  }

  const change = (step: (open: Workspace) => Promise<void>): Promise<Result> =>
    signedIn((seat) => attempt(ports, () => step(seat.workspace)));

  const send: Send = (request) =>
    signedIn(async ({ session }) => (session.isExpired() ? fail('session_expired') : session.send(request)));

  async function prefer(choice: Parameters<typeof setPreferences>[2]): Promise<Result> {
    const device = accounts.device();
    if (!device) return fail('not_saved');
    const saved = await attempt(ports, () =>
      device.store.commit((writes) => setPreferences(device, writes, choice)),
    );
    workspace()?.sync.due();
    return saved;
  }

  const preferences = memoize((language: Language | null, videosOnWifiOnly: boolean): Preferences => ({
    language,
    videosOnWifiOnly,
  }));
  const taskLives = new Map<string, Live<TaskView | undefined>>();

  return {
    start: accounts.start,
    stop: accounts.stop,

    opened: live(() => accounts.device() !== undefined),
    session: live(accounts.session),
    preferences: live(() => {
      const { language, videosOnWifiOnly } = preferencesOf(accounts.device());
      return preferences(language, videosOnWifiOnly);
    }),
    tasks: live(() => workspace()?.views.all() ?? none),
    task(id) {
      const task = taskLives.get(id) ?? live(() => workspace()?.views.one(id));
      taskLives.set(id, task);
      return task;
    },
    stubs: live(() => workspace()?.storage.store.all('stubs') ?? none),
    refused: live(() => workspace()?.storage.store.all('refused') ?? none),
    uploads: live(() => workspace()?.uploader.states() ?? noUploads),
    sync: live(() => workspace()?.status() ?? notSyncing),
    lastSyncedAtMs: live(() => workspace()?.sync.syncedAtMs() ?? null),

    signIn: accounts.signIn,
    signOut: accounts.signOut,
    setLanguage: (language) => prefer({ language, languageUnsent: true }),
    setVideosOnWifiOnly: (videosOnWifiOnly) => prefer({ videosOnWifiOnly }),
    syncNow: () => signedIn((seat) => seat.workspace.wake()),
    drain: () => signedIn((seat) => seat.workspace.drain()),
    retryUpload: (mediaId) => change(({ uploader }) => uploader.retry(mediaId)),
    discardUpload: (mediaId) => change(({ uploader }) => uploader.discard(mediaId)),
    dismissStub: (taskId) =>
      change(({ storage }) => storage.store.commit((writes) => writes.remove('stubs', taskId))),
    dismissRefused: (entryId) => change((open) => open.dismissRefused(entryId)),

    mediaSource({ id, sha256 }, size) {
      const seat = accounts.seat();
      const path = seat?.workspace.localPath(id);
      if (path !== undefined) return { path };
      if (!seat || sha256 === null) return null;
      const url = ports.gatewayUrl + (size ? route`/media/${id}?size=${size}` : route`/media/${id}`);
      return { url, headers: seat.session.downloadHeaders() };
    },

    work: createWork(ports, () => {
      accounts.seat()?.session.touch();
      return workspace();
    }),
    online: createOnline(send, () => accounts.seat()?.session.employee()),

    signals: {
      network(state) {
        const before = network;
        network = state;
        if (before?.connected === state.connected && before.wifi === state.wifi) return;
        changed();
        if (before) {
          workspace()?.sync.interrupt();
          workspace()?.uploader.interrupt();
        }
        // Also when the network claims to be gone: trying is how the engine finds out.
        void workspace()?.wake();
      },
      foreground(active) {
        foreground = active;
        workspace()?.sync.poll(active);
        if (active) void workspace()?.wake();
        // Timers may stand still in the background, so a burst does not wait for its lull.
        else if (workspace()?.status().unsentEntries) workspace()?.sync.due();
      },
      touched: () => accounts.seat()?.session.touch(),
    },
  };
}
