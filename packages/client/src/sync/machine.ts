import { assign, createActor, fromPromise, setup } from 'xstate';
import type { Result } from '../api';
import type { Clock } from '../ports';
import { backoffMs } from './backoff';

interface Context {
  round: () => Promise<Result>;
  failures: number;
  polling: boolean;
  /** What came up while a round was running. */
  wanted: 'work' | 'due' | 'wake' | null;
}

type Event = { type: 'work' } | { type: 'due' } | { type: 'wake' } | { type: 'poll'; active: boolean };

export interface Machine {
  send: (event: Event) => void;
  stop: () => void;
}

const syncMachine = setup({
  types: { context: {} as Context, events: {} as Event, input: {} as Pick<Context, 'round'> },
  actors: { round: fromPromise<Result, Context>(({ input }) => input.round()) },
  actions: { resetBackoff: assign({ failures: 0 }) },
  delays: {
    poll: 5000,
    lull: 1000,
    longestBurst: 5000,
    backoff: ({ context }) => backoffMs(context.failures),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, failures: 0, polling: false, wanted: null }),
  initial: 'resting',
  on: {
    wake: { target: '.running', actions: 'resetBackoff' },
    poll: { actions: assign({ polling: ({ event }) => event.active }) },
  },
  states: {
    resting: {
      on: { work: 'gathering', due: 'running' },
      initial: 'asleep',
      states: {
        asleep: { always: { guard: ({ context }) => context.polling, target: 'polling' } },
        polling: {
          always: { guard: ({ context }) => !context.polling, target: 'asleep' },
          after: { poll: '#running' },
        },
      },
    },
    // A burst of taps goes in one request, and its task is pulled once.
    gathering: {
      on: { due: 'running' },
      after: { longestBurst: 'running' },
      initial: 'listening',
      states: {
        listening: { on: { work: { target: 'listening', reenter: true } }, after: { lull: '#running' } },
      },
    },
    running: {
      id: 'running',
      entry: assign({ wanted: null }),
      on: {
        work: { actions: assign({ wanted: ({ context }) => context.wanted ?? 'work' }) },
        due: { guard: ({ context }) => context.wanted !== 'wake', actions: assign({ wanted: 'due' }) },
        wake: { actions: ['resetBackoff', assign({ wanted: 'wake' })] },
      },
      invoke: {
        src: 'round',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ context }) => context.wanted === 'wake', target: 'running', reenter: true },
          { guard: ({ event }) => event.output.ok, target: 'succeeded' },
          { target: 'backingOff' },
        ],
      },
    },
    succeeded: {
      entry: 'resetBackoff',
      always: [
        { guard: ({ context }) => context.wanted === 'due', target: 'running' },
        { guard: ({ context }) => context.wanted === 'work', target: 'gathering' },
        { target: 'resting' },
      ],
    },
    backingOff: {
      entry: assign({ failures: ({ context }) => context.failures + 1 }),
      after: { backoff: 'running' },
    },
  },
});

/** Starts the machine that decides when `round` runs. */
export const startMachine = (clock: Clock, round: Context['round']): Machine =>
  createActor(syncMachine, {
    input: { round },
    clock: {
      setTimeout: (fire: () => void, delayMs) => clock.after(delayMs, fire),
      clearTimeout: (cancel: () => void) => cancel(),
    },
  }).start();
