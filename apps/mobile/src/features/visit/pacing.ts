import { startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Lets its children trail a change by a moment, so that what was tapped is drawn first. */
export const Trailing = ({ children }: { children: ReactNode }): ReactNode => useDeferredValue(children);

/** How many of a long run of rows to draw. It grows by `step` each frame, so that no frame is held up. */
export function useGradually(total: number, step: number): number {
  const [count, setCount] = useState(step);
  useEffect(() => {
    if (count >= total) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + step)));
    return () => cancelAnimationFrame(frame);
  }, [count, total, step]);
  return Math.min(count, total);
}
