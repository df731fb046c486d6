import type { Hold, Visit } from '../model/evidence';
import type { TaskFileData } from '../model/task-file';
import type { PayloadInput } from '../wire/entry';
import type { Fix } from './geofence';

export const latestVisit = (file: TaskFileData, employeeId = file.assigneeId): Visit | undefined =>
  file.visits.findLast((visit) => visit.by === employeeId);

/** Why the assignee cannot continue, until they check in again or submit. */
export const activeHold = (file: TaskFileData): Hold | undefined =>
  file.holds.findLast((hold) => hold.clearedAt === null && !hold.late && hold.by === file.assigneeId);

export function checkInPayload(file: TaskFileData, fix: Fix | null, atMs: number): PayloadInput<'visit'> {
  return {
    taskId: file.id,
    checklistTemplateId: file.checklistTemplateId,
    templateVersion: file.templateVersion,
    arriveAt: new Date(atMs).toISOString(),
    arriveLat: fix?.lat ?? null,
    arriveLng: fix?.lng ?? null,
    arriveAccuracyM: fix?.accuracyM ?? null,
    arriveMocked: fix?.mocked,
  };
}

/** A clock that was set back must not trap anyone on site, so departure is stamped at least 1 s after arrival. */
export function checkOutPayload(
  file: TaskFileData,
  visit: Visit,
  fix: Fix | null,
  atMs: number,
): PayloadInput<'visit'> {
  const { taskId, templateVersion, arriveAt, arriveLat, arriveLng, arriveAccuracyM } = visit;
  const arriveMs = Date.parse(arriveAt);
  return {
    taskId,
    checklistTemplateId: file.checklistTemplateId,
    templateVersion,
    arriveAt,
    arriveLat,
    arriveLng,
    arriveAccuracyM,
    arriveMocked: visit.arriveFlags.includes('mocked'),
    departAt: new Date(Math.max(atMs, arriveMs + 1000)).toISOString(),
    departLat: fix?.lat ?? null,
    departLng: fix?.lng ?? null,
    departAccuracyM: fix?.accuracyM ?? null,
    departMocked: fix?.mocked,
    clockWentBack: atMs < arriveMs,
  };
}
