import { onTime, templateOf, type TaskFile } from '../model/task-file';
import type { WorkPhase } from '../model/vocabulary';
import type { Missing } from '../wire/errors';
import { answersOf } from './checklist';
import { verifyingScan } from './scan';
import { latestVisit } from './visits';

/** What stands between a task and submission, in the order in which a visit goes. */
export function missingForSubmit(file: TaskFile): Missing[] {
  const template = templateOf(file);
  if (!template) throw new Error(`A task file lacks version ${file.templateVersion} of its checklist.`);
  const visit = latestVisit(file);
  const answerTo = answersOf(file);
  const missing: Missing[] = [];
  const needMedia = (phase: WorkPhase): void => {
    if (!onTime(file.media).some((item) => item.phase === phase)) missing.push({ kind: 'media', phase });
  };

  if (!visit) missing.push({ kind: 'check_in' });
  for (const elevatorId of file.elevatorIds) {
    if (!verifyingScan(file, elevatorId)) missing.push({ kind: 'scan', elevatorId });
  }
  needMedia('before');
  for (const elevatorId of file.elevatorIds) {
    for (const item of template.items) {
      if (item.required && answerTo(elevatorId, item) === undefined) {
        missing.push({ kind: 'answer', elevatorId, itemKey: item.key });
      }
    }
  }
  needMedia('after');
  if (!visit?.departAt) missing.push({ kind: 'check_out' });
  return missing;
}
