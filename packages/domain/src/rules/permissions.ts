import { isFrozen, type TaskFileData } from '../model/task-file';
import { refuse, type Refusal } from '../wire/errors';
import { moves, type Move, type StatusAction } from './status-machine';

export interface Actor {
  id: string;
  /** Whether the task's assignee is in this person's team. */
  supervises: boolean;
}

/** Evidence is taken from anyone who has ever held the task. */
export const hasHeld = (file: TaskFileData, actor: Actor): boolean =>
  file.assigneeId === actor.id || file.formerAssigneeIds.includes(actor.id);

export function checkAssignee(file: TaskFileData, actor: Actor): Refusal | null {
  if (!hasHeld(file, actor)) return refuse('not_assignee');
  if (file.cancelled) return refuse('cancelled');
  return file.assigneeId === actor.id ? null : refuse('reassigned');
}

/** Whether a person may work on the task now. The gateway is more lenient, since their work may reach it late. */
export const checkEditable = (file: TaskFileData, actor: Actor): Refusal | null =>
  checkAssignee(file, actor) ?? (isFrozen(file) ? refuse('report_frozen') : null);

export function checkMover(file: TaskFileData, action: StatusAction, actor: Actor): Refusal | null {
  if (action === 'start' || action === 'submit') return checkAssignee(file, actor);
  // A submitted task may be reassigned into its author's own team, and nobody approves their own work.
  const submitter = isFrozen(file)
    ? file.statusChanges.findLast((change) => change.to === 'awaiting_approval')?.by
    : null;
  if (!actor.supervises || actor.id === file.assigneeId || (action === 'approve' && actor.id === submitter)) {
    return refuse('not_approver');
  }
  return file.cancelled ? refuse('cancelled') : null;
}

/** The moves that are this person's to make, whether or not the task is ready for them. */
export const movesFor = (file: TaskFileData, actor: Actor): Move[] =>
  moves.filter((move) => move.from === file.status && !checkMover(file, move.action, actor));
