import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from '../components';
import {useServices} from '../hooks';
import {useOnline} from '../hooks/useOnline';
import {SignInLostRow} from './SignInLostRow';

/** Shows while this phone cannot hear from its family, or no news would read as good news. */
export function OfflineNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {signInLost} = useStore(useServices().session.state);
  const online = useOnline();
  if (signInLost) {
    return <SignInLostRow />;
  }
  return online ? null : (
    <Notice icon="offline" tone="warning" message={t('family.offline')} />
  );
}
