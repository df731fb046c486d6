import type { Clock } from '../ports';

const firstDelayMs = 5000;
const longestDelayMs = 10 * 60 * 1000;

export const backoffMs = (failures: number): number =>
  Math.min(firstDelayMs * 2 ** (failures - 1), longestDelayMs);

/** A backoff for each of many things, so that one that keeps failing holds up no other. */
export interface Retries {
  postpone: (id: string) => void;
  isWaiting: (id: string) => boolean;
  forget: (id: string) => void;
  reset: () => void;
}

/** Waits on timers and not for a time of day, which a changed clock would move. */
export function createRetries(clock: Clock, onDue: () => void): Retries {
  const failures = new Map<string, number>();
  const timers = new Map<string, () => void>();

  function forget(id: string): void {
    timers.get(id)?.();
    timers.delete(id);
    failures.delete(id);
  }

  return {
    postpone(id) {
      if (timers.has(id)) return;
      const count = (failures.get(id) ?? 0) + 1;
      const cancel = clock.after(backoffMs(count), () => {
        timers.delete(id);
        onDue();
      });
      failures.set(id, count);
      timers.set(id, cancel);
    },
    isWaiting: (id) => timers.has(id),
    forget,
    reset: () => [...failures.keys()].forEach(forget),
  };
}
