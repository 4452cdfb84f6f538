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
import {useForm} from '../../shared/forms/useForm';
import {useDiscardGuard, useServices} from '../../shared/hooks';

export function AddEmailForm(): ReactElement {
  const {t} = useTranslation();
  const {session} = useServices();
  const form = useForm(
    {email: useField('email'), password: useField('newPassword')},
    ({email, password}) => session.addEmail(email, password),
  );
  useDiscardGuard(form.started);
  return (
    <>
      <Notice
        icon="device"
        title={t('settings.account.onlyHere')}
        message={t('settings.account.why')}
      />
      <EmailField
        {...form.input('email')}
        hint={t('settings.account.emailHint')}
      />
      <PasswordField
        {...form.input('password')}
        label={t('common.password')}
        hint={t('settings.account.passwordHint', {min: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
      />
      {form.error && <ErrorState message={form.error} />}
      <Button
        label={t('settings.account.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
