import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components';
import {useHousehold} from '../hooks';

/** Also closes off a screen that was already open when Kid mode began. */
export function AdultsOnly({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return useHousehold().isKid ? (
    <EmptyState
      icon="lock"
      title={t('settings.kid.title')}
      message={t('settings.kid.message')}
    />
  ) : (
    <>{children}</>
  );
}
