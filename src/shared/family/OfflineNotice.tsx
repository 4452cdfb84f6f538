import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../components';
import {useOnline} from '../hooks/useOnline';

/** Without it, no news would read as good news. */
export function OfflineNotice(): ReactElement | null {
  const {t} = useTranslation();
  return useOnline() ? null : (
    <Notice icon="offline" tone="warning" message={t('family.offline')} />
  );
}
