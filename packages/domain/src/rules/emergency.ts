import { isFrozen, onTime, type TaskFileData } from '../model/task-file';
import type { EmergencyTimes } from '../model/task-file-schema';
import type { MilestoneKind } from '../model/vocabulary';

/** When the ERP names no time, the trouble counts as reported when it was pushed as an emergency. */
export const reportedAtOf = (file: TaskFileData): string =>
  file.frozen?.emergency?.reportedAt ?? file.reportedAt ?? file.callOut?.beganAt ?? file.createdAt;

/** The times outlast a reassignment: passengers whom the first technician released stay released. */
export function emergencyTimes(file: TaskFileData): EmergencyTimes {
  if (file.frozen?.emergency) return file.frozen.emergency;
  const counts = ({ id }: { id: string }): boolean => !file.callOut?.idsBeforeEmergency.includes(id);
  const first = (kind: MilestoneKind): string | null =>
    onTime(file.milestones).find((milestone) => milestone.kind === kind && counts(milestone))?.at ?? null;
  const arrivedAt = onTime(file.visits).find(counts)?.arriveAt ?? null;
  return {
    reportedAt: reportedAtOf(file),
    acknowledgedAt: first('acknowledged') ?? arrivedAt,
    arrivedAt,
    releasedAt: first('released'),
    restoredAt: first('restored'),
  };
}

/** Each call is acknowledged anew, by the one who was called. Checking in says as much as the tap does. */
export const awaitsAcknowledgement = (file: TaskFileData): boolean =>
  file.visitType === 'emergency' &&
  !file.cancelled &&
  !isFrozen(file) &&
  ![...file.visits, ...file.milestones].some(
    ({ id, by }) => by === file.assigneeId && !file.callOut?.idsBeforeCall.includes(id),
  );
