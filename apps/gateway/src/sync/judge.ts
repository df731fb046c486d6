import {
  apply,
  check,
  refuse,
  type Change,
  type Employee,
  type Entry,
  type EntryResult,
  type Refusal,
  type TaskFile,
} from '@emt/domain';
import type { Batch, Received } from './batch';
import type { Standing } from './standing';

/** What one transaction did to one task. */
export interface TaskUpdate {
  before: TaskFile;
  file: TaskFile;
  /** In the order in which they happened. A row may be named more than once. */
  changes: Change[];
  /** The changes that people have not heard of: all but those sent again after a restore. */
  news: Change[];
  /** Set if the task has just been approved. */
  approver: Employee | null;
}

export interface Judgement {
  results: Map<Batch, EntryResult[]>;
  updates: TaskUpdate[];
  /** The verdicts to record. */
  audit: { batch: Batch; id: string; entry: Entry | null; refusal: Refusal | null }[];
}

/**
 * An entry that was accepted before a restore can now fail only for want of something that is still on another
 * phone. So its refusal is a passing conflict, and goes unrecorded so that a later try is judged afresh.
 */
const passing = (refusal: Refusal): Refusal =>
  refusal.status === 404 ? refusal : { ...refusal, status: 409, code: 'version_conflict' };

/** Folds the domain's rules over batches, in order. Touches no database, and keeps `standing` up to date. */
export function judge(
  batches: readonly Batch[],
  { files, senders, codesInUse, taskOfMedia }: Standing,
): Judgement {
  const updates = new Map<string, TaskUpdate>();
  const audit: Judgement['audit'] = [];

  function take({ employee, clockSkewS, arrivedMs }: Batch, entry: Entry, resent: boolean): Refusal | null {
    const { taskId } = entry.payload;
    const before = files.get(taskId);
    const actor = senders.get(employee.id)?.actors.get(taskId);
    if (!before || !actor) return refuse('not_found');
    const update = updates.get(taskId) ?? { before, file: before, changes: [], news: [], approver: null };
    const refusal = check(update.file, entry, actor);
    if (refusal) return refusal;
    if (entry.entity === 'media' && entry.op === 'upsert') {
      if ((taskOfMedia.get(entry.entityId) ?? taskId) !== taskId) return refuse('id_taken');
      taskOfMedia.set(entry.entityId, taskId);
    }
    const { file, changes } = apply(update.file, entry, actor, { clockSkewS, arrivedMs, codesInUse });
    if (file.status === 'completed' && update.file.status !== 'completed') update.approver = employee;
    update.file = file;
    update.changes.push(...changes);
    if (!resent) update.news.push(...changes);
    if (changes.length > 0) updates.set(taskId, update);
    return null;
  }

  function verdictOn(batch: Batch, { id, entry }: Received): Refusal | null {
    const verdicts = senders.get(batch.employee.id)?.verdicts;
    const recorded = id === null ? undefined : verdicts?.get(id);
    if (recorded !== undefined) return recorded;
    const resent = batch.restored && entry.ok && entry.value.resent === true;
    const refusal = entry.ok ? take(batch, entry.value, resent) : entry;
    if (refusal && resent) return passing(refusal);
    if (id !== null) {
      verdicts?.set(id, refusal);
      audit.push({ batch, id, entry: entry.ok ? entry.value : null, refusal });
    }
    return refusal;
  }

  const resultsOf = (batch: Batch): EntryResult[] =>
    batch.received.map((received) => {
      const refusal = verdictOn(batch, received);
      return refusal ? { id: received.givenId, ...refusal } : { id: received.givenId ?? '', ok: true };
    });
  const results = new Map(batches.map((batch) => [batch, resultsOf(batch)]));
  return { results, updates: [...updates.values()], audit };
}
