import { actionOf, type SyncReply, type TaskNotification } from '@emt/domain';
import type { Result, TaskStub } from '../api';
import { syncReply } from '../gateway/replies';
import { readJson, route, transferTimeoutMs, type Send } from '../gateway/request';
import { keepFile } from '../store/copies';
import {
  isUnsent,
  progressOf,
  setProgress,
  taskIdOf,
  type Queued,
  type WorkStore,
  type WorkWrites,
} from '../store/tables';

/** An idle poll every 5 s is not worth a write to flash each time. */
const syncedAtPrecisionMs = 60_000;

export function fetchPage(store: WorkStore, send: Send, signal: AbortSignal): Promise<Result<SyncReply>> {
  const { cursor } = progressOf(store);
  return send({
    path: cursor === null ? '/sync' : route`/sync?since=${cursor}`,
    read: readJson(syncReply),
    timeoutMs: transferTimeoutMs,
    signal,
  });
}

function isAssigneesWork({ entry }: Queued): boolean {
  const action = entry.entity === 'statusChange' ? actionOf(entry.payload) : undefined;
  return action !== 'approve' && action !== 'return';
}

/** A reset gives no reason for what it leaves out, but a task that was being worked on must not just vanish. */
function stubsAfterReset(store: WorkStore, isGone: (taskId: string) => boolean): TaskStub[] {
  const refused = store.all('refused').filter((row) => store.get('tasks', taskIdOf(row)));
  const cancelled = new Set(refused.filter(({ failure }) => failure.reason === 'cancelled').map(taskIdOf));
  const entries = [...store.all('acknowledged'), ...store.all('outbox'), ...refused].filter(isAssigneesWork);
  const clientNames = new Map(entries.map((queued) => [taskIdOf(queued), queued.clientName]));
  for (const { taskId } of store.all('uploads')) {
    const task = store.get('tasks', taskId);
    if (task) clientNames.set(taskId, task.client.name);
  }
  return [...clientNames]
    .filter(([taskId]) => isGone(taskId) && store.get('tasks', taskId)?.status !== 'completed')
    .map(([taskId, clientName]) => ({
      taskId,
      clientName,
      reason: cancelled.has(taskId) ? 'cancelled' : 'reassigned',
    }));
}

/** Takes out of the queue the files whose record was deleted, and the failed ones whose task has left. */
function releaseFiles(
  store: WorkStore,
  writes: WorkWrites,
  taskOf: (taskId: string) => SyncReply['tasks'][number] | undefined,
  nowMs: number,
): void {
  for (const file of store.all('uploads')) {
    if (isUnsent(store, file.id)) continue;
    const wanted = taskOf(file.taskId)?.media.some(({ id }) => id === file.id) ?? !file.failure;
    if (!wanted) keepFile(writes, file, nowMs);
  }
}

/**
 * Stores a page with its cursor, and gives the notifications to show. Pushes and pulls take turns, so a page
 * holds whatever was acknowledged for its tasks, and the last page for all others too.
 */
export function storePage(
  store: WorkStore,
  page: SyncReply,
  employeeId: string,
  nowMs: number,
): Promise<TaskNotification[]> {
  return store.commit((writes) => {
    const before = progressOf(store);
    const arrived = new Map(page.tasks.map((task) => [task.id, task]));

    for (const template of page.templates)
      writes.put('templates', `${template.version}/${template.id}`, template);
    for (const task of page.tasks) {
      writes.put('tasks', task.id, task);
      writes.remove('stubs', task.id);
    }
    for (const { id, reason } of page.removed) {
      const task = store.get('tasks', id);
      if (task?.assigneeId === employeeId && reason !== 'out_of_scope')
        writes.put('stubs', id, { taskId: id, clientName: task.client.name, reason });
    }
    for (const queued of store.all('acknowledged')) {
      if (!page.more || arrived.has(taskIdOf(queued))) writes.remove('acknowledged', queued.entry.id);
    }

    const doubted = page.reset ? store.all('tasks').map(({ id }) => id) : before.unconfirmedIds;
    const unconfirmedIds = doubted?.filter((id) => !arrived.has(id)) ?? null;
    const gone = new Set([...page.removed.map(({ id }) => id), ...(page.more ? [] : (unconfirmedIds ?? []))]);
    for (const id of gone) writes.remove('tasks', id);

    const { cursor, epoch } = page;
    if (page.more) {
      setProgress(store, writes, { cursor, epoch, unconfirmedIds });
    } else {
      const taskOf = (id: string) => arrived.get(id) ?? (gone.has(id) ? undefined : store.get('tasks', id));
      for (const stub of unconfirmedIds ? stubsAfterReset(store, (id) => !taskOf(id)) : [])
        if (!store.get('stubs', stub.taskId)) writes.put('stubs', stub.taskId, stub);
      releaseFiles(store, writes, taskOf, nowMs);
      const isIdle = cursor === before.cursor && !unconfirmedIds;
      if (!isIdle || Math.abs(nowMs - (before.syncedAtMs ?? 0)) >= syncedAtPrecisionMs)
        setProgress(store, writes, { cursor, epoch, unconfirmedIds: null, syncedAtMs: nowMs });
    }

    const unseen = page.notifications.filter(({ id }) => !store.get('notified', id));
    for (const { id, taskId } of unseen) writes.put('notified', id, { id, taskId, atMs: nowMs });
    return before.syncedAtMs === null ? [] : unseen;
  });
}
