import { byUrgency, isHealthy, type ChecklistItem, type PastVisit } from '@emt/domain';
import { answerText, rangeText } from '@emt/i18n';
import type { LogbookJob } from '../job';
import { findingData } from './findings';
import type { LayoutData } from './typesetter';
import type { Wording } from './wording';

interface Series {
  item: ChecklistItem;
  values: Map<PastVisit, number>;
}

/** A reading taken in another unit is another series. Each is judged by the newest checklist that has it. */
function seriesOf({ visits, items }: LogbookJob): Series[] {
  const keyOf = (itemKey: string, unit?: string | null): string => JSON.stringify([itemKey, unit ?? null]);
  const series = new Map<string, Series>();
  for (const item of items) {
    const key = keyOf(item.key, item.unit);
    if (item.kind === 'decimal' && !series.has(key)) series.set(key, { item, values: new Map() });
  }
  for (const visit of visits) {
    for (const { itemKey, unit, value } of visit.readings)
      series.get(keyOf(itemKey, unit))?.values.set(visit, value);
  }
  return [...series.values()].filter(({ values }) => values.size > 0);
}

function readings(job: LogbookJob, wording: Wording): LayoutData {
  const { t, format, label } = wording;
  return {
    title: t('pdfLogbook.readings'),
    trends: t('pdfLogbook.trends'),
    legend: t('pdfLogbook.limit'),
    dateHead: t('pdf.date'),
    dates: job.visits.map(({ at }) => format.date(at)),
    series: seriesOf(job).map(({ item, values }) => ({
      label: label(item.label),
      range: rangeText(item, [item.okMin, item.okMax], wording),
      limits: [item.okMin, item.okMax].filter((limit) => limit !== undefined),
      cells: job.visits.map((visit) => {
        const value = values.get(visit);
        if (value === undefined) return null;
        return {
          value,
          atMs: Date.parse(visit.at),
          text: answerText(item, value, wording),
          healthy: isHealthy(item, value),
        };
      }),
    })),
  };
}

export function logbookData(job: LogbookJob, wording: Wording): LayoutData {
  const { elevator, client, visits, findings } = job;
  const { t, format } = wording;
  const [last] = visits;
  const open = findings.filter(({ fixedAt }) => !fixedAt).sort(byUrgency);
  const fixed = findings.filter(({ fixedAt }) => fixedAt);
  return {
    ...wording.frame,
    title: t('pdfLogbook.title'),
    reference: { label: t('pdf.elevator'), value: elevator.label },
    subject: { name: client.name, detail: client.address },
    printed: t('pdfLogbook.printedAt', { time: format.dateTime(job.printedAt) }),
    facts: [
      [t('pdf.model'), elevator.model],
      [t('pdf.code'), format.code(elevator.qrCode)],
      [t('pdfLogbook.lastVisit'), last ? format.date(last.at) : null],
      [t('pdf.contract'), client.contractNo],
    ],
    verdicts: [
      ...(job.stoppedAt
        ? [{ tone: 'danger', label: t('pdf.outOfService'), values: [format.date(job.stoppedAt)] }]
        : []),
      ...(open.length === 0 ? [{ tone: 'good', label: t('pdfLogbook.noneOpen'), values: [] }] : []),
    ],
    open: { title: t('pdf.openFindings'), items: open.map((finding) => findingData(finding, wording)) },
    fixed: { title: t('pdf.fixedFindings'), items: fixed.map((finding) => findingData(finding, wording)) },
    readings: readings(job, wording),
    visits: {
      title: t('pdfLogbook.visits'),
      empty: t('pdfLogbook.noVisits'),
      heads: [t('pdf.date'), t('role.technician'), t('pdf.work')],
      partsUsed: t('pdf.parts'),
      outOfService: t('pdf.outOfService'),
      rows: visits.map((visit) => ({
        date: format.date(visit.at),
        type: t(`visitType.${visit.visitType}`),
        isEmergency: visit.visitType === 'emergency',
        technician: visit.technicianName,
        taskId: visit.taskId,
        note: visit.workNote,
        parts: visit.parts.map((part) => ({ ...part, quantity: format.number(part.quantity) })),
        outOfService: visit.outOfService,
      })),
    },
  };
}
