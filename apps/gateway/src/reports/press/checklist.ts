import type { Report } from '@emt/domain';
import { answerText, rangeText } from '@emt/i18n';
import type { LayoutData } from './typesetter';
import type { Wording } from './wording';

/** A task's elevators share one template, so each item is one row, with a cell for each elevator. */
export function checklistData({ elevators, templateVersion }: Report, wording: Wording): LayoutData {
  const { t, label } = wording;
  return {
    title: t('pdfReport.checklist'),
    version: t('pdfReport.version', { version: templateVersion }),
    check: t('pdfReport.check'),
    result: t('pdfReport.result'),
    unhealthy: t('pdfReport.unhealthy'),
    unanswered: t('pdfReport.unanswered'),
    elevators: elevators.map((elevator) => elevator.label),
    rows: (elevators[0]?.checklist ?? []).map(({ item }, index) => ({
      section: label(item.section ?? {}),
      label: label(item.label),
      range: rangeText(item, [item.okMin, item.okMax], wording),
      cells: elevators
        .flatMap(({ checklist }) => checklist[index] ?? [])
        .map(({ value, healthy }) =>
          value === null
            ? null
            : { text: answerText(item, value, wording), healthy, isTyped: typeof value === 'string' },
        ),
    })),
  };
}
