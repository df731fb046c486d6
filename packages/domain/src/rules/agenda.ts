import type { Task } from '../model/records';
import type { Calendar } from './calendar';

const agendaGroups = ['emergency', 'overdue', 'today', 'upcoming', 'submitted'] as const;
export type AgendaGroup = (typeof agendaGroups)[number];

type Scheduled = Pick<Task, 'visitType' | 'status' | 'scheduledAt'>;

/** The active tasks in the order of a working day. Work that waits for a supervisor comes last: it is not overdue. */
export function agendaOf<T extends Scheduled>(
  tasks: readonly T[],
  calendar: Calendar,
  nowMs: number,
): { group: AgendaGroup; tasks: T[] }[] {
  const todayMs = calendar.startOfDayMs(nowMs);
  const tomorrowMs = calendar.startOfDayMs(nowMs, 1);
  const groupOf = (task: T, atMs: number): AgendaGroup => {
    if (task.status === 'awaiting_approval') return 'submitted';
    if (task.visitType === 'emergency') return 'emergency';
    if (atMs < todayMs) return 'overdue';
    return atMs < tomorrowMs ? 'today' : 'upcoming';
  };
  const placed = tasks
    .filter((task) => task.status !== 'completed')
    .map((task) => ({ task, atMs: Date.parse(task.scheduledAt) }))
    .sort((a, b) => a.atMs - b.atMs);
  return agendaGroups
    .map((group) => ({
      group,
      tasks: placed.filter(({ task, atMs }) => groupOf(task, atMs) === group).map(({ task }) => task),
    }))
    .filter((section) => section.tasks.length > 0);
}
