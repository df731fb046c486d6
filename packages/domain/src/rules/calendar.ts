const dayMs = 24 * 60 * 60 * 1000;

export interface Calendar {
  /** The first instant of the company's day that lies `days` after the one holding `atMs`. */
  startOfDayMs(atMs: number, days?: number): number;
}

/** "Today" is cut in the company's time zone, wherever the phone or the gateway thinks it is. */
export function createCalendar(timeZone: string): Calendar {
  const numeric = 'numeric';
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
  });

  /** What a clock on the wall shows, to the minute, read as if it were UTC. */
  function wallMs(atMs: number): number {
    const parts = format.formatToParts(atMs);
    const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
    return Date.UTC(part('year'), part('month') - 1, part('day'), part('hour'), part('minute'));
  }

  return {
    startOfDayMs(atMs, days = 0) {
      const midnight = (Math.floor(wallMs(atMs) / dayMs) + days) * dayMs;
      // Summer time may begin or end that night, so try the offsets of the day before and the day after.
      const candidates = [midnight - dayMs, midnight + dayMs].map((near) => midnight - (wallMs(near) - near));
      return Math.min(...candidates.filter((candidate) => wallMs(candidate) >= midnight));
    },
  };
}
