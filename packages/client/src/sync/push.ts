import { limits, type EntryResult, type Refusal } from '@emt/domain';
import type { Failure, Result } from '../api';
import { outboxReply } from '../gateway/replies';
import { compressed, jsonBody, readJson, type Send } from '../gateway/request';
import type { Clock } from '../ports';
import { done, fail, failureOf } from '../result';
import { enterEpoch, forgetEntry, keepEntries } from '../store/copies';
import { isUnsent, progressOf, taskIdOf, type Queued, type WorkStore } from '../store/tables';
import { createRetries } from './backoff';
import { createPortion } from './portion';

export interface Pusher {
  /** Offers the gateway each entry that is queued and due, once. */
  push: (signal: AbortSignal) => Promise<Result>;
  /** The task has changed, so what its resent entries were waiting for may have come. */
  reconsider: (taskId: string) => void;
  /** Why an entry that is still queued was set aside, if one was. A push goes on without it, and succeeds. */
  failure: () => Failure | undefined;
  reset: () => void;
}

/** After a restore, what an entry depends on may still be on another phone. */
const mayPassLater = ({ status }: Refusal): boolean => status === 404 || status === 409;

/** Whether `earlier` would undo `later` by arriving after it. Work notes are never refused one by one. */
const replaces = (later: Queued, earlier: Queued): boolean =>
  (later.entry.entity === 'answer' || later.entry.op === 'delete') &&
  later.entry.entityId === earlier.entry.entityId &&
  taskIdOf(later) === taskIdOf(earlier);

/** Ends a batch before an entry that replaces a resent one in it, whose verdict has to be known first. */
function upToReplacement(batch: Queued[]): Queued[] {
  const end = batch.findIndex(
    (later, index) => later.entry.resent && batch.slice(0, index).some((earlier) => replaces(later, earlier)),
  );
  return end < 0 ? batch : batch.slice(0, end);
}

export function createPusher(store: WorkStore, send: Send, clock: Clock, onDue: () => void): Pusher {
  const portion = createPortion(clock, 1, limits.entriesPerBatch);
  /** By task: nothing of it goes, so that its order is kept while other tasks go on. */
  const setAside = createRetries(clock, onDue);
  /** By task: its resent entries wait, unless newer work has to follow them. */
  const early = createRetries(clock, onDue);
  const failuresByEntry = new Map<string, Failure>();

  function dueEntries(): Queued[][] {
    const fresh = store.all('outbox');
    const followed = new Set(store.count('resends') > 0 ? fresh.map(taskIdOf) : []);
    const resends = store
      .all('resends')
      .filter((queued) => followed.has(taskIdOf(queued)) || !early.isWaiting(taskIdOf(queued)));
    return [resends, [...fresh]];
  }

  /** Gives up for good the resent entries that are still waiting and that this batch replaces. */
  async function dropOvertaken(batch: readonly Queued[]): Promise<void> {
    const resends = store.all('resends');
    const start = resends.findIndex((resend) => resend === batch[0]);
    const overtaken = (start < 0 ? resends : resends.slice(0, start)).filter((earlier) =>
      batch.some((later) => replaces(later, earlier)),
    );
    if (overtaken.length === 0) return;
    await store.commit((writes) => overtaken.forEach(({ entry }) => forgetEntry(writes, entry.id)));
  }

  function record(batch: readonly Queued[], results: readonly EntryResult[]): Promise<void> {
    return store.commit((writes) => {
      const accepted: Queued[] = [];
      batch.forEach((queued, index) => {
        const { entry, clientName } = queued;
        const result = results[index];
        const resend = store.get('resends', entry.id);
        if (result?.ok === false && resend && mayPassLater(result)) {
          writes.put('resends', entry.id, { ...resend, failure: failureOf(result) });
          // Until the ERP has pushed the task again, newer work on it could only be refused.
          (result.reason === 'not_found' ? setAside : early).postpone(taskIdOf(queued));
          return;
        }
        writes.remove(entry.resent ? 'resends' : 'outbox', entry.id);
        if (result?.ok === false) {
          writes.put('refused', entry.id, { entry, clientName, failure: failureOf(result) });
          writes.remove('uploads', entry.id);
          return;
        }
        if (entry.resent) return;
        writes.put('acknowledged', entry.id, queued);
        accepted.push(queued);
      });
      keepEntries(writes, accepted, clock.nowMs());
    });
  }

  /** Succeeds with whether the gateway turned out to have been restored, in which case it took nothing. */
  async function offer(batch: readonly Queued[], signal: AbortSignal): Promise<Result<boolean>> {
    await dropOvertaken(batch);
    const { epoch } = progressOf(store);
    const sentAt = new Date(clock.nowMs()).toISOString();
    const body = compressed(jsonBody({ sentAt, epoch, entries: batch.map(({ entry }) => entry) }));
    const reply = await portion.measure(batch.length, () =>
      send({ path: '/outbox', body, read: readJson(outboxReply), signal }),
    );
    if (!reply.ok) return reply;
    const { results } = reply.value;
    const restored = reply.value.epoch !== epoch;
    if (restored) await enterEpoch(store, reply.value.epoch);
    else if (batch.every(({ entry }, index) => results[index]?.id === entry.id)) await record(batch, results);
    else return fail('unreachable');
    return { ok: true, value: restored };
  }

  async function push(signal: AbortSignal): Promise<Result> {
    // A task whose wait ends during the round stays out of it, or its later entries would pass its earlier ones.
    const skipped = new Set<string>();
    const goes = (queued: Queued): boolean => {
      if (setAside.isWaiting(taskIdOf(queued))) skipped.add(taskIdOf(queued));
      return !skipped.has(taskIdOf(queued));
    };
    for (let queue of dueEntries()) {
      for (;;) {
        queue = queue.filter(goes);
        const batch = upToReplacement(queue.slice(0, portion.size()));
        if (!batch[0]) break;
        const result = await offer(batch, signal);
        if (result.ok && result.value) return push(signal);
        if (result.ok) queue = queue.slice(batch.length);
        else if (result.reason !== 'too_large' && result.reason !== 'internal') return result;
        // The batches have shrunk down to the one entry that is at fault.
        else if (batch.length === 1) {
          setAside.postpone(taskIdOf(batch[0]));
          failuresByEntry.set(batch[0].entry.id, result);
        }
      }
    }
    return done;
  }

  return {
    push,
    failure: () => [...failuresByEntry].find(([id]) => isUnsent(store, id))?.[1],
    reconsider(taskId) {
      if (!early.isWaiting(taskId)) return;
      early.forget(taskId);
      onDue();
    },
    reset() {
      for (const state of [portion, setAside, early]) state.reset();
    },
  };
}
