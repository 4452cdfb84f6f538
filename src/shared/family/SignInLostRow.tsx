import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row} from '../components';
import {useServices} from '../hooks';

/** With no email to sign in with, the way back is to sign out and join with a new code. */
export function SignInLostRow(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {account, signInLost} = useStore(useServices().session.state);
  const words = account?.email ? 'signInLost' : 'cutOff';
  return signInLost ? (
    <Row
      icon="key"
      tone="danger"
      title={t(`home.${words}.title`)}
      subtitle={t(`home.${words}.line`)}
      onPress={() => navigate(account?.email ? 'SignIn' : 'Settings')}
    />
  ) : null;
}
