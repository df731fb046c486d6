import { createMachine, transition } from 'xstate';
import { taskStatuses, type TaskStatus } from '../model/vocabulary';

const actions = ['start', 'submit', 'approve', 'return'] as const;
export type StatusAction = (typeof actions)[number];

/** The only table of transitions. A task stores its status, never a snapshot of this machine. */
const statusMachine = createMachine({
  types: { events: {} as { type: StatusAction } },
  initial: 'assigned',
  states: {
    assigned: { on: { start: 'in_progress' } },
    in_progress: { on: { submit: 'awaiting_approval' } },
    awaiting_approval: { on: { approve: 'completed', return: 'in_progress' } },
    completed: { type: 'final' },
  },
});

export interface Move {
  action: StatusAction;
  from: TaskStatus;
  to: TaskStatus;
}

/** The machine's edges, walked once. */
export const moves: readonly Move[] = taskStatuses.flatMap((from) =>
  actions.flatMap((action) => {
    const [next] = transition(statusMachine, statusMachine.resolveState({ value: from, context: {} }), {
      type: action,
    });
    return taskStatuses.filter((to) => to !== from && next.matches(to)).map((to) => ({ action, from, to }));
  }),
);

export const actionOf = ({ from, to }: Pick<Move, 'from' | 'to'>): StatusAction | undefined =>
  moves.find((move) => move.from === from && move.to === to)?.action;
