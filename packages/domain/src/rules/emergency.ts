import { isFrozen, onTime, type TaskFileData } from '../model/task-file';
import type { MilestoneKind } from '../model/vocabulary';
import { latestVisit } from './visits';

export interface EmergencyTimes {
  reportedAt: string;
  acknowledgedAt: string | null;
  arrivedAt: string | null;
  releasedAt: string | null;
  restoredAt: string | null;
}

/** When the ERP names no time, the trouble counts as reported when the task was pushed. */
export const reportedAtOf = (file: TaskFileData): string =>
  file.frozen?.reportedAt ?? file.reportedAt ?? file.createdAt;

export function emergencyTimes(file: TaskFileData): EmergencyTimes {
  const first = (kind: MilestoneKind): string | null =>
    onTime(file.milestones).find((milestone) => milestone.kind === kind)?.at ?? null;
  const arrivedAt = onTime(file.visits)[0]?.arriveAt ?? null;
  return {
    reportedAt: reportedAtOf(file),
    acknowledgedAt: first('acknowledged') ?? arrivedAt,
    arrivedAt,
    releasedAt: first('released'),
    restoredAt: first('restored'),
  };
}

/** Each new assignee acknowledges for themselves. Checking in says as much as the tap does. */
export const awaitsAcknowledgement = (file: TaskFileData): boolean =>
  file.visitType === 'emergency' &&
  !file.cancelled &&
  !isFrozen(file) &&
  !latestVisit(file) &&
  !file.milestones.some((milestone) => milestone.by === file.assigneeId);
