import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppNavigation} from '../../navigation/routes';
import {
  ActionButton,
  Button,
  ErrorState,
  Notice,
  PasswordField,
  Screen,
  Text,
} from '../../shared/components';
import {EmailField} from '../../shared/forms/EmailField';
import {useField} from '../../shared/forms/useField';
import {useAction, useServices} from '../../shared/hooks';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const navigation = useAppNavigation();
  const {account, signInLost} = useStore(session.state);
  const emailField = useField('email', account?.email ?? '');
  const passwordField = useField('password');
  const [resetSentTo, setResetSentTo] = useState<string | null>(null);

  const signIn = useAction(
    async () => {
      const [email, password] = [emailField.read(), passwordField.read()];
      if (email && password) {
        await session.signInWithEmail(email, password);
        if (signInLost) {
          navigation.goBack();
        }
      }
    },
    {inline: true},
  );

  async function sendReset(): Promise<void> {
    const email = emailField.read();
    if (email) {
      await session.sendPasswordReset(email);
      signIn.clearError();
      setResetSentTo(email);
    }
  }

  return (
    <Screen title={t('onboarding.signIn.title')}>
      <Text>{t('onboarding.signIn.intro')}</Text>
      <EmailField {...emailField.props} />
      <PasswordField
        {...passwordField.props}
        label={t('common.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => signIn.run()}
      />
      {signIn.error && <ErrorState message={signIn.error} />}
      {resetSentTo && (
        <Notice
          icon="mail"
          message={t('onboarding.signIn.resetSent', {email: resetSentTo})}
        />
      )}
      <Button
        label={t('onboarding.signIn.submit')}
        busy={signIn.busy}
        onPress={signIn.run}
      />
      <ActionButton
        variant="quiet"
        label={t('onboarding.signIn.forgot')}
        action={sendReset}
      />
      <Text variant="caption" center>
        {t('onboarding.signIn.noEmail')}
      </Text>
    </Screen>
  );
}
