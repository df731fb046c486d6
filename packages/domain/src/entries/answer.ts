import type { Answer, Finding } from '../model/evidence';
import type { ChecklistItem } from '../model/records';
import { templateOf, type TaskFile } from '../model/task-file';
import { isHealthy, pinnedVersion, readAnswer } from '../rules/checklist';
import { refuse } from '../wire/errors';
import type { Draft } from './draft';
import { removeFinding } from './finding';
import { authorship, checkElevator, type Rule } from './rule';

type Slot = Pick<Answer, 'elevatorId' | 'itemKey' | 'late'>;

const fills = (slot: Slot) => (answer: Answer) =>
  answer.itemKey === slot.itemKey && answer.elevatorId === slot.elevatorId && answer.late === slot.late;

const findingFrom = (file: TaskFile, slot: Slot): Finding | undefined =>
  file.findings.find(
    (finding) =>
      finding.answer?.itemKey === slot.itemKey &&
      finding.elevatorId === slot.elevatorId &&
      finding.late === slot.late,
  );

const itemFor = (file: TaskFile, authorId: string, itemKey: string): ChecklistItem | undefined =>
  templateOf(file, pinnedVersion(file, authorId))?.items.find((item) => item.key === itemKey);

/** The later to arrive wins, but a former assignee never overwrites another person's answer. */
const mayFill = (file: TaskFile, slot: Slot, authorId: string): boolean =>
  authorId === file.assigneeId || authorId === (file.answers.find(fills(slot))?.by ?? authorId);

export function removeAnswer(draft: Draft, slot: Slot): void {
  draft.remove('answers', fills(slot));
  const finding = findingFrom(draft.file, slot);
  if (finding) removeFinding(draft, finding.id);
}

/** Keeps one finding for an unhealthy answer, and none for a healthy one. */
function reviewFinding(draft: Draft, item: ChecklistItem, answer: Answer, newId: string): void {
  const known = findingFrom(draft.file, answer);
  if (isHealthy(item, answer.value)) {
    if (known) removeFinding(draft, known.id);
    return;
  }
  if (known?.answer?.value === answer.value) return;
  const { taskId, elevatorId, itemKey, value, by, late, answeredAt } = answer;
  draft.put('findings', {
    id: known?.id ?? newId,
    taskId,
    elevatorId,
    severity: 'repair',
    component: null,
    answer: { itemKey, label: item.label, unit: item.unit ?? null, value },
    note: '',
    partNeeded: '',
    at: answeredAt,
    by,
    late,
  });
}

/** After a return, the answers that came late take their places as if they had only now arrived. */
export function thawAnswers(draft: Draft): void {
  for (const waiting of draft.file.answers.filter((answer) => answer.late)) {
    const answer = { ...waiting, late: false };
    if (!mayFill(draft.file, answer, answer.by)) {
      removeAnswer(draft, waiting);
      continue;
    }
    // The late answer's own finding, if it has one, is thawed with the other findings.
    removeAnswer(draft, answer);
    draft.remove('answers', fills(waiting));
    draft.add('answers', answer);
  }
}

export const answerRule: Rule<'answer'> = {
  collection: 'answers',

  check(file, { payload }, actor) {
    const item = itemFor(file, actor.id, payload.itemKey);
    const read = item ? readAnswer(item, payload.value) : refuse('unknown_item');
    return checkElevator(file, payload.elevatorId) ?? (read.ok ? null : read);
  },

  apply(draft, { id, payload }, actor) {
    const item = itemFor(draft.file, actor.id, payload.itemKey);
    const read = item && readAnswer(item, payload.value);
    if (!item || !read?.ok) return;
    const answer = { ...payload, value: read.value, ...authorship(draft.file, actor) };
    if (!mayFill(draft.file, answer, actor.id)) return;
    draft.put('answers', answer);
    reviewFinding(draft, item, answer, id);
  },
};
