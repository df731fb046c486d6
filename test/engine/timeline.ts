import { createFakeClock } from '../support/clock';

/** A fake clock with timers, under which real work, such as a request to the gateway, takes no time. */
export function createTimeline() {
  const clock = createFakeClock();
  const timers = new Set<{ atMs: number; run: () => void }>();
  const chores: (() => Promise<void>)[] = [];

  function after(delayMs: number, run: () => void) {
    const timer = { atMs: clock.nowMs() + delayMs, run };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Lets everything happen that can happen now. Real work runs one piece at a time, so that a run can be repeated. */
  async function settle() {
    await new Promise(setImmediate);
    for (let chore = chores.shift(); chore; chore = chores.shift()) {
      await chore();
      await new Promise(setImmediate);
    }
  }

  /** Lets time pass, and stops early once `isOver`. */
  async function pass(ms: number, isOver = () => false) {
    const endMs = clock.nowMs() + ms;
    for (await settle(); !isOver(); await settle()) {
      const [next] = [...timers].sort((a, b) => a.atMs - b.atMs);
      if (!next || next.atMs > endMs) return clock.advance(endMs - clock.nowMs());
      clock.advance(Math.max(0, next.atMs - clock.nowMs()));
      timers.delete(next);
      next.run();
    }
  }

  return {
    nowMs: clock.nowMs,
    after,
    settle,
    pass,
    /** As when every phone sleeps: the timers that fall due meanwhile fire once, afterwards. */
    skip: clock.advance,
    sleep: (ms: number) => new Promise<void>((resolve) => after(ms, resolve)),
    real: <Value>(work: () => Promise<Value>) =>
      new Promise<Value>((resolve, reject) => chores.push(() => work().then(resolve, reject))),
    /** Awaits something that needs the gateway or the clock. */
    async until<Value>(promise: Promise<Value>) {
      let over = false;
      void Promise.allSettled([promise]).then(() => (over = true));
      await pass(60 * 60_000, () => over);
      if (!over) throw new Error('It had not happened after an hour.');
      return promise;
    },
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
