import {
  apply,
  check,
  refuse,
  type Change,
  type Entry,
  type EntryResult,
  type Refusal,
  type TaskFile,
} from '@emt/domain';
import type { Received, Standing } from './batch';

/** What one batch did to one task. */
export interface TaskUpdate {
  before: TaskFile;
  file: TaskFile;
  /** In the order in which they happened. A row may be named more than once. */
  changes: Change[];
  /** The changes that people have not heard of: all but those sent again after a restore. */
  news: Change[];
}

export interface Judgement {
  results: EntryResult[];
  updates: TaskUpdate[];
  /** The verdicts to record. */
  audit: { id: string; entry: Entry | null; refusal: Refusal | null }[];
}

/**
 * An entry that was accepted before a restore can now fail only for want of something that is still on another
 * phone. So its refusal is a passing conflict, and goes unrecorded so that a later try is judged afresh.
 */
const passing = (refusal: Refusal): Refusal =>
  refusal.status === 404 ? refusal : { ...refusal, status: 409, code: 'version_conflict' };

/** Folds the domain's rules over a batch, in order. Touches no database. */
export function judge(
  batch: Received[],
  standing: Standing,
  facts: { clockSkewS: number; arrivedMs?: number; restored: boolean },
): Judgement {
  const { tasks, codesInUse } = standing;
  const verdicts = new Map(standing.verdicts);
  const taskOfMedia = new Map(standing.taskOfMedia);
  const updates = new Map<string, TaskUpdate>();
  const audit: Judgement['audit'] = [];

  function take(entry: Entry, resent: boolean): Refusal | null {
    const { taskId } = entry.payload;
    const task = tasks.get(taskId);
    if (!task) return refuse('not_found');
    const update = updates.get(taskId) ?? { before: task.file, file: task.file, changes: [], news: [] };
    const refusal = check(update.file, entry, task.actor);
    if (refusal) return refusal;
    if (entry.entity === 'media' && entry.op === 'upsert') {
      if ((taskOfMedia.get(entry.entityId) ?? taskId) !== taskId) return refuse('id_taken');
      taskOfMedia.set(entry.entityId, taskId);
    }
    const { file, changes } = apply(update.file, entry, task.actor, {
      clockSkewS: facts.clockSkewS,
      arrivedMs: facts.arrivedMs,
      codesInUse,
    });
    update.file = file;
    update.changes.push(...changes);
    if (!resent) update.news.push(...changes);
    if (changes.length > 0) updates.set(taskId, update);
    return null;
  }

  function verdictOn({ id, entry }: Received): Refusal | null {
    const recorded = id === null ? undefined : verdicts.get(id);
    if (recorded !== undefined) return recorded;
    const resent = facts.restored && entry.ok && entry.value.resent === true;
    const refusal = entry.ok ? take(entry.value, resent) : entry;
    if (refusal && resent) return passing(refusal);
    if (id !== null) {
      verdicts.set(id, refusal);
      audit.push({ id, entry: entry.ok ? entry.value : null, refusal });
    }
    return refusal;
  }

  const results = batch.map((received): EntryResult => {
    const refusal = verdictOn(received);
    return refusal ? { id: received.givenId, ...refusal } : { id: received.givenId ?? '', ok: true };
  });
  return { results, updates: [...updates.values()], audit };
}
