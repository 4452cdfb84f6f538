import type {TFunction} from 'i18next';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const RELATIVE_UP_TO = 30 * DAY;

/** Each takes milliseconds since 1970. */
export interface DateWords {
  /** "just now", "2 hours ago", or "on" and the date once it is a month old. */
  ago: (at: number) => string;
  /** "Today", "Yesterday" or the date. */
  day: (at: number) => string;
  date: (at: number) => string;
  time: (at: number) => string;
  dateTime: (at: number) => string;
}

export function startOfDay(at: number): number {
  return new Date(at).setHours(0, 0, 0, 0);
}

export function dateWords(
  t: TFunction,
  language: string,
  now: number,
): DateWords {
  const date = (at: number): string =>
    new Date(at).toLocaleDateString(language, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  const time = (at: number): string =>
    new Date(at).toLocaleTimeString(language, {
      hour: 'numeric',
      minute: '2-digit',
    });

  function day(at: number): string {
    // Rounded, because a day on which the clocks change isn't 24 hours long.
    const daysAgo = Math.round((startOfDay(now) - startOfDay(at)) / DAY);
    if (daysAgo === 0) {
      return t('common.time.today');
    }
    return daysAgo === 1 ? t('common.time.yesterday') : date(at);
  }

  function ago(at: number): string {
    const age = now - at;
    if (age < MINUTE) {
      return t('common.time.justNow');
    }
    if (age < HOUR) {
      return t('common.time.minutesAgo', {count: Math.floor(age / MINUTE)});
    }
    if (age < DAY) {
      return t('common.time.hoursAgo', {count: Math.floor(age / HOUR)});
    }
    return age < RELATIVE_UP_TO
      ? t('common.time.daysAgo', {count: Math.floor(age / DAY)})
      : t('common.time.onDate', {date: date(at)});
  }

  return {ago, day, date, time, dateTime: at => `${day(at)}, ${time(at)}`};
}
