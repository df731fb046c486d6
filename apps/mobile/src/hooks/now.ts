import { createCalendar, type Calendar } from '@emt/domain';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from './account';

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

export interface Today {
  calendar: Calendar;
  startMs: number;
  endMs: number;
}

/** The company's day. It keeps its identity until midnight, and needs no network to roll over. */
export function useToday(): Today {
  const { timeZone } = useAccount().company;
  const calendar = useMemo(() => createCalendar(timeZone), [timeZone]);
  const nowMs = useNowMs(30_000);
  const startMs = useMemo(() => calendar.startOfDayMs(nowMs), [calendar, nowMs]);
  return useMemo(
    () => ({ calendar, startMs, endMs: calendar.startOfDayMs(startMs, 1) }),
    [calendar, startMs],
  );
}
