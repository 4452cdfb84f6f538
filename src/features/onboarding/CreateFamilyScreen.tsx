import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorState,
  Screen,
  Text,
  TextField,
} from '../../shared/components';
import {PersonFields, usePersonForm} from '../../shared/forms/PersonFields';
import {useField} from '../../shared/forms/useField';
import {useAction, useDiscardGuard, useServices} from '../../shared/hooks';

export function CreateFamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {family} = useServices();
  const nameField = useField('familyName');
  const personForm = usePersonForm();
  const create = useAction(
    async () => {
      const [name, person] = [nameField.read(), personForm.read()];
      if (name && person) {
        await family.create(name, person);
      }
    },
    {inline: true},
  );
  useDiscardGuard(nameField.props.value !== '' || personForm.started);
  return (
    <Screen title={t('onboarding.choose.CreateFamily.title')}>
      <Text>{t('onboarding.create.intro')}</Text>
      <TextField
        {...nameField.props}
        label={t('onboarding.create.name')}
        hint={t('onboarding.create.nameHint')}
        autoCapitalize="words"
      />
      <PersonFields form={personForm} />
      {create.error && <ErrorState message={create.error} />}
      <Button
        label={t('onboarding.create.submit')}
        busy={create.busy}
        onPress={create.run}
      />
    </Screen>
  );
}
