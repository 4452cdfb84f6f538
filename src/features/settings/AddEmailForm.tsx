import type {ReactElement} from 'react';
import {MIN_PASSWORD_LENGTH} from '@kithbell/contract/forms';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorState,
  Notice,
  PasswordField,
} from '../../shared/components';
import {EmailField} from '../../shared/forms/EmailField';
import {useField} from '../../shared/forms/useField';
import {useAction, useDiscardGuard, useServices} from '../../shared/hooks';

export function AddEmailForm(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const emailField = useField('email');
  const passwordField = useField('newPassword');
  const add = useAction(
    async () => {
      const [email, password] = [emailField.read(), passwordField.read()];
      if (email && password) {
        await session.addEmail(email, password);
      }
    },
    {inline: true},
  );
  useDiscardGuard(Boolean(emailField.props.value || passwordField.props.value));
  return (
    <>
      <Notice
        icon="device"
        title={t('settings.account.onlyHere')}
        message={t('settings.account.why')}
      />
      <EmailField
        {...emailField.props}
        hint={t('settings.account.emailHint')}
      />
      <PasswordField
        {...passwordField.props}
        label={t('common.password')}
        hint={t('settings.account.passwordHint', {min: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        onSubmitEditing={() => add.run()}
      />
      {add.error && <ErrorState message={add.error} />}
      <Button
        label={t('settings.account.submit')}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
}
