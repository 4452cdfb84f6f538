import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../components';
import {useServices} from '../hooks';
import {useStartAfresh} from './useStartAfresh';

/** Shows only on an admin's phone that the linked phones would not take a key from. */
export function FreshStartNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {offerFreshStart, linked} = useStore(useServices().keys.state);
  const {run, busy} = useStartAfresh();
  return offerFreshStart ? (
    <Notice
      icon="key"
      tone={linked ? 'warning' : 'neutral'}
      title={t(linked ? 'linking.afresh.needed' : 'linking.afresh.noneLeft')}
      message={t('linking.afresh.line')}
      action={{label: t('linking.afresh.action'), busy, onPress: run}}
    />
  ) : null;
}
