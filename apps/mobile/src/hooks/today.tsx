import { createCalendar, type Calendar } from '@emt/domain';
import { createContext, useMemo, type ReactNode } from 'react';
import { useAccount } from './account';
import { useNowMs } from './now';
import { useProvided } from './services';

export interface Today {
  calendar: Calendar;
  startMs: number;
  endMs: number;
}

const TodayContext = createContext<Today | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { timeZone } = useAccount().company;
  const calendar = useMemo(() => createCalendar(timeZone), [timeZone]);
  const startMs = calendar.startOfDayMs(useNowMs(30_000));
  const today = useMemo(
    () => ({ calendar, startMs, endMs: calendar.startOfDayMs(startMs, 1) }),
    [calendar, startMs],
  );
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The company's day. It keeps its identity until midnight, and needs no network to roll over. */
export const useToday = (): Today => useProvided(TodayContext);
