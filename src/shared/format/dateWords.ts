import {DAY, HOUR, MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {TFunction} from 'i18next';

const RELATIVE_UP_TO = 30 * DAY;
const NEARBY_DAYS = ['tomorrow', 'today', 'yesterday'] as const;

export interface DateWords {
  /** "just now", "2 hours ago", or "on" and the date once it is a month old. */
  ago: (at: Instant) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  day: (at: Instant) => string;
  date: (at: Instant) => string;
  time: (at: Instant) => string;
  dateTime: (at: Instant) => string;
}

export function startOfDay(at: Instant): Instant {
  return new Date(at).setHours(0, 0, 0, 0);
}

export function dateWords(
  t: TFunction,
  locale: string,
  now: Instant,
): DateWords {
  const date = (at: Instant): string =>
    new Date(at).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
  const time = (at: Instant): string =>
    new Date(at).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
    });

  function day(at: Instant): string {
    // Rounded, because a day on which the clocks change isn't 24 hours long.
    const daysAgo = Math.round((startOfDay(now) - startOfDay(at)) / DAY);
    const name = NEARBY_DAYS[daysAgo + 1];
    return name ? t(`common.time.${name}`) : date(at);
  }

  function ago(at: Instant): string {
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
