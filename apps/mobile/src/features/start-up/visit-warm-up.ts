import { check, parseEntry } from '@emt/domain';
import { ChecklistScreen } from '../checklist/checklist-screen';
import { TaskScreen } from '../task-detail/task-screen';
import { useWarmUp } from './warm-up';

const steps = [
  () => parseEntry,
  // A schema finishes building itself in its first parse, even of something that it refuses.
  () => parseEntry({ op: 'upsert', entity: 'answer', payload: {} }),
  () => check,
  () => TaskScreen,
  () => ChecklistScreen,
];

/** Leaves the task list to be drawn and scrolled meanwhile. */
const betweenStepsMs = 300;

/** Readies what opening a task and the first saved tap would otherwise wait for. */
export const useVisitWarmUp = (): void => useWarmUp(steps, betweenStepsMs);
