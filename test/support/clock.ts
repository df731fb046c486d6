export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

/** Stands still until it is told to move. It starts on a Monday at 09:00 in Riyadh. */
export function createFakeClock(start = '2027-03-01T06:00:00Z') {
  let nowMs = Date.parse(start);
  return {
    nowMs: () => nowMs,
    advance(ms: number) {
      nowMs += ms;
    },
  };
}
