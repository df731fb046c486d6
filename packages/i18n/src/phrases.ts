import {
  optionLabelIn,
  type AnswerValue,
  type ChecklistItem,
  type EmergencyTimes,
  type Language,
} from '@emt/domain';
import type { Format } from './format';
import { directionOf } from './locale';
import type { Translate } from './translator';

// What a screen and a PDF must say alike.

export interface Voice {
  language: Language;
  t: Translate;
  format: Format;
}

type Answered = Pick<ChecklistItem, 'optionLabels'> & { unit?: string | null };

/** An answer as it is read: a word, a number with its unit, or the text as it was typed. */
export function answerText(item: Answered, value: AnswerValue, { t, format, language }: Voice): string {
  if (typeof value === 'boolean') return t(value ? 'answer.true' : 'answer.false');
  if (typeof value === 'string') return optionLabelIn(item, value, language);
  if (!item.unit) return format.number(value);
  // Isolated, so that a unit keeps its own order in Arabic, be it °C or م/ث.
  const unit = directionOf(language) === 'rtl' ? `\u2068${item.unit}\u2069` : item.unit;
  return `${format.number(value)}\u00A0${unit}`;
}

/** A pair of bounds in words, or null if there is neither. */
export function rangeText(
  item: Answered,
  [min, max]: readonly (number | undefined)[],
  voice: Voice,
): string | null {
  const { t, format } = voice;
  if (max === undefined)
    return min === undefined ? null : t('checklist.atLeast', { min: answerText(item, min, voice) });
  const top = answerText(item, max, voice);
  return min === undefined
    ? t('checklist.atMost', { max: top })
    : t('checklist.between', { min: format.number(min), max: top });
}

const minuteOf = (at: string): number => Math.floor(Date.parse(at) / 60_000);

/**
 * Counted between the minutes that are shown, so that a reader's own subtraction agrees. Null if the two instants,
 * which may come from different clocks, are out of order.
 */
export function durationText(from: string, to: string, { t }: Voice): string | null {
  const total = minuteOf(to) - minuteOf(from);
  if (total < 0) return null;
  const hours = t('duration.hours', { count: Math.floor(total / 60) });
  const minutes = t('duration.minutes', { count: total % 60 });
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : t('duration.both', { hours, minutes });
}

const moments = ['reportedAt', 'acknowledgedAt', 'arrivedAt', 'releasedAt', 'restoredAt'] as const;

/** What has happened in an emergency so far, each with how long after the report it came. */
export function momentsOf(
  times: EmergencyTimes,
  voice: Voice,
): { label: string; at: string; after: string | null }[] {
  const { t } = voice;
  function delayOf(at: string): string | null {
    if (minuteOf(at) === minuteOf(times.reportedAt)) return t('emergency.withinMinute');
    const duration = durationText(times.reportedAt, at, voice);
    return duration && t('emergency.after', { duration });
  }
  return moments.flatMap((moment) => {
    const at = times[moment];
    if (at === null) return [];
    return { label: t(`moment.${moment}`), at, after: moment === 'reportedAt' ? null : delayOf(at) };
  });
}
