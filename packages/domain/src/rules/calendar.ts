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

  function startOfDayMs(atMs: number, days: number): number {
    const midnight = (Math.floor(wallMs(atMs) / dayMs) + days) * dayMs;
    // Summer time may begin or end that night, so try the offsets of the day before and the day after.
    const candidates = [midnight - dayMs, midnight + dayMs].map((near) => midnight - (wallMs(near) - near));
    return Math.min(...candidates.filter((candidate) => wallMs(candidate) >= midnight));
  }

  // Asking Intl is slow, and nearly every question is about the same day as the last.
  let day = { startMs: 0, endMs: 0, answers: new Map<number, number>() };

  return {
    startOfDayMs(atMs, days = 0) {
      if (atMs < day.startMs || atMs >= day.endMs) {
        day = { startMs: startOfDayMs(atMs, 0), endMs: startOfDayMs(atMs, 1), answers: new Map() };
      }
      const answer = day.answers.get(days) ?? startOfDayMs(atMs, days);
      day.answers.set(days, answer);
      return answer;
    },
  };
}
