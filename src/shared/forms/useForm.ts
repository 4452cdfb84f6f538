import {isRefusal} from '@kithbell/contract/errors';
import {useTranslation} from 'react-i18next';
import type {TextFieldProps} from '../components/TextField';
import {describeError} from '../format/describeError';
import {useAction} from '../hooks';
import type {Field} from './useField';

export type Fields<Values> = {[Name in keyof Values]: Field<Values[Name]>};

export interface Form<Name> {
  /** Spread onto that field's TextField. */
  input: (name: Name) => Omit<TextFieldProps, 'label'>;
  /** Something has been typed. */
  started: boolean;
  submit: () => void;
  busy: boolean;
  /** A failure that is no one field's. The next edit clears it. */
  error: string | null;
  clearError: () => void;
}

/** List the fields in the order that they show: the cursor goes to the first that is wrong. */
export function useForm<Values>(
  fields: Fields<Values>,
  send: (values: Values) => Promise<unknown>,
): Form<keyof Values> {
  const {t} = useTranslation();
  const names = Object.keys(fields) as Array<keyof Values>;
  const inOrder: Array<Field<unknown>> = names.map(name => fields[name]);

  async function checkAndSend(): Promise<void> {
    const read = inOrder.map(field => field.read());
    if (read.includes(undefined)) {
      return inOrder[read.indexOf(undefined)]?.focus();
    }
    const values = Object.fromEntries(
      names.map((name, at) => [name, read[at]]),
    );
    try {
      await send(values as Values);
    } catch (cause) {
      const refused = inOrder.find(
        ({refusals}) => isRefusal(cause) && refusals?.includes(cause.code),
      );
      if (!refused) {
        throw cause;
      }
      refused.setError(describeError(t, cause));
      refused.focus();
    }
  }
  const {run, busy, error, clearError} = useAction(checkAndSend, {
    inline: true,
  });

  return {
    input(name) {
      const {props} = fields[name];
      const next = inOrder[names.indexOf(name) + 1];
      return {
        ...props,
        onChangeText(text) {
          props.onChangeText(text);
          clearError();
        },
        onSubmitEditing: () => (next ? next.focus() : run()),
        ...(next && {enterKeyHint: 'next', submitBehavior: 'submit'}),
      };
    },
    started: inOrder.some(({props}) => props.value.trim() !== ''),
    submit: run,
    busy,
    error,
    clearError,
  };
}
