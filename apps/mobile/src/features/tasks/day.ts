import { agendaOf, isFrozen, type TaskFile } from '@emt/domain';
import type { Today } from '../../hooks';

export const submittedAtOf = (file: TaskFile): string =>
  file.statusChanges.findLast((change) => change.to === 'awaiting_approval')?.at ?? file.scheduledAt;

/** The day's work: what is due or overdue, in the agenda's order, and then what was handed in today. */
export function workOfDay(files: readonly TaskFile[], { calendar, startMs }: Today): TaskFile[] {
  const due = agendaOf(files, calendar, startMs).flatMap(({ group, tasks }) =>
    group === 'upcoming' || group === 'submitted' ? [] : tasks,
  );
  return [...due, ...files.filter((file) => isFrozen(file) && Date.parse(submittedAtOf(file)) >= startMs)];
}
