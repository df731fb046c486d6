import type { Answer, AnswerValue } from '../model/evidence';
import type { Label } from '../model/fields';
import type { ChecklistItem } from '../model/records';
import type { TaskFileData } from '../model/task-file';
import { languages, type Language } from '../model/vocabulary';
import { refuse, type Outcome } from '../wire/errors';
import { parseDecimal } from './digits';

const within = (value: number, min = -Infinity, max = Infinity): boolean => value >= min && value <= max;

/** The value to store for what was given, which for a decimal item may be the text as typed. */
export function readAnswer(item: ChecklistItem, given: AnswerValue): Outcome<AnswerValue> {
  if (item.kind === 'decimal') {
    const value = typeof given === 'string' ? parseDecimal(given) : given;
    if (typeof value !== 'number') return refuse('not_a_number');
    return within(value, item.min, item.max) ? { ok: true, value } : refuse('out_of_range');
  }
  const fits =
    item.kind === 'bool'
      ? typeof given === 'boolean'
      : typeof given === 'string' && (item.kind === 'text' || item.options?.includes(given));
  return fits ? { ok: true, value: given } : refuse('wrong_kind');
}

export function isHealthy(item: ChecklistItem, value: AnswerValue): boolean {
  if (typeof value === 'number') return within(value, item.okMin, item.okMax);
  return typeof value === 'string' || value === (item.okValue ?? value);
}

export type AnswerLookup = (elevatorId: string, item: ChecklistItem) => AnswerValue | undefined;

/**
 * Looks up the answers that count. Zero and "no" do. Blank text does not, nor does an answer given under another
 * version of the template that no longer fits the item.
 */
export function answersOf(file: Pick<TaskFileData, 'answers'>): AnswerLookup {
  const byElevator = new Map<string, Map<string, Answer>>();
  for (const answer of file.answers) {
    if (answer.late) continue;
    const byKey = byElevator.get(answer.elevatorId) ?? new Map<string, Answer>();
    byElevator.set(answer.elevatorId, byKey.set(answer.itemKey, answer));
  }
  return (elevatorId, item) => {
    const given = byElevator.get(elevatorId)?.get(item.key)?.value;
    if (given === undefined || (typeof given === 'string' && given.trim() === '')) return undefined;
    const read = readAnswer(item, given);
    return read.ok ? read.value : undefined;
  };
}

/** The template version that a person works to: the one that their first visit names. */
export const pinnedVersion = (file: Pick<TaskFileData, 'visits'>, employeeId: string): number | undefined =>
  file.visits.find((visit) => visit.by === employeeId)?.templateVersion;

/** A label in the reader's language, else in English, else in any that the ERP gave. */
export const labelIn = (label: Label, language: Language): string =>
  [language, 'en' as const, ...languages].map((each) => label[each]).find(Boolean) ?? '';

export const optionLabelIn = (
  item: Pick<ChecklistItem, 'optionLabels'>,
  option: string,
  language: Language,
): string => labelIn(item.optionLabels?.[option] ?? {}, language) || option;
