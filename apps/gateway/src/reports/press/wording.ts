import { labelIn, type Label, type Language, type Report } from '@emt/domain';
import { createFormat, createTranslator, directionOf, type Voice } from '@emt/i18n';
import type { LayoutData } from './typesetter';

/** How one document says things, in its language and its company's time zone. */
export interface Wording extends Voice {
  label: (label: Label) => string;
  /** What every layout needs. */
  frame: LayoutData;
}

export function createWording(language: Language, company: Report['company']): Wording {
  const t = createTranslator(language);
  const format = createFormat(language, company.timeZone);
  return {
    language,
    t,
    format,
    label: (label) => labelIn(label, language),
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
