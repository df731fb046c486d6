import type * as z from 'zod';
import type { ChecklistTemplate, Elevator } from './records';
import type { taskFileSchema } from './task-file-schema';

// The schema has a file of its own, so that a phone can list its tasks before it has built any schema.

/** A task file as it travels: templates are shared between tasks, so they go separately. */
export type TaskFileData = z.infer<typeof taskFileSchema>;

/** The unit of sync, with the versions of its checklist template at hand. */
export interface TaskFile extends TaskFileData {
  templates: readonly ChecklistTemplate[];
}

export const templateOf = (file: TaskFile, version = file.templateVersion): ChecklistTemplate | undefined =>
  file.templates.find((template) => template.id === file.checklistTemplateId && template.version === version);

/** The task's own elevators, in the ERP's order. */
export function taskElevators(file: TaskFileData): Elevator[] {
  const byId = new Map(file.elevators.map((elevator) => [elevator.id, elevator]));
  return file.elevatorIds.flatMap((id) => byId.get(id) ?? []);
}

export const nameOf = (file: TaskFileData, employeeId: string): string =>
  file.people.find((person) => person.id === employeeId)?.name ?? '';

export const isFrozen = (file: Pick<TaskFileData, 'status'>): boolean =>
  file.status === 'awaiting_approval' || file.status === 'completed';

/** The records that count towards the report. */
export const onTime = <Row extends { late: boolean }>(rows: readonly Row[]): Row[] =>
  rows.filter((row) => !row.late);
