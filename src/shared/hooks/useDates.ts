import {useEffect, useReducer} from 'react';
import {MINUTE} from '@kithbell/contract/time';
import {useTranslation} from 'react-i18next';
import {dateWords, type DateWords} from '../format/dateWords';
import {useServices} from './useServices';

/** Dates in the person's language. "2 minutes ago" keeps itself current. */
export function useDates(): DateWords {
  const {t, i18n} = useTranslation();
  const {core} = useServices();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, MINUTE);
    return () => clearInterval(timer);
  }, []);
  return dateWords(t, i18n.language, core.now());
}
