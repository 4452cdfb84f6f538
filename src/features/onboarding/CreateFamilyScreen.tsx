import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorState,
  Screen,
  Text,
  TextField,
} from '../../shared/components';
import {PersonFields, usePersonFields} from '../../shared/forms/PersonFields';
import {useField} from '../../shared/forms/useField';
import {useForm} from '../../shared/forms/useForm';
import {useDiscardGuard, useServices} from '../../shared/hooks';

export function CreateFamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const form = useForm(
    {familyName: useField('familyName'), ...usePersonFields()},
    ({familyName, ...person}) => family.create(familyName, person),
  );
  useDiscardGuard(form.started);
  return (
    <Screen title={t('onboarding.choose.CreateFamily.title')}>
      <Text>{t('onboarding.create.intro')}</Text>
      <TextField
        {...form.input('familyName')}
        label={t('onboarding.create.name')}
        hint={t('onboarding.create.nameHint')}
        autoCapitalize="words"
      />
      <PersonFields form={form} />
      {form.error && <ErrorState message={form.error} />}
      <Button
        label={t('onboarding.create.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
