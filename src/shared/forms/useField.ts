import {useState} from 'react';
import {
  checkField,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type FieldName,
} from '@kithbell/contract/forms';
import {useTranslation} from 'react-i18next';
import type {Parsed} from '../../domain/types';
import {describeProblem} from '../i18n/describeVerdict';

export interface Field<Value> {
  /** Spread onto a TextField. */
  props: {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
  };
  /** The clean value; or undefined, with the cause shown beside the field. */
  read: () => Value | undefined;
}

const LIMITS = {
  maxName: MAX_NAME_LENGTH,
  minPassword: MIN_PASSWORD_LENGTH,
  maxPassword: MAX_PASSWORD_LENGTH,
};

function useCheckedText<Value, Problem>(
  initial: string,
  check: (text: string) => {value: Value} | {problem: Problem},
  describe: (problem: Problem) => string,
): Field<Value> {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  return {
    props: {
      value,
      error,
      onChangeText(text) {
        setValue(text);
        setError(null);
      },
    },
    read() {
      const checked = check(value);
      setError('problem' in checked ? describe(checked.problem) : null);
      return 'value' in checked ? checked.value : undefined;
    },
  };
}

/** An input whose rules the server shares. */
export function useField(name: FieldName, initial = ''): Field<string> {
  const {t} = useTranslation();
  return useCheckedText(
    initial,
    text => checkField(name, text),
    problem => t(`common.field.${problem}`, LIMITS),
  );
}

/** An input for a number, link or sender. */
export function useParsedField<Value>(
  parse: (text: string) => Parsed<Value>,
  initial = '',
): Field<Value> {
  const {t} = useTranslation();
  return useCheckedText(initial, parse, problem => describeProblem(t, problem));
}
