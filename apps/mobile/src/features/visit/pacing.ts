import type { Live } from '@emt/client';
import { Children, startTransition, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Lets its children trail a change by a moment, so that what was tapped is drawn first. */
export const Trailing = ({ children }: { children: ReactNode }): ReactNode => useDeferredValue(children);

/** Tells all of its listeners of a change together, once the frame that shows what was tapped has been painted. */
export function afterPaint<Value>({ get, subscribe }: Live<Value>): Live<Value> {
  const due = new Set<() => void>();
  function tell(): void {
    const listeners = [...due];
    due.clear();
    for (const listener of listeners) listener();
  }
  return {
    get,
    subscribe(listener) {
      const stop = subscribe(() => {
        if (due.size === 0) requestAnimationFrame(() => setTimeout(tell));
        due.add(listener);
      });
      return () => {
        stop();
        due.delete(listener);
      };
    },
  };
}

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

/** For what lies below the first screenful: it draws nothing at first, and then one more child in each frame. */
export function Gradually({ children }: { children: ReactNode }): ReactNode {
  const frames = useGradually(Children.count(children) + 1, 1);
  return Children.toArray(children).slice(0, frames - 1);
}
