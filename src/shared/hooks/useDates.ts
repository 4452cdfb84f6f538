import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {dateWords, type DateWords} from '../format/dateWords';

const REFRESH_MS = 60_000;

/** Dates in the person's language. "2 minutes ago" keeps itself current. */
export function useDates(): DateWords {
  const {t, i18n} = useTranslation();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return dateWords(t, i18n.language, Date.now());
}
