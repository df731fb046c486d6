import type { Finding } from '../model/evidence';
import type { ChecklistItem } from '../model/records';
import type { TaskFileData } from '../model/task-file';
import type { PastVisit } from '../model/task-file-schema';
import { languages } from '../model/vocabulary';

/** Two checklists may use one key for different checks, so the label must agree as well. */
const isOfSameItem = ({ elevatorId, answer }: Finding, other: Finding): boolean =>
  answer !== null &&
  elevatorId === other.elevatorId &&
  answer.itemKey === other.answer?.itemKey &&
  languages.every((language) => answer.label[language] === other.answer?.label[language]);

/** From this task and earlier ones. This task's finding on a checklist item supersedes an earlier one's. */
export function openFindings(file: TaskFileData): Finding[] {
  const repaired = new Set(file.repairs.map((repair) => repair.finding.id));
  const earlier = file.history
    .flatMap((history) => history.openFindings)
    .filter((finding) => !file.findings.some((own) => isOfSameItem(own, finding)));
  return [...earlier, ...file.findings].filter((finding) => !repaired.has(finding.id));
}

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
