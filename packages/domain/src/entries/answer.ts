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

const findingsFrom = (file: TaskFile, slot: Slot): Finding[] =>
  file.findings.filter(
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

/** A finding that was fixed was no mistake, so it stays as the record of that work. */
function withdrawFindings(draft: Draft, slot: Slot): void {
  for (const { id } of findingsFrom(draft.file, slot)) {
    if (!draft.file.repairs.some((repair) => repair.finding.id === id)) removeFinding(draft, id);
  }
}

function removeAnswer(draft: Draft, slot: Slot): void {
  draft.remove('answers', fills(slot));
  withdrawFindings(draft, slot);
}

/** Clears an item's newest answer, which is the late one if there is one. */
export function clearAnswer(draft: Draft, item: Omit<Slot, 'late'>): void {
  removeAnswer(draft, { ...item, late: draft.file.answers.some(fills({ ...item, late: true })) });
}

/** Keeps one finding for an unhealthy answer. A new unhealthy value shows that a repair did not hold. */
function raiseFinding(draft: Draft, item: ChecklistItem, answer: Answer, newId: string): void {
  const known = findingsFrom(draft.file, answer).at(-1);
  draft.remove('repairs', (repair) => repair.finding.id === known?.id);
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
    const { taskId, elevatorId, itemKey, answeredAt } = payload;
    const { by, late } = authorship(draft.file, actor);
    // Spelled out, since V8 gives each object that extends a leading spread a shape of its own, which slows all readers.
    const answer = { taskId, elevatorId, itemKey, value: read.value, answeredAt, by, late };
    if (!mayFill(draft.file, answer, actor.id)) return;
    const isRepeat = draft.file.answers.find(fills(answer))?.value === answer.value;
    draft.put('answers', answer);
    if (isHealthy(item, answer.value)) withdrawFindings(draft, answer);
    else if (!isRepeat || findingsFrom(draft.file, answer).length === 0)
      raiseFinding(draft, item, answer, id);
  },
};
