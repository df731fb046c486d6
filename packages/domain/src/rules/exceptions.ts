import { limits } from '../model/limits';
import { onTime, type TaskFileData } from '../model/task-file';
import { collections } from '../model/task-file-schema';
import type { PositionFlag } from '../model/vocabulary';
import { subjectOf } from '../report/subject';
import { filesNotReceived } from './media';
import { actionOf } from './status-machine';

const flagged = (file: TaskFileData, flag: PositionFlag): boolean =>
  file.visits.some((visit) => visit.arriveFlags.includes(flag) || visit.departFlags.includes(flag));

export const timeOnSiteMs = (file: TaskFileData): number =>
  onTime(file.visits).reduce(
    (sum, { arriveAt, departAt }) => sum + Date.parse(departAt ?? arriveAt) - Date.parse(arriveAt),
    0,
  );

/** Gravest first. */
const tests = {
  unsafe: (file) =>
    [...file.findings, ...subjectOf(file).stillOpen].some(({ severity }) => severity === 'unsafe'),
  out_of_service: (file) => subjectOf(file).elevators.some((elevator) => elevator.outOfService),
  elevator_added: ({ frozen, elevatorIds }) =>
    frozen !== null &&
    !elevatorIds.every((id) => frozen.elevators.some((each) => each.id === id && each.inTask)),
  mocked: (file) => flagged(file, 'mocked'),
  reused_photo: (file) => file.media.some((item) => item.reused),
  finding: (file) => file.findings.some((finding) => finding.severity !== 'unsafe'),
  off_site: (file) => flagged(file, 'far'),
  no_fix: (file) => flagged(file, 'no_fix'),
  poor_accuracy: (file) => flagged(file, 'poor_accuracy'),
  wrong_clock: (file) => file.visits.some((visit) => visit.flaggedClock),
  short_visit: (file) => timeOnSiteMs(file) < limits.plausibleMsPerElevator * file.elevatorIds.length,
  files_missing: (file) => filesNotReceived(file).length > 0,
  late_evidence: (file) => collections.some((name) => file[name].some((row) => 'late' in row && row.late)),
  resubmitted: (file) => file.statusChanges.some((change) => actionOf(change) === 'return'),
} satisfies Record<string, (file: TaskFileData) => boolean>;

export type Exception = keyof typeof tests;
export const exceptions = Object.keys(tests) as Exception[];

/** Why a submitted task needs a supervisor's own eyes. A task with none is clean. */
export const exceptionsOf = (file: TaskFileData): Exception[] =>
  exceptions.filter((name) => tests[name](file));
