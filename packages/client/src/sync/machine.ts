import { assign, createActor, fromPromise, setup } from 'xstate';
import type { Result } from '../api';
import type { Clock } from '../ports';
import { fail } from '../result';
import { backoffMs } from './backoff';

interface Context {
  round: () => Promise<Result>;
  failures: number;
  polling: boolean;
  /** What came up while a round was running. */
  wanted: 'work' | 'due' | 'wake' | null;
}

type Event = { type: 'work' } | { type: 'due' } | { type: 'wake' } | { type: 'poll'; active: boolean };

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

/** Runs rounds one at a time. Records and files each have a loop of their own. */
export interface Loop {
  /** There is more to send: soon, unless the loop is backing off. */
  work: () => void;
  /** There is more to send: now, unless the loop is backing off. */
  due: () => void;
  /** Resets the backoff, and resolves with the result of a round that began after the call. */
  wake: () => Promise<Result>;
  /** Gives up on the request in flight, whose connection has probably gone. */
  interrupt: () => void;
  poll: (active: boolean) => void;
  /** Resolves once the last round has ended. */
  stop: () => Promise<void>;
}

/** `run` must not reject. */
export function createLoop(clock: Clock, run: (signal: AbortSignal) => Promise<Result>): Loop {
  const waiting: ((result: Result | Promise<Result>) => void)[] = [];
  let controller = new AbortController();
  let running: Promise<Result> | undefined;
  let stopped = false;

  function round(): Promise<Result> {
    controller = new AbortController();
    const served = waiting.splice(0);
    running = run(controller.signal);
    for (const resolve of served) resolve(running);
    return running;
  }

  const actor = createActor(syncMachine, {
    input: { round },
    clock: {
      setTimeout: (fire: () => void, delayMs) => clock.after(delayMs, fire),
      clearTimeout: (cancel: () => void) => cancel(),
    },
  }).start();

  function send(event: Event): void {
    if (!stopped) actor.send(event);
  }

  return {
    work: () => send({ type: 'work' }),
    due: () => send({ type: 'due' }),
    wake: () =>
      new Promise((resolve) => {
        if (stopped) resolve(fail('unreachable'));
        else waiting.push(resolve);
        send({ type: 'wake' });
      }),
    interrupt: () => controller.abort(),
    poll: (active) => send({ type: 'poll', active }),
    async stop() {
      stopped = true;
      actor.stop();
      controller.abort();
      const last = await running;
      for (const resolve of waiting.splice(0)) resolve(last?.ok === false ? last : fail('unreachable'));
    },
  };
}
