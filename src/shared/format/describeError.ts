import {isRefusal} from '@kithbell/contract/errors';
import type {TFunction} from 'i18next';

/** A sentence for anything that a service can throw. */
export function describeError(t: TFunction, error: unknown): string {
  return t(isRefusal(error) ? `errors.${error.code}` : 'errors.unexpected');
}
