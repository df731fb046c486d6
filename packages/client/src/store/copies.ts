import { forRows } from './sql';
import { setProgress, type LocalFile, type Queued, type WorkStore, type WorkWrites } from './tables';

// What the gateway has acknowledged is kept in case it is restored from a backup. The entries stay on disk
// only, so that a week of them costs nothing at start-up.

export function keepEntries(writes: WorkWrites, entries: readonly Queued[], nowMs: number): void {
  const rows = entries.map((queued) => [nowMs, JSON.stringify(queued)]);
  writes.run(...forRows(rows, (values) => `INSERT INTO copies (kept_at_ms, json) VALUES ${values}`));
}

export function keepFile(
  writes: WorkWrites,
  { id, taskId, kind, sizeBytes }: LocalFile,
  nowMs: number,
): void {
  writes.remove('uploads', id);
  writes.put('keptFiles', id, { id, taskId, kind, sizeBytes, keptAtMs: nowMs });
}

export function forgetEntry(writes: WorkWrites, entryId: string): void {
  writes.remove('resends', entryId);
  writes.run({ sql: `DELETE FROM copies WHERE json_extract(json, '$.entry.id') = ?`, params: [entryId] });
}

export function forgetCopies(writes: WorkWrites): void {
  writes.run({ sql: 'DELETE FROM copies', params: [] });
  writes.clear('keptFiles');
}

export function expireCopies(store: WorkStore, writes: WorkWrites, beforeMs: number): void {
  writes.run({ sql: 'DELETE FROM copies WHERE kept_at_ms < ?', params: [beforeMs] });
  for (const { id, keptAtMs } of store.all('keptFiles')) {
    if (keptAtMs < beforeMs) writes.remove('keptFiles', id);
  }
  // What the gateway never took back must not vanish unseen.
  for (const { entry, clientName, keptAtMs, failure } of store.all('resends')) {
    if (keptAtMs >= beforeMs || !failure) continue;
    writes.remove('resends', entry.id);
    writes.remove('uploads', entry.id);
    writes.put('refused', entry.id, { entry, clientName, failure });
  }
}

/** The gateway was restored: queues every copy again, in the order in which it was first accepted. */
export function enterEpoch(store: WorkStore, epoch: string): Promise<void> {
  return store.commit(async (writes) => {
    const copies = await writes.query<{ keptAtMs: number; json: string }>(
      'SELECT kept_at_ms AS keptAtMs, json FROM copies ORDER BY seq',
    );
    for (const { keptAtMs, json } of copies) {
      const { entry, clientName } = JSON.parse(json) as Queued;
      // One that still waits from an earlier restore must take its place in the order again.
      writes.remove('resends', entry.id);
      if (!store.get('refused', entry.id))
        writes.put('resends', entry.id, { entry: { ...entry, resent: true }, clientName, keptAtMs });
    }
    for (const { keptAtMs, ...file } of store.all('keptFiles'))
      writes.put('uploads', file.id, { ...file, failure: null, resent: true });
    writes.clear('keptFiles');
    setProgress(store, writes, { epoch });
  });
}
