import type { PastVisit } from '../model/task-file-schema';
import type { Report } from './report';

/** What a report tells the next mechanic about each elevator that was visited, and not merely mentioned. */
export function pastVisitsOf(report: Report): PastVisit[] {
  const visited = report.elevators.filter((elevator) => elevator.scan !== null);
  return visited.map((elevator) => ({
    taskId: report.taskId,
    elevatorId: elevator.id,
    at: report.visits.at(-1)?.arrival.at ?? report.scheduledAt,
    visitType: report.visitType,
    technicianName: report.technicianName,
    workNote: report.workNotes.map((note) => note.text).join('\n'),
    outOfService: elevator.outOfService,
    parts: report.parts
      .filter((part) => (part.elevatorId ?? elevator.id) === elevator.id)
      .map(({ name, number, quantity }) => ({ name, number, quantity })),
    readings: elevator.checklist.flatMap(({ item, value }) =>
      typeof value === 'number' ? { itemKey: item.key, unit: item.unit ?? null, value } : [],
    ),
  }));
}
