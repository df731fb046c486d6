import type { AnswerValue, Finding, MediaItem, Part, Signature } from '../model/evidence';
import type { ChecklistItem } from '../model/records';
import type { ReportSubject } from '../model/task-file-schema';
import { severities } from '../model/vocabulary';
import type { Point } from '../rules/geofence';

// What the client reads, in no language yet. It has no place for flags, distances, return reasons, or task and
// status notes, so no view of it can leak them. Approval stores it as JSON: a change of shape needs a new `format`.

export interface ReportStop {
  at: string;
  position: Point | null;
}

export interface ReportLine {
  item: ChecklistItem;
  value: AnswerValue | null;
  healthy: boolean;
}

export interface ReportFinding extends Pick<
  Finding,
  'id' | 'severity' | 'component' | 'answer' | 'note' | 'partNeeded' | 'at'
> {
  /** Found in an earlier task, and mentioned because it is still open or this one fixed it. */
  earlier: boolean;
  fixedAt: string | null;
}

/** An earlier report told of it in full, so this one only names it. */
export const isStillOpen = ({ earlier, fixedAt }: ReportFinding): boolean => earlier && fixedAt === null;

type Graded = Pick<ReportFinding, 'fixedAt' | 'severity'>;

/** 0 once it is fixed, and otherwise higher the graver it is. */
export const urgencyOf = ({ fixedAt, severity }: Graded): number =>
  fixedAt ? 0 : severities.indexOf(severity) + 1;

/** Orders the gravest first and the fixed last. */
export const byUrgency = (a: Graded, b: Graded): number => urgencyOf(b) - urgencyOf(a);

export interface ReportElevator {
  id: string;
  label: string;
  model: string;
  scan: { at: string; code: string } | null;
  checklist: ReportLine[];
  findings: ReportFinding[];
  outOfService: boolean;
}

/** `sha256` is null for a file that had not arrived. */
export type ReportMedia = Pick<
  MediaItem,
  'id' | 'phase' | 'kind' | 'durationS' | 'capturedAt' | 'elevatorId' | 'findingId' | 'sha256'
>;

export interface Report extends Omit<ReportSubject, 'elevators' | 'stillOpen'> {
  format: 1;
  taskId: string;
  company: { name: string; timeZone: string };
  visits: { technicianName: string; arrival: ReportStop; departure: ReportStop | null }[];
  workNotes: { technicianName: string; text: string }[];
  elevators: ReportElevator[];
  media: ReportMedia[];
  parts: Pick<Part, 'name' | 'number' | 'quantity' | 'elevatorId'>[];
  signature: Pick<Signature, 'name' | 'strokes' | 'at'> | null;
  /** Null in a draft. */
  approval: { supervisorName: string; at: string } | null;
}
