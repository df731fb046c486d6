import { labelIn, optionLabelIn, type AnswerValue, type ChecklistItem, type Language } from '@emt/domain';
import type { Wording } from '../../hooks';

/** An answer as it is read: a word, a number with its unit, or the text as it was typed. */
export function answerText(
  item: Pick<ChecklistItem, 'optionLabels'> & { unit?: string | null },
  value: AnswerValue,
  { t, format, language }: Wording,
): string {
  if (typeof value === 'boolean') return t(value ? 'answer.true' : 'answer.false');
  if (typeof value === 'string') return optionLabelIn(item, value, language);
  return item.unit ? `${format.number(value)}\u00A0${format.code(item.unit)}` : format.number(value);
}

/** The heading above an item, if a new section begins with it. */
export function headingOf(
  item: ChecklistItem,
  previous: ChecklistItem | undefined,
  language: Language,
): string | null {
  const heading = labelIn(item.section ?? {}, language);
  return heading !== '' && heading !== labelIn(previous?.section ?? {}, language) ? heading : null;
}

/** A pair of bounds in words, or null if there is neither. */
export function rangeText(
  item: ChecklistItem,
  [min, max]: readonly (number | undefined)[],
  wording: Wording,
): string | null {
  const { t, format } = wording;
  if (max === undefined)
    return min === undefined ? null : t('checklist.atLeast', { min: answerText(item, min, wording) });
  const top = answerText(item, max, wording);
  return min === undefined
    ? t('checklist.atMost', { max: top })
    : t('checklist.between', { min: format.number(min), max: top });
}
