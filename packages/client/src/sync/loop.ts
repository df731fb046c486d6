import type { Result } from '../api';
import type { Clock } from '../ports';
import { fail } from '../result';
import { startMachine, type Machine } from './machine';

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
  /** Started by the first event, which comes after the first screen. */
  let machine: Machine | undefined;
  let stopped = false;

  function round(): Promise<Result> {
    controller = new AbortController();
    const served = waiting.splice(0);
    running = run(controller.signal);
    for (const resolve of served) resolve(running);
    return running;
  }

  const send: Machine['send'] = (event) => {
    if (!stopped) (machine ??= startMachine(clock, round)).send(event);
  };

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
      machine?.stop();
      controller.abort();
      const last = await running;
      for (const resolve of waiting.splice(0)) resolve(last?.ok === false ? last : fail('unreachable'));
    },
  };
}
