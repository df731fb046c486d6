import {
  byUrgency,
  isStillOpen,
  signatureBox,
  signaturePath,
  type EmergencyTimes,
  type Report,
  type ReportElevator,
  type ReportMedia,
  type ReportStop,
} from '@emt/domain';
import { durationText, momentsOf } from '@emt/i18n';
import type { ReportJob } from '../job';
import { checklistData } from './checklist';
import { findingData } from './findings';
import type { LayoutData, Photos } from './typesetter';
import type { Wording } from './wording';

const labelOf = ({ elevators }: Report, elevatorId: string | null): string =>
  elevators.find(({ id }) => id === elevatorId)?.label ?? '';

/** What a client who reads nothing else must know, gravest first. */
function verdicts({ elevators, visits }: Report, { t, format }: Wording): LayoutData[] {
  const findings = elevators.flatMap((elevator) => elevator.findings);
  const open = findings.filter((finding) => !finding.fixedAt).length;
  const counted = (count: number): string[] => (count > 0 ? [format.number(count)] : []);
  const named = (test: (elevator: ReportElevator) => boolean): string[] =>
    elevators.filter(test).map(({ label }) => label);
  const unsafe = named((unit) =>
    unit.findings.some(({ severity, fixedAt }) => severity === 'unsafe' && !fixedAt),
  );
  const lines = [
    { tone: 'danger', label: t('severity.unsafe'), values: unsafe },
    { tone: 'danger', label: t('pdf.outOfService'), values: named((unit) => unit.outOfService) },
    { tone: 'caution', label: t('pdf.openFindings'), values: counted(open) },
    { tone: 'good', label: t('pdf.fixedFindings'), values: counted(findings.length - open) },
  ].filter(({ values }) => values.length > 0);
  if (lines.length > 0 || visits.length === 0) return lines;
  return [{ tone: 'good', label: t('pdfReport.noFindings'), values: [] }];
}

function emergency(times: EmergencyTimes, wording: Wording): LayoutData {
  const { t, format } = wording;
  return {
    title: t('pdfReport.emergency'),
    moments: momentsOf(times, wording).map(({ label, at, after }) => ({
      label,
      time: format.time(at),
      detail: after ?? format.date(at),
    })),
  };
}

/** The sections that are plain tables. A cell that is a pair has a second, quieter line. */
function listings(report: Report, wording: Wording): LayoutData {
  const { t, format } = wording;
  const stop = ({ at, position }: ReportStop) => [
    format.dateTime(at),
    position && format.coordinates(position),
  ];
  return {
    attendance: {
      title: t('pdfReport.attendance'),
      heads: [t('role.technician'), t('pdfReport.arrival'), t('pdfReport.departure'), t('pdfReport.onSite')],
      rows: report.visits.map(({ technicianName, arrival, departure }) => [
        technicianName,
        stop(arrival),
        departure && stop(departure),
        departure && durationText(arrival.at, departure.at, wording),
      ]),
    },
    elevators: {
      title: t('pdfReport.elevators'),
      heads: [t('pdf.elevator'), t('pdf.model'), t('pdfReport.scanned'), t('pdf.code')],
      rows: report.elevators.map(({ label, model, scan }) => [
        label,
        model,
        scan && format.dateTime(scan.at),
        scan && format.code(scan.code),
      ]),
    },
    parts: {
      title: t('pdf.parts'),
      heads: [t('pdfReport.part'), t('pdfReport.partNumber'), t('pdf.elevator'), t('pdfReport.quantity')],
      rows: report.parts.map(({ name, number, elevatorId, quantity }) => [
        name,
        number,
        labelOf(report, elevatorId),
        format.number(quantity),
      ]),
    },
    videos: {
      title: t('pdfReport.videos'),
      heads: [t('mediaKind.video'), t('pdfReport.recorded'), t('pdf.elevator'), t('pdfReport.length')],
      rows: report.media
        .filter(({ kind }) => kind === 'video')
        .map(({ phase, sha256, capturedAt, elevatorId, durationS }) => [
          [t(`phase.${phase}`), sha256 ? null : t('pdfReport.notReceived')],
          format.dateTime(capturedAt),
          labelOf(report, elevatorId),
          durationS === null ? null : format.clock(durationS),
        ]),
    },
  };
}

/** The sections of findings and photos. */
function evidence(report: Report, wording: Wording, photos: Photos): LayoutData {
  const { t, format } = wording;
  const photo = ({ id, phase, sha256, capturedAt, elevatorId }: ReportMedia) => ({
    id: photos.has(id) ? id : null,
    absence: t(sha256 ? 'pdfReport.lost' : 'pdfReport.notReceived'),
    phase,
    phaseWord: t(`phase.${phase}`),
    elevator: labelOf(report, elevatorId),
    time: format.dateTime(capturedAt),
  });
  const work = report.media.filter(({ kind, phase }) => kind === 'photo' && phase !== 'finding');
  const findings = report.elevators
    .flatMap(({ label, findings }) => findings.map((finding) => ({ ...finding, label })))
    .sort(byUrgency);
  return {
    stillOpen: {
      title: t('findings.stillOpen'),
      items: findings.filter(isStillOpen).map((finding) => ({
        ...findingData({ ...finding, note: '', partNeeded: '' }, wording),
        elevator: finding.label,
      })),
    },
    findings: {
      title: t('pdfReport.findings'),
      items: findings
        .filter((finding) => !isStillOpen(finding))
        .map((finding) => ({
          ...findingData(finding, wording),
          elevator: finding.label,
          photos: report.media.filter(({ findingId }) => findingId === finding.id).map(photo),
        })),
    },
    photos: {
      title: t('pdfReport.photos'),
      byElevator: [...new Set(work.map((item) => item.elevatorId))].map((elevatorId) =>
        work.filter((item) => item.elevatorId === elevatorId).map(photo),
      ),
    },
  };
}

function signOff(
  { report: { signature, approval }, fingerprint }: ReportJob,
  { t, format }: Wording,
): LayoutData {
  return {
    draft: { mark: t('pdfReport.draft'), label: t('pdfReport.approval'), note: t('pdfReport.notApproved') },
    seal: fingerprint && { fingerprint, label: t('pdfReport.fingerprint'), note: t('pdfReport.sealed') },
    approval: approval && {
      label: t('pdfReport.approvedBy'),
      name: approval.supervisorName,
      time: format.dateTime(approval.at),
    },
    signature: signature && {
      label: t('pdfReport.signedBy'),
      name: signature.name,
      time: format.dateTime(signature.at),
      path: signaturePath(signature.strokes),
      viewBox: `0 0 ${signatureBox.width} ${signatureBox.height}`,
    },
  };
}

export function reportData(job: ReportJob, wording: Wording, photos: Photos): LayoutData {
  const { report } = job;
  const { t, format } = wording;
  return {
    ...wording.frame,
    title: t('pdfReport.title'),
    reference: { label: t('pdf.task'), value: report.taskId },
    subject: { name: report.client.name, detail: report.client.address },
    facts: [
      [t('pdf.date'), format.date(report.visits.at(-1)?.arrival.at ?? report.scheduledAt)],
      [t('pdfReport.visitType'), t(`visitType.${report.visitType}`)],
      [t('role.technician'), report.technicianName],
      [t('pdf.contract'), report.client.contractNo],
    ],
    verdicts: verdicts(report, wording),
    emergency: report.emergency && emergency(report.emergency, wording),
    work: { title: t('pdf.work'), notes: report.workNotes },
    checklist: checklistData(report, wording),
    ...listings(report, wording),
    ...evidence(report, wording, photos),
    ...signOff(job, wording),
  };
}
