import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ActionButton, Notice, Row, Screen} from '../../shared/components';
import {AdultsOnly} from '../../shared/family/AdultsOnly';
import {useServices} from '../../shared/hooks';
import {AddEmailForm} from './AddEmailForm';

export function AccountScreen(): ReactElement {
  const {t} = useTranslation();
  const email = useStore(
    useServices().session.state,
    ({account}) => account?.email,
  );
  return (
    <Screen title={t('settings.account.title')}>
      <AdultsOnly>
        {email ? <Recovery email={email} /> : <AddEmailForm />}
      </AdultsOnly>
    </Screen>
  );
}

function Recovery({email}: {email: string}): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const [resetSent, setResetSent] = useState(false);
  async function sendReset(): Promise<void> {
    await session.sendPasswordReset(email);
    setResetSent(true);
  }
  return (
    <>
      <Notice tone="good" title={t('settings.account.safe')} message={email} />
      <Row
        icon="device"
        title={t('family.phone.addOrReplace')}
        subtitle={t('family.phone.signInThere', {email})}
      />
      {resetSent ? (
        <Notice
          icon="mail"
          message={t('settings.account.resetSent', {email})}
        />
      ) : (
        <ActionButton
          icon="key"
          label={t('settings.account.changePassword')}
          action={sendReset}
        />
      )}
    </>
  );
}
