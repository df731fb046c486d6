import type { Employee, SyncReply, TaskNotification } from '@emt/domain';
import type { Failure, Result, SyncStatus } from '../api';
import type { Send } from '../gateway/request';
import type { Ports } from '../ports';
import { attempt, done, fail, orNotSaved } from '../result';
import { enterEpoch } from '../store/copies';
import type { Storage } from '../store/storage';
import { progressOf } from '../store/tables';
import { createLoop, type Loop } from './loop';
import { fetchPage, storePage } from './pull';
import { createPusher } from './push';

const tidyEveryMs = 60 * 60 * 1000;

/** What syncing needs from the signed-in person's session. */
export interface Account {
  send: Send;
  employee: () => Employee;
  isExpired: () => boolean;
  updateProfile: (profile: NonNullable<SyncReply['profile']>) => Promise<void>;
  sendLanguage: (signal: AbortSignal) => Promise<void>;
  notify: (notification: TaskNotification) => Promise<void>;
}

export interface Sync extends Loop {
  state: () => SyncStatus['state'];
  failure: () => Failure | undefined;
  syncedAtMs: () => number | null;
}

interface Listeners {
  changed: () => void;
  /** Records were accepted or pulled, so some files may now follow. */
  progressed: () => void;
  cameOnline: () => void;
}

export function createSync(ports: Ports, storage: Storage, account: Account, listeners: Listeners): Sync {
  const { clock } = ports;
  const { store } = storage;
  let state: SyncStatus['state'] = 'idle';
  let syncedAtMs = progressOf(store).syncedAtMs;
  let failure: Failure | undefined;
  let tidiedAtMs = -Infinity;

  function show(next: SyncStatus['state']): void {
    const wasOffline = state === 'offline';
    state = next;
    listeners.changed();
    if (wasOffline && next !== 'offline') listeners.cameOnline();
  }

  /** Nothing is pulled while an entry's fate is unknown, since it would be replayed over a copy that holds it. */
  async function exchange(signal: AbortSignal): Promise<Result> {
    await store.readRest();
    const pushed = await pusher.push(signal);
    listeners.progressed();
    if (!pushed.ok) return pushed;
    for (let more = true; more;) {
      const reply = await fetchPage(store, account.send, signal);
      if (!reply.ok) return reply;
      const page = reply.value;
      if (page.epoch !== (progressOf(store).epoch ?? page.epoch)) {
        // This page would take the day's work off the screen, so the work goes back first.
        await enterEpoch(store, page.epoch);
        return exchange(signal);
      }
      // The cursor vouches for the profile, so the profile is stored first.
      if (page.profile) await account.updateProfile(page.profile);
      for (const notification of await storePage(store, page, account.employee().id, clock.nowMs()))
        void attempt(ports, () => account.notify(notification));
      for (const { id } of page.tasks) pusher.reconsider(id);
      more = page.more;
    }
    syncedAtMs = clock.nowMs();
    listeners.progressed();
    await account.sendLanguage(signal);
    return done;
  }

  /** An expired session syncs nothing, but still asks, so that a lost phone learns that it was blocked. */
  async function knock(signal: AbortSignal): Promise<Result> {
    const reply = await fetchPage(store, account.send, signal);
    return reply.ok ? fail('session_expired') : reply;
  }

  async function round(signal: AbortSignal): Promise<Result> {
    const expired = account.isExpired();
    if (!expired && state === 'idle' && (syncedAtMs === null || store.count('outbox') > 0)) show('syncing');
    const result = await orNotSaved(ports, () => (expired ? knock(signal) : exchange(signal)));
    const unanswered = !result.ok && (result.reason === 'unreachable' || result.reason === 'unavailable');
    if (!signal.aborted) {
      failure = result.ok ? undefined : result;
      show(unanswered ? 'offline' : 'idle');
    }
    // Only a gateway that has just shown itself not to be restored can do without the copies.
    if (result.ok && Math.abs(clock.nowMs() - tidiedAtMs) >= tidyEveryMs) {
      tidiedAtMs = clock.nowMs();
      await attempt(ports, () => storage.tidy());
    }
    return result;
  }

  const loop = createLoop(clock, round);
  const pusher = createPusher(store, account.send, clock, loop.due);

  return {
    ...loop,
    wake() {
      pusher.reset();
      return loop.wake();
    },
    async stop() {
      await loop.stop();
      pusher.reset();
    },
    state: () => state,
    failure: () => failure ?? pusher.failure(),
    syncedAtMs: () => syncedAtMs,
  };
}
