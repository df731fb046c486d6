import { uploadReplySchema } from '@emt/domain';
import type { FailureReason, Result, Upload } from '../api';
import { readJson, route, transferTimeoutMs, type Send } from '../gateway/request';
import { memoize } from '../live';
import type { Ports } from '../ports';
import { attempt, done, fail, mapResult, orNotSaved } from '../result';
import { keepFile } from '../store/copies';
import type { Storage } from '../store/storage';
import { isUnsent, pathOf, progressOf, type LocalFile, type QueuedFile } from '../store/tables';
import { createRetries } from '../sync/backoff';
import { createLoop, type Loop } from '../sync/loop';
import { createPortion } from '../sync/portion';
import type { Views } from '../tasks/views';

const smallestPieceBytes = 4 * 1024;
const largestPieceBytes = 1024 * 1024;

/** The file itself is at fault, so it is sent again only if the person asks. */
const hopeless: readonly FailureReason[] = [
  'file_lost',
  'file_empty',
  'file_unreadable',
  'file_too_large',
  'video_too_long',
];
export const isHopeless = (reason: FailureReason): boolean => hopeless.includes(reason);

/** No other file would fare better, so the whole queue waits. */
const general: readonly FailureReason[] = [
  'unreachable',
  'unavailable',
  'throttled',
  'session_expired',
  'session_revoked',
  'device_blocked',
];

export interface Uploader extends Loop {
  states: () => ReadonlyMap<string, Upload>;
  isBusy: () => boolean;
  retry: (mediaId: string) => Promise<void>;
  discard: (mediaId: string) => Promise<void>;
}

interface Surroundings {
  storage: Storage;
  views: Views;
  send: Send;
  isExpired: () => boolean;
  videosMayGo: () => boolean;
  syncNow: () => Promise<Result>;
  changed: () => void;
  finished: () => void;
}

export function createUploader(ports: Ports, around: Surroundings): Uploader {
  const { clock, files } = ports;
  const { store, folder } = around.storage;
  const portion = createPortion(clock, smallestPieceBytes, largestPieceBytes);
  /** Not stored: after a restart, the gateway's first reply says where to go on. */
  const transfers = new Map<string, { receivedBytes: number; failure: FailureReason | null }>();
  let activeId: string | null = null;
  let revision = 0;

  const receivedBytes = (file: LocalFile): number => transfers.get(file.id)?.receivedBytes ?? 0;

  function show(id: string | null): void {
    activeId = id;
    revision += 1;
    around.changed();
  }

  /** A file whose deletion is queued waits, because the gateway may yet refuse the deletion. */
  const isReady = (file: QueuedFile): boolean =>
    !file.failure &&
    !retries.isWaiting(file.id) &&
    !isUnsent(store, file.id) &&
    (file.kind === 'photo' || around.videosMayGo()) &&
    (around.views.one(file.taskId)?.file.media.some(({ id }) => id === file.id) ?? true);

  /** Asked before each piece, so that a new photo passes a video that is under way. */
  function next(): QueuedFile | undefined {
    const queue = store.all('uploads');
    return queue.find((file) => file.kind === 'photo' && isReady(file)) ?? queue.find(isReady);
  }

  /** Succeeds with whether the gateway now needs no more of the file. */
  async function sendPiece(file: QueuedFile, signal: AbortSignal): Promise<Result<boolean>> {
    // After a restore the gateway still has most files, and an empty piece asks without sending them.
    const offset = file.resent && !transfers.has(file.id) ? file.sizeBytes : receivedBytes(file);
    const length = Math.min(portion.size(), file.sizeBytes - offset);
    const bytes = await files.read(pathOf(folder, file), offset, length);
    if (!bytes || (bytes.length === 0 && length > 0)) return fail('file_lost');
    const reply = await portion.measure(bytes.length, () =>
      around.send({
        path: route`/media?id=${file.id}&offset=${offset}`,
        body: { bytes, headers: { 'Content-Type': 'application/octet-stream' } },
        read: readJson(uploadReplySchema),
        timeoutMs: transferTimeoutMs,
        signal,
      }),
    );
    if (reply.ok) {
      if (!reply.value.done && reply.value.received === offset) return fail('internal');
      transfers.set(file.id, { receivedBytes: reply.value.received, failure: null });
      return { ok: true, value: reply.value.done };
    }
    if (reply.reason === 'too_large' && bytes.length > smallestPieceBytes) return { ok: true, value: false };
    // The record was deleted, unless a restore lost it: a sync tells which, by the epoch.
    if (reply.reason === 'not_found') return mapResult(await around.syncNow(), () => true);
    return reply;
  }

  async function advance(file: QueuedFile, signal: AbortSignal): Promise<Result> {
    const { epoch } = progressOf(store);
    const result = await orNotSaved(ports, () => sendPiece(file, signal));
    if (result.ok && !result.value) return done;
    if (!result.ok && general.includes(result.reason)) return result;
    if (!result.ok && !isHopeless(result.reason)) {
      transfers.set(file.id, { receivedBytes: receivedBytes(file), failure: result.reason });
      retries.postpone(file.id);
      return done;
    }
    await store.commit((writes) => {
      if (result.ok) {
        // What the gateway said before it was restored no longer holds.
        if (progressOf(store).epoch === epoch) keepFile(writes, file, clock.nowMs());
      } else if (file.resent && result.reason === 'file_lost') {
        // It was only a copy, and made way when space was short.
        writes.remove('uploads', file.id);
      } else {
        writes.put('uploads', file.id, { ...file, failure: result.reason });
      }
    });
    transfers.delete(file.id);
    retries.forget(file.id);
    around.finished();
    return done;
  }

  async function round(signal: AbortSignal): Promise<Result> {
    let result = await attempt(ports, () => store.readRest());
    for (let file = next(); file && result.ok; file = next()) {
      const chosen = file;
      if (around.isExpired()) result = fail('session_expired');
      else {
        show(file.id);
        result = await orNotSaved(ports, () => advance(chosen, signal));
      }
    }
    if (activeId !== null) show(null);
    return result;
  }

  const loop = createLoop(clock, round);
  const retries = createRetries(clock, loop.due);

  function stateOf(file: QueuedFile, videosMayGo: boolean): Upload {
    const progress = receivedBytes(file) / file.sizeBytes;
    if (file.id === activeId) return { state: 'uploading', progress, failure: null };
    const failure = file.failure ?? transfers.get(file.id)?.failure ?? null;
    if (failure) return { state: 'failed', progress, failure };
    return { state: file.kind === 'photo' || videosMayGo ? 'queued' : 'waiting_for_wifi', progress, failure };
  }

  const sent: Upload = { state: 'done', progress: 1, failure: null };
  const states = memoize(
    (queue: readonly QueuedFile[], kept: readonly LocalFile[], videosMayGo: boolean, _revision: number) =>
      new Map([
        ...kept.map(({ id }) => [id, sent] as const),
        ...queue.map((file) => [file.id, stateOf(file, videosMayGo)] as const),
      ]),
  );

  return {
    ...loop,
    wake() {
      portion.reset();
      retries.reset();
      return loop.wake();
    },
    async stop() {
      await loop.stop();
      retries.reset();
    },
    states: () => states(store.all('uploads'), store.all('keptFiles'), around.videosMayGo(), revision),
    isBusy: () => activeId !== null,
    async discard(id) {
      const file = store.get('uploads', id);
      if (!file?.failure) return;
      await store.commit((writes) => writes.remove('uploads', id));
      await files.remove(pathOf(folder, file));
    },
    async retry(id) {
      await store.commit((writes) => {
        const file = store.get('uploads', id);
        if (file?.failure) writes.put('uploads', id, { ...file, failure: null });
      });
      retries.forget(id);
      void loop.wake();
    },
  };
}
