import {
  labelIn,
  optionLabelIn,
  type AnswerValue,
  type ChecklistItem,
  type Label,
  type Language,
  type Report,
} from '@emt/domain';
import {
  createFormat,
  createTranslator,
  directionOf,
  localeOf,
  type Format,
  type Translate,
} from '@emt/i18n';
import type { LayoutData } from './typesetter';

type Answered = Pick<ChecklistItem, 'optionLabels'> & { unit?: string | null };

/** How one document says things, in its language and its company's time zone. */
export interface Wording {
  t: Translate;
  format: Format;
  label: (label: Label) => string;
  answer: (item: Answered, value: AnswerValue) => string;
  healthyRange: (item: Pick<ChecklistItem, 'okMin' | 'okMax' | 'unit'>) => string | null;
  /** Null if the two instants, which may come from different clocks, are out of order. */
  duration: (from: string, to: string) => string | null;
  /** What every layout needs. */
  frame: LayoutData;
}

export function createWording(language: Language, company: Report['company']): Wording {
  const t = createTranslator(language);
  const format = createFormat(language, company.timeZone);
  const inUnits = (unit: string): Intl.NumberFormat =>
    new Intl.NumberFormat(localeOf(language), { style: 'unit', unit, unitDisplay: 'long' });
  const [hours, minutes] = [inUnits('hour'), inUnits('minute')];
  // Isolated, so that a unit such as °C keeps its order in Arabic.
  const measure = (value: number, unit?: string | null): string =>
    unit ? `${format.number(value)} \u2068${unit}\u2069` : format.number(value);

  return {
    t,
    format,
    label: (label) => labelIn(label, language),

    answer(item, value) {
      if (typeof value === 'number') return measure(value, item.unit);
      if (typeof value === 'string') return optionLabelIn(item, value, language);
      return t(value ? 'answer.true' : 'answer.false');
    },

    healthyRange({ okMin, okMax, unit }) {
      if (okMax === undefined)
        return okMin === undefined ? null : t('pdf.atLeast', { min: measure(okMin, unit) });
      const max = measure(okMax, unit);
      return okMin === undefined ? t('pdf.atMost', { max }) : t('pdf.between', { min: measure(okMin), max });
    },

    duration(from, to) {
      // Counted between the minutes that are printed, so that a reader's own subtraction agrees.
      const total = Math.floor(Date.parse(to) / 60_000) - Math.floor(Date.parse(from) / 60_000);
      if (total < 60) return total < 0 ? null : minutes.format(total);
      const whole = hours.format(Math.floor(total / 60));
      return total % 60 === 0 ? whole : `${whole} ${minutes.format(total % 60)}`;
    },

    frame: {
      language,
      direction: directionOf(language),
      company: company.name,
      digits: Array.from({ length: 10 }, (_, digit) => format.number(digit)),
      page: t('pdf.page', { page: '{page}', pages: '{pages}' }),
      timeZone: t('pdf.timeZone', { zone: format.code(company.timeZone) }),
    },
  };
}
