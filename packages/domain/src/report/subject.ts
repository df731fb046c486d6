import { nameOf, taskElevators, type ReportSubject, type TaskFileData } from '../model/task-file';
import { reportedAtOf } from '../rules/emergency';

/** Who and what a report is about: as submitted if it is frozen, otherwise as the ERP has it now. */
export function subjectOf(file: TaskFileData): ReportSubject {
  const { name, address, contractNo } = file.client;
  return (
    file.frozen ?? {
      client: { name, address, contractNo },
      elevators: taskElevators(file).map(({ id, label, model }) => ({ id, label, model })),
      visitType: file.visitType,
      scheduledAt: file.scheduledAt,
      reportedAt: reportedAtOf(file),
      templateVersion: file.templateVersion,
      technicianName: nameOf(file, file.assigneeId),
    }
  );
}
