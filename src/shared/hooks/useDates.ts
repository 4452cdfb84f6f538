import {useTranslation} from 'react-i18next';
import {dateWords, type DateWords} from '../format/dateWords';
import {useNow} from './useNow';

/** Dates in the person's language. "2 minutes ago" keeps itself current. */
export function useDates(): DateWords {
  const {t, i18n} = useTranslation();
  return dateWords(t, i18n.language, useNow());
}
