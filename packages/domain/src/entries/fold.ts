import { limits } from '../model/limits';
import { isFrozen, type TaskFile } from '../model/task-file';
import { checkEditable, hasHeld, type Actor } from '../rules/permissions';
import type { Delete, Entity, Entry } from '../wire/entry';
import { refuse, type Refusal } from '../wire/errors';
import { answerRule, clearAnswer } from './answer';
import { Draft, type Change } from './draft';
import { findingRule, removeFinding, repairRule } from './finding';
import { holdRule } from './hold';
import { mediaRule } from './media';
import {
  milestoneRule,
  partRule,
  scanRule,
  serviceStateRule,
  signatureRule,
  workNoteRule,
} from './plain-records';
import type { Observed, Rule } from './rule';
import { statusChangeRule } from './status-change';
import { visitRule } from './visit';

const rules: { [E in Entity]: Rule<E> } = {
  visit: visitRule,
  scan: scanRule,
  answer: answerRule,
  media: mediaRule,
  workNote: workNoteRule,
  statusChange: statusChangeRule,
  finding: findingRule,
  repair: repairRule,
  serviceState: serviceStateRule,
  hold: holdRule,
  milestone: milestoneRule,
  part: partRule,
  signature: signatureRule,
};

const ruleFor = <E extends Entity>(entity: E): Rule<E> => rules[entity];

/** Answers are bounded by the checklist itself, and a check-out adds no record. */
function isFull(file: TaskFile, entry: Entry): boolean {
  const rows = file[ruleFor(entry.entity).collection];
  return (
    entry.entity !== 'answer' &&
    rows.length >= limits.recordsPerTask &&
    !rows.some((row) => 'id' in row && row.id === entry.entityId)
  );
}

/** Says whether an entry is allowed. Phone and gateway both ask, so they cannot disagree. */
export function check(file: TaskFile, entry: Entry, actor: Actor): Refusal | null {
  if (!hasHeld(file, actor)) {
    if (!actor.supervises) return refuse('not_found');
    if (entry.entity !== 'statusChange') return refuse('not_assignee');
  }
  if (entry.op === 'delete') return checkDelete(file, entry, actor);
  if (isFull(file, entry)) return refuse('too_many_records');
  return ruleFor(entry.entity).check?.(file, entry, actor) ?? null;
}

function applyDelete(draft: Draft, entry: Delete): void {
  if (entry.entity === 'answer') clearAnswer(draft, entry.payload);
  else if (entry.entity !== 'finding')
    draft.remove(ruleFor(entry.entity).collection, (row) => 'id' in row && row.id === entry.entityId);
  // A finding that an answer caused goes only when the answer is corrected.
  else if (draft.file.findings.some(({ id, answer }) => id === entry.entityId && !answer))
    removeFinding(draft, entry.entityId);
}

/** Whoever's evidence is still taken may also take it back, but nobody else's, and nothing from a frozen report. */
function checkDelete(file: TaskFile, entry: Delete, actor: Actor): Refusal | null {
  const barred = checkEditable(file, actor);
  if (!barred) return null;
  const trial = new Draft(file);
  applyDelete(trial, entry);
  const mayGo = ({ row }: Change): boolean =>
    row.by === actor.id && (!isFrozen(file) || ('late' in row && row.late));
  return trial.changes.every(mayGo) ? null : barred;
}

/** Cannot fail, is idempotent, and names the rows that it changed. An unchanged file is returned as it came. */
export function apply(
  file: TaskFile,
  entry: Entry,
  actor: Actor,
  observed: Observed = {},
): { file: TaskFile; changes: Change[] } {
  const draft = new Draft(file);
  if (entry.op === 'upsert') ruleFor(entry.entity).apply(draft, entry, actor, observed);
  else if (!checkDelete(file, entry, actor)) applyDelete(draft, entry);
  return { file: draft.changes.length > 0 ? draft.file : file, changes: draft.changes };
}
