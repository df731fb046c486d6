import {
  activeHold,
  awaitsAcknowledgement,
  isFrozen,
  latestVisit,
  missingForSubmit,
  openFindings,
  subjectOf,
  templateOf,
  verifyingScan,
  type ChecklistItem,
  type ReportSubject,
  type TaskFile,
  type WorkPhase,
} from '@emt/domain';

export type Step =
  | { kind: 'acknowledge' | 'check_in' | 'start' | 'scan' | WorkPhase | 'check_out' | 'report' }
  | { kind: 'checklist'; elevatorId?: string; itemKey?: string };

type MentionedElevator = ReportSubject['elevators'][number];

export interface ElevatorProgress extends MentionedElevator {
  verified: boolean;
  /** The required items that have no answer, in the checklist's order. */
  missingKeys: string[];
  openFindings: number;
  unsafe: boolean;
}

interface Progress {
  items: ChecklistItem[];
  /** How many answers each elevator needs. */
  required: number;
  elevators: ElevatorProgress[];
  /** The task's elevators, and the others on which it found or mended something. */
  mentioned: ElevatorProgress[];
  /** What the visit as a whole still lacks. */
  missingSteps: (WorkPhase | 'check_in' | 'check_out')[];
}

function measure(file: TaskFile): Progress {
  const subject = subjectOf(file);
  const items = templateOf(file, subject.templateVersion)?.items ?? [];
  const byId = new Map(
    subject.elevators.map((elevator): [string, ElevatorProgress] => [
      elevator.id,
      {
        ...elevator,
        verified: elevator.inTask || verifyingScan(file, elevator.id) !== undefined,
        missingKeys: [],
        openFindings: 0,
        unsafe: false,
      },
    ]),
  );
  const missingSteps: Progress['missingSteps'] = [];
  for (const missing of isFrozen(file) ? [] : missingForSubmit(file)) {
    const elevator = 'elevatorId' in missing ? byId.get(missing.elevatorId) : undefined;
    if (missing.kind === 'media') missingSteps.push(missing.phase);
    else if (missing.kind === 'check_in' || missing.kind === 'check_out') missingSteps.push(missing.kind);
    else if (missing.kind === 'answer') elevator?.missingKeys.push(missing.itemKey);
    else if (elevator) elevator.verified = false;
  }
  for (const { elevatorId, severity } of openFindings(file)) {
    const elevator = byId.get(elevatorId);
    if (!elevator) continue;
    elevator.openFindings += 1;
    elevator.unsafe ||= severity === 'unsafe';
  }
  const mentioned = [...byId.values()];
  return {
    items,
    required: items.filter((item) => item.required).length,
    elevators: mentioned.filter((elevator) => elevator.inTask),
    mentioned,
    missingSteps,
  };
}

/** A file keeps its identity until it changes, so a tap works a thing out once however many parts of a screen ask. */
export function oncePerFile<Value>(compute: (file: TaskFile) => Value): (file: TaskFile) => Value {
  const known = new WeakMap<TaskFile, Value>();
  return (file) => {
    const value = known.get(file) ?? compute(file);
    known.set(file, value);
    return value;
  };
}

/** What the submission rule still asks for, arranged by elevator. */
export const progressOf = oncePerFile(measure);

export const elevatorProgress = (file: TaskFile, elevatorId: string | null): ElevatorProgress | undefined =>
  progressOf(file).elevators.find(({ id }) => id === elevatorId);

/** A task with one elevator never asks which. */
export function soleElevatorId(file: TaskFile): string | undefined {
  const { elevators } = progressOf(file);
  return elevators.length === 1 ? elevators[0]?.id : undefined;
}

/** The elevator that was last scanned or answered for. */
export function currentElevatorId(file: TaskFile): string | undefined {
  const touches = [
    ...file.answers.map(({ elevatorId, answeredAt }) => ({ elevatorId, at: answeredAt })),
    ...file.scans.flatMap(({ elevatorId, scannedAt }) => (elevatorId ? { elevatorId, at: scannedAt } : [])),
  ].filter(({ elevatorId }) => file.elevatorIds.includes(elevatorId));
  if (touches.length === 0) return soleElevatorId(file);
  return touches.reduce((latest, touch) => (touch.at >= latest.at ? touch : latest)).elevatorId;
}

export const isUnfinished = (elevator: ElevatorProgress): boolean => elevator.missingKeys.length > 0;

export const isOnSite = (file: TaskFile): boolean => latestVisit(file)?.departAt === null;

/** The next scan, picture or checklist. A scanned elevator is finished before the walk to another. */
export function nextWork(file: TaskFile, atElevatorId: string | null = null): Step | null {
  const { elevators, missingSteps } = progressOf(file);
  const begun = new Set(elevators.filter((each) => each.verified && isUnfinished(each)).map(({ id }) => id));
  const elevatorId = [...file.scans.map((scan) => scan.elevatorId), atElevatorId].findLast(
    (id) => id !== null && begun.has(id),
  );
  const unscanned = elevators.filter((each) => !each.verified).length;

  if (unscanned > 0 && unscanned === elevators.length) return { kind: 'scan' };
  if (missingSteps.includes('before')) return { kind: 'before' };
  if (elevatorId) return { kind: 'checklist', elevatorId };
  if (unscanned > 0) return { kind: 'scan' };
  return missingSteps.includes('after') ? { kind: 'after' } : null;
}

/** How the visit goes on, for the assignee of a task that is not yet submitted. */
export function nextStep(file: TaskFile): Step {
  if (awaitsAcknowledgement(file)) return { kind: 'acknowledge' };
  const work = nextWork(file);
  const onSite = isOnSite(file);
  // Answers are paperwork, which can be put right without another trip.
  const needsTrip = activeHold(file) !== undefined || (work !== null && work.kind !== 'checklist');
  if (!latestVisit(file) || (!onSite && needsTrip)) return { kind: 'check_in' };
  if (file.status === 'assigned') return { kind: 'start' };
  return work ?? { kind: onSite ? 'check_out' : 'report' };
}

/** What a task's own screen leads to. Someone who cannot continue checks out, and then has nothing more to do here. */
export function leadingStep(file: TaskFile): Step | null {
  if (!activeHold(file) || awaitsAcknowledgement(file)) return nextStep(file);
  return isOnSite(file) ? { kind: 'check_out' } : null;
}
