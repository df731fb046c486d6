import type { Result } from '../api';
import type { Clock } from '../ports';

/** How much to put in one request: entries in a batch, or bytes in a piece of a file. */
export interface Portion {
  size: () => number;
  /** Sends `amount`, and learns from how it went. */
  measure: <Value>(amount: number, send: () => Promise<Result<Value>>) => Promise<Result<Value>>;
  reset: () => void;
}

/** Twice as much would still be far from timing out. */
const briskMs = 5000;

export function createPortion(clock: Clock, least: number, most: number): Portion {
  let size = most;
  let ceiling = most;
  const half = (amount: number): number => Math.max(least, Math.floor(amount / 2));
  return {
    size: () => size,
    async measure(amount, send) {
      const startMs = clock.nowMs();
      const result = await send();
      if (result.ok) size = clock.nowMs() - startMs < briskMs ? Math.min(ceiling, size * 2) : size;
      else if (result.reason === 'too_large') size = ceiling = half(amount);
      else if (result.reason === 'internal') size = half(amount);
      // A slow link or database times out, and some proxies hang up on a large body without a 413.
      else if (result.reason === 'unreachable' || result.reason === 'unavailable') size = half(size);
      return result;
    },
    reset() {
      size = ceiling = most;
    },
  };
}
