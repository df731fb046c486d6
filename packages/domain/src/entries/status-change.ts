import { onTime, type TaskFile, type TaskFileData } from '../model/task-file';
import { workPhases } from '../model/vocabulary';
import { clockIsWrong } from '../rules/clock';
import { filesNotReceived } from '../rules/media';
import { checkMover } from '../rules/permissions';
import { actionOf, type StatusAction } from '../rules/status-machine';
import { missingForSubmit } from '../rules/submission';
import { latestVisit } from '../rules/visits';
import type { PayloadInput } from '../wire/entry';
import { refuse, type Refusal } from '../wire/errors';
import { freeze, thaw } from './freezing';
import type { Observed, Rule } from './rule';

export type StatusDetails = Pick<
  PayloadInput<'statusChange'>,
  'note' | 'returnReason' | 'withoutMissingFiles'
>;

export const lastStatusChangeId = (file: TaskFileData): string | null =>
  file.statusChanges.at(-1)?.id ?? null;

/** Whether the task is ready for a move, whoever makes it. */
export function checkReady(
  file: TaskFile,
  action: StatusAction,
  details: StatusDetails = {},
): Refusal | null {
  switch (action) {
    case 'start':
      return latestVisit(file) ? null : { ...refuse('check_in_required'), missing: [{ kind: 'check_in' }] };
    case 'submit': {
      const missing = missingForSubmit(file);
      return missing.length === 0 ? null : { ...refuse('incomplete'), missing };
    }
    case 'return':
      return details.returnReason || details.note?.trim() ? null : refuse('reason_required');
    case 'approve': {
      const received = onTime(file.media).filter((item) => item.uploadState === 'done');
      if (!workPhases.every((phase) => received.some((item) => item.phase === phase)))
        return refuse('phase_without_file');
      return details.withoutMissingFiles || filesNotReceived(file).length === 0
        ? null
        : refuse('files_missing');
    }
  }
}

/** The clock may have gone wrong only after the tap, so the result is kept from lying in the future. */
function corrected(at: string, { clockSkewS = 0, arrivedMs = Infinity }: Observed): string {
  if (!clockIsWrong(clockSkewS)) return at;
  return new Date(Math.min(Date.parse(at) - clockSkewS * 1000, arrivedMs)).toISOString();
}

export const statusChangeRule: Rule<'statusChange'> = {
  collection: 'statusChanges',

  check(file, { entityId, payload }, actor) {
    const known = file.statusChanges.find((change) => change.id === entityId);
    if (known)
      return known.by === actor.id && known.from === payload.from && known.to === payload.to
        ? null
        : refuse('id_taken');
    const action = actionOf(payload);
    if (!action) {
      const jumpsToCompleted = payload.to === 'completed' ? checkMover(file, 'approve', actor) : null;
      return jumpsToCompleted ?? refuse('transition_not_allowed');
    }
    const stale = payload.after !== lastStatusChangeId(file) || payload.from !== file.status;
    return (
      checkMover(file, action, actor) ??
      (stale ? refuse('version_conflict') : checkReady(file, action, payload))
    );
  },

  apply(draft, { entityId, payload }, actor, observed) {
    const { taskId, from, to, note } = payload;
    const at = corrected(payload.at, observed);
    // A phone replays its outbox over newer copies of the file, and a stale move must not turn the status back.
    if (payload.after !== lastStatusChangeId(draft.file)) return;
    const action = actionOf(payload);
    const returnReason = action === 'return' ? payload.returnReason : null;
    const change = {
      id: entityId,
      taskId,
      from,
      to,
      by: actor.id,
      note,
      returnReason,
      at,
      alertState: 'pending' as const,
    };
    if (!draft.add('statusChanges', change)) return;
    draft.file.status = to;
    if (action === 'submit') freeze(draft, at);
    if (action === 'return') thaw(draft);
  },
};
