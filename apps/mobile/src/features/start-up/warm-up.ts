import { useEffect } from 'react';

/**
 * Takes one step after each pause, for as long as its component is mounted. A module runs when it is first used, so a
 * step that merely names something from it spares a later screen or tap that cost.
 */
export function useWarmUp(steps: readonly (() => unknown)[], pauseMs: number): void {
  useEffect(() => {
    const left = [...steps];
    let timer = setTimeout(function takeStep() {
      left.shift()?.();
      if (left.length > 0) timer = setTimeout(takeStep, pauseMs);
    }, pauseMs);
    return () => clearTimeout(timer);
  }, [steps, pauseMs]);
}
