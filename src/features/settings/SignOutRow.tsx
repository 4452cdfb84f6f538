import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {
  Button,
  ErrorState,
  Notice,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../shared/components';
import {useAction, useHousehold, useServices} from '../../shared/hooks';
import {signOutRisk} from './signOutRisk';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const {navigate} = useAppNavigation();
  const signIn = useStore(session.state);
  const risk = signOutRisk(signIn, useHousehold());
  const [asking, setAsking] = useState(false);
  const signOut = useAction(session.signOut, {inline: true});
  const canReturn = risk === 'canReturn';

  function close(): void {
    setAsking(false);
    signOut.clearError();
  }
  function addEmail(): void {
    close();
    navigate('Account');
  }

  return (
    <>
      <Row
        icon="signOut"
        tone="neutral"
        title={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('settings.signOut.title')}
        onClose={close}>
        {risk !== 'mustStay' && <Text>{t('settings.signOut.effect')}</Text>}
        <Notice
          tone={canReturn ? 'neutral' : 'warning'}
          message={t(`settings.signOut.${risk}`)}
        />
        {signOut.error && <ErrorState message={signOut.error} />}
        <Stack gap="sm">
          {!canReturn && !signIn.signInLost && (
            <Button label={t('settings.signOut.addEmail')} onPress={addEmail} />
          )}
          {risk !== 'mustStay' && (
            <Button
              variant={canReturn ? 'filled' : 'outlined'}
              tone="danger"
              label={t(
                canReturn
                  ? 'settings.signOut.action'
                  : 'settings.signOut.anyway',
              )}
              busy={signOut.busy}
              onPress={signOut.run}
            />
          )}
          <Button variant="quiet" label={t('common.cancel')} onPress={close} />
        </Stack>
      </Sheet>
    </>
  );
}
