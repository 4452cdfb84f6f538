import {useRef, useState, type Ref} from 'react';
import type {RefusalCode} from '@kithbell/contract/errors';
import {
  checkField,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type FieldName,
} from '@kithbell/contract/forms';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {Parsed} from '../../domain/types';
import {describeProblem} from '../i18n/describeVerdict';

export interface Field<Value> {
  /** Spread onto a TextField. */
  props: {
    ref: Ref<TextInput>;
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
  };
  /** The clean value; or undefined, with the cause shown beside the field. */
  read: () => Value | undefined;
  setError: (error: string | null) => void;
  focus: () => void;
  /** The server's refusals that are about this field. */
  refusals?: RefusalCode[];
}

const LIMITS = {
  maxName: MAX_NAME_LENGTH,
  minPassword: MIN_PASSWORD_LENGTH,
  maxPassword: MAX_PASSWORD_LENGTH,
};

const REFUSALS: Partial<Record<FieldName, RefusalCode[]>> = {
  inviteCode: ['codeUnknown', 'codeExpired', 'codeUsed'],
  email: ['emailInUse'],
};

function worded<Value, Problem>(
  checked: {value: Value} | {problem: Problem},
  describe: (problem: Problem) => string,
): {value: Value} | {error: string} {
  return 'value' in checked ? checked : {error: describe(checked.problem)};
}

export function useCheckedField<Value>(
  check: (text: string) => {value: Value} | {error: string},
  initial = '',
): Field<Value> {
  const ref = useRef<TextInput>(null);
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  return {
    props: {
      ref,
      value,
      error,
      onChangeText(text) {
        setValue(text);
        setError(null);
      },
    },
    read() {
      const checked = check(value);
      setError('error' in checked ? checked.error : null);
      return 'value' in checked ? checked.value : undefined;
    },
    setError,
    focus: () => ref.current?.focus(),
  };
}

/** An input whose rules the server shares. */
export function useField(name: FieldName, initial = ''): Field<string> {
  const {t} = useTranslation();
  const field = useCheckedField(
    text =>
      worded(checkField(name, text), problem =>
        t(`common.field.${problem}`, LIMITS),
      ),
    initial,
  );
  return {...field, refusals: REFUSALS[name]};
}

/** An input for a number, link or sender. */
export function useParsedField<Value>(
  parse: (text: string) => Parsed<Value>,
): Field<Value> {
  const {t} = useTranslation();
  return useCheckedField(text =>
    worded(parse(text), problem => describeProblem(t, problem)),
  );
}
