import {useTranslation} from 'react-i18next';
import {dateWords, type DateWords} from '../format/dateWords';
import {useNow} from './useNow';
import {useRegion} from './useRegion';

/** Dates as the person's language and region write them. "2 minutes ago" keeps itself current. */
export function useDates(): DateWords {
  const {t, i18n} = useTranslation();
  return dateWords(t, `${i18n.language}-${useRegion()}`, useNow());
}
