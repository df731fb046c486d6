import { answerText } from '@emt/i18n';
import type { LogbookJob } from '../job';
import type { LayoutData } from './typesetter';
import type { Wording } from './wording';

type Finding = LogbookJob['findings'][number];

export function findingData(finding: Finding, wording: Wording): LayoutData {
  const { t, format, label } = wording;
  return {
    title: finding.answer ? label(finding.answer.label) : t(`component.${finding.component ?? 'other'}`),
    value: finding.answer && answerText(finding.answer, finding.answer.value, wording),
    severity: finding.severity,
    severityWord: t(`severity.${finding.severity}`),
    note: finding.note,
    part: finding.partNeeded ? { label: t('pdf.partNeeded'), value: finding.partNeeded } : null,
    found: t('pdf.foundOn', { date: format.date(finding.at) }),
    fixed: finding.fixedAt && t('pdf.fixedOn', { date: format.date(finding.fixedAt) }),
  };
}
