import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseNumber} from '../../domain/numbers';
import type {Person} from '../../services/family/types';
import {TextField} from '../components';
import {useRegion} from '../hooks';
import {useField, useParsedField} from './useField';
import type {Fields, Form} from './useForm';

export function usePersonFields(): Fields<Person> {
  const region = useRegion();
  return {
    displayName: useField('personName'),
    ownNumber: useParsedField<string | null>(text =>
      text.trim() ? parseNumber(text, region) : {value: null},
    ),
  };
}

/** The name and own number that both creating and joining a family ask for. */
export function PersonFields({form}: {form: Form<keyof Person>}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        {...form.input('displayName')}
        label={t('onboarding.person.name')}
        hint={t('onboarding.person.nameHint')}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <TextField
        {...form.input('ownNumber')}
        label={t('onboarding.person.number')}
        hint={t('onboarding.person.numberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
