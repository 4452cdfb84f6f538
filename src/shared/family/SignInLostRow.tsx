import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {Row} from '../components';
import {useHousehold, useServices} from '../hooks';

/** With no email to sign in with, the way back is to sign out and join with a new code. */
export function SignInLostRow(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {account, signInLost} = useStore(useServices().session.state);
  const noEmail = useHousehold().isAdmin
    ? 'home.cutOff.admin'
    : 'home.cutOff.line';
  const email = account?.email;
  return signInLost ? (
    <Row
      icon="key"
      tone="danger"
      title={t(email ? 'home.signInLost.title' : 'home.cutOff.title')}
      subtitle={t(email ? 'home.signInLost.line' : noEmail)}
      onPress={() => navigate(email ? 'SignIn' : 'Settings')}
    />
  ) : null;
}
