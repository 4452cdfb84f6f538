import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../components/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
