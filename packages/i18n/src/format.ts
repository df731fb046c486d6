import type { Language, Point } from '@emt/domain';
import { directionOf, localeOf, numbersIn } from './locale';

type Instant = string | number;

export interface Format {
  number: (value: number) => string;
  date: (at: Instant) => string;
  time: (at: Instant) => string;
  dateTime: (at: Instant) => string;
  /** A length of time as a clock shows it: 0:42, or 1:05:00. */
  clock: (seconds: number) => string;
  /** A code, id or phone number, which keeps its digits and reads left to right inside any language. */
  code: (text: string) => string;
  coordinates: (point: Point) => string;
}

/** Times are shown in the company's time zone, so phone, report and alert agree. */
export function createFormat(language: Language, timeZone: string): Format {
  const locale = localeOf(language);
  const numbers = numbersIn(language);
  const twoDigits = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const hour = { hour: language === 'en' ? '2-digit' : 'numeric', minute: '2-digit' } as const;

  function instants(options: Intl.DateTimeFormatOptions): (at: Instant) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (at) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone })).format(new Date(at));
  }
  const code = (text: string): string => (directionOf(language) === 'rtl' ? `\u2066${text}\u2069` : text);

  return {
    number: (value) => numbers.format(value),
    date: instants(day),
    time: instants(hour),
    dateTime: instants({ ...day, ...hour }),
    clock(seconds) {
      const whole = Math.max(0, Math.round(seconds));
      const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
      const lead =
        hours > 0 ? `${numbers.format(hours)}:${twoDigits.format(minutes)}` : numbers.format(minutes);
      return code(`${lead}:${twoDigits.format(whole % 60)}`);
    },
    code,
    coordinates: ({ lat, lng }) => code(`${lat.toFixed(5)}, ${lng.toFixed(5)}`),
  };
}
