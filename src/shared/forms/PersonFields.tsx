import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseNumber} from '../../domain/numbers';
import type {Person} from '../../services/family/types';
import {TextField} from '../components';
import {useRegion} from '../hooks';
import {useField, useParsedField, type Field} from './useField';

interface PersonForm {
  name: Field<string>;
  number: Field<string | null>;
  started: boolean;
  read: () => Person | undefined;
}

export function usePersonForm(): PersonForm {
  const region = useRegion();
  const name = useField('personName');
  const number = useParsedField<string | null>(text =>
    text.trim() ? parseNumber(text, region) : {value: null},
  );
  return {
    name,
    number,
    started: Boolean(name.props.value || number.props.value),
    read() {
      const [displayName, ownNumber] = [name.read(), number.read()];
      return displayName === undefined || ownNumber === undefined
        ? undefined
        : {displayName, ownNumber};
    },
  };
}

/** The name and own number that both creating and joining a family ask for. */
export function PersonFields({form}: {form: PersonForm}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        {...form.name.props}
        label={t('onboarding.person.name')}
        hint={t('onboarding.person.nameHint')}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <TextField
        {...form.number.props}
        label={t('onboarding.person.number')}
        hint={t('onboarding.person.numberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
