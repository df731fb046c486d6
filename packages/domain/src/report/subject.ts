import type { Elevator } from '../model/records';
import { nameOf, taskElevators, type TaskFileData } from '../model/task-file';
import type { ReportSubject } from '../model/task-file-schema';
import { openFindings } from '../rules/elevator-state';
import { emergencyTimes } from '../rules/emergency';

/** The task's elevators, and any other at the site that was found faulty or mended: danger is never left out. */
function reportedElevators(file: TaskFileData): Elevator[] {
  const noted = [...file.findings, ...file.serviceStates, ...file.repairs.map((repair) => repair.finding)];
  const elevatorIds = [...new Set([...file.elevatorIds, ...noted.map((record) => record.elevatorId)])];
  return taskElevators({ ...file, elevatorIds });
}

/** Who and what a report is about: as submitted if it is frozen, otherwise as things stand now. */
export function subjectOf(file: TaskFileData): ReportSubject {
  const { name, address, contractNo } = file.client;
  return (
    file.frozen ?? {
      client: { name, address, contractNo },
      elevators: reportedElevators(file).map(({ id, label, model }) => ({
        id,
        label,
        model,
        inTask: file.elevatorIds.includes(id),
        outOfService: file.outOfServiceIds.includes(id),
      })),
      stillOpen: openFindings(file).filter(
        ({ taskId, elevatorId }) => taskId !== file.id && file.elevatorIds.includes(elevatorId),
      ),
      visitType: file.visitType,
      scheduledAt: file.scheduledAt,
      emergency: file.visitType === 'emergency' ? emergencyTimes(file) : null,
      templateVersion: file.templateVersion,
      technicianName: nameOf(file, file.assigneeId),
    }
  );
}
