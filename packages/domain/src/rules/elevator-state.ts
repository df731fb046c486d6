import type { Finding } from '../model/evidence';
import type { ChecklistItem } from '../model/records';
import { onTime, type PastVisit, type TaskFileData } from '../model/task-file';

/** This task's findings and those that earlier tasks left open, repaired here or not. */
export const knownFindings = (file: TaskFileData): Finding[] => [
  ...file.history.flatMap((history) => history.openFindings),
  ...file.findings,
];

export function openFindings(file: TaskFileData): Finding[] {
  const repaired = new Set(file.repairs.map((repair) => repair.finding.id));
  return knownFindings(file).filter((finding) => !repaired.has(finding.id));
}

export const leftOutOfService = (file: TaskFileData, elevatorId: string): boolean =>
  onTime(file.serviceStates).findLast((state) => state.elevatorId === elevatorId)?.outOfService ?? false;

export const pastVisits = (file: TaskFileData, elevatorId: string): PastVisit[] =>
  file.history.find((history) => history.elevatorId === elevatorId)?.visits ?? [];

/** Oldest first. A reading taken in another unit is no part of the trend. */
export function earlierReadings(
  file: TaskFileData,
  elevatorId: string,
  item: ChecklistItem,
): { at: string; value: number }[] {
  return pastVisits(file, elevatorId)
    .flatMap(({ at, readings }) =>
      readings
        .filter((reading) => reading.itemKey === item.key && reading.unit === (item.unit ?? null))
        .map(({ value }) => ({ at, value })),
    )
    .reverse();
}
