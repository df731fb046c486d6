import { isUnfinished, type ElevatorProgress } from '../visit/progress';

const stages = ['started', 'untouched', 'finished'] as const;
type Stage = (typeof stages)[number];

function stageOf(elevator: ElevatorProgress, required: number): Stage {
  if (elevator.verified) return isUnfinished(elevator) ? 'started' : 'finished';
  return elevator.missingKeys.length < required ? 'started' : 'untouched';
}

/** Those under way, then those to do, then those done. */
export const byStage = (
  elevators: readonly ElevatorProgress[],
  required: number,
): { stage: Stage; members: ElevatorProgress[] }[] =>
  stages.map((stage) => ({ stage, members: elevators.filter((each) => stageOf(each, required) === stage) }));
