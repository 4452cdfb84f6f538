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
import {useForm} from '../../shared/forms/useForm';
import {useServices} from '../../shared/hooks';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const navigation = useAppNavigation();
  const {account, signInLost} = useStore(session.state);
  const emailField = useField('email', account?.email ?? '');
  const [resetSentTo, setResetSentTo] = useState<string | null>(null);
  const form = useForm(
    {email: emailField, password: useField('password')},
    async ({email, password}) => {
      await session.signInWithEmail(email, password);
      if (signInLost) {
        navigation.goBack();
      }
    },
  );

  async function sendReset(): Promise<void> {
    const email = emailField.read();
    if (!email) {
      return emailField.focus();
    }
    await session.sendPasswordReset(email);
    form.clearError();
    setResetSentTo(email);
  }

  return (
    <Screen title={t('onboarding.signIn.title')}>
      <Text>{t('onboarding.signIn.intro')}</Text>
      <EmailField {...form.input('email')} />
      <PasswordField
        {...form.input('password')}
        label={t('common.password')}
        autoComplete="current-password"
      />
      {form.error && <ErrorState message={form.error} />}
      {resetSentTo && (
        <Notice
          icon="mail"
          message={t('onboarding.signIn.resetSent', {email: resetSentTo})}
        />
      )}
      <Button
        label={t('onboarding.signIn.submit')}
        busy={form.busy}
        onPress={form.submit}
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
