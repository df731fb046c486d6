import type { Finding } from '../model/evidence';
import { nameOf, onTime, templateOf, type TaskFile } from '../model/task-file';
import { answersOf, isHealthy } from '../rules/checklist';
import { codeOf, verifyingScan } from '../rules/scan';
import type { Report, ReportElevator, ReportFinding, ReportStop } from './report';
import { subjectOf } from './subject';

const stop = (at: string, lat: number | null, lng: number | null): ReportStop => ({
  at,
  position: lat === null || lng === null ? null : { lat, lng },
});

function findingsOn(file: TaskFile, elevatorId: string, stillOpen: readonly Finding[]): ReportFinding[] {
  const repairs = onTime(file.repairs);
  const isEarlier = (finding: Finding): boolean => finding.taskId !== file.id;
  return [
    ...onTime(file.findings),
    ...repairs.map((repair) => repair.finding).filter(isEarlier),
    ...stillOpen,
  ]
    .filter((finding) => finding.elevatorId === elevatorId)
    .map((finding) => {
      const { id, severity, component, answer, note, partNeeded, at } = finding;
      const fixedAt = repairs.find((repair) => repair.finding.id === id)?.at ?? null;
      return { id, severity, component, answer, note, partNeeded, at, earlier: isEarlier(finding), fixedAt };
    });
}

function elevatorsOf(file: TaskFile): ReportElevator[] {
  const { elevators, stillOpen, templateVersion } = subjectOf(file);
  const items = templateOf(file, templateVersion)?.items ?? [];
  const answerTo = answersOf(file);
  return elevators.map(({ id, label, model, outOfService }) => {
    const scan = verifyingScan(file, id);
    return {
      id,
      label,
      model,
      scan: scan ? { at: scan.scannedAt, code: codeOf(scan.rawCode) } : null,
      checklist: items.map((item) => {
        const value = answerTo(id, item) ?? null;
        return { item, value, healthy: value === null || isHealthy(item, value) };
      }),
      findings: findingsOn(file, id, stillOpen),
      outOfService,
    };
  });
}

/** The one model behind the offline preview, the approval screen and the PDF. */
export function buildReport(file: TaskFile, company: Report['company']): Report {
  const { client, visitType, scheduledAt, emergency, templateVersion, technicianName } = subjectOf(file);
  const signature = onTime(file.signatures).at(-1);
  const approval = file.statusChanges.find((change) => change.to === 'completed');
  return {
    format: 1,
    taskId: file.id,
    company: { name: company.name, timeZone: company.timeZone },
    client,
    visitType,
    scheduledAt,
    templateVersion,
    technicianName,
    visits: onTime(file.visits).map((visit) => ({
      technicianName: nameOf(file, visit.by),
      arrival: stop(visit.arriveAt, visit.arriveLat, visit.arriveLng),
      departure:
        visit.departAt === null || visit.departLate
          ? null
          : stop(visit.departAt, visit.departLat, visit.departLng),
    })),
    emergency,
    workNotes: onTime(file.workNotes)
      .filter((note) => note.text.trim() !== '')
      .map((note) => ({ technicianName: nameOf(file, note.by), text: note.text })),
    elevators: elevatorsOf(file),
    media: onTime(file.media).map(
      ({ id, phase, kind, durationS, capturedAt, elevatorId, findingId, sha256, fileLate }) => ({
        id,
        phase,
        kind,
        durationS,
        capturedAt,
        elevatorId,
        findingId,
        sha256: fileLate ? null : sha256,
      }),
    ),
    parts: onTime(file.parts).map(({ name, number, quantity, elevatorId }) => ({
      name,
      number,
      quantity,
      elevatorId,
    })),
    signature: signature ? { name: signature.name, strokes: signature.strokes, at: signature.at } : null,
    approval: approval ? { supervisorName: nameOf(file, approval.by), at: approval.at } : null,
  };
}
