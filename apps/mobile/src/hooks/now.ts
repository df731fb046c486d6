import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed at an interval and on coming back to the foreground, since timers sleep with the app. */
export function useNowMs(everyMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNowMs(Date.now());
    const timer = setInterval(tick, everyMs);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [everyMs]);
  return nowMs;
}
