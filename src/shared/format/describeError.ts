import type {TFunction} from 'i18next';
import errors from '../i18n/en/errors.json';

function hasKnownCode(error: unknown): error is {code: keyof typeof errors} {
  return (
    error instanceof Error && 'code' in error && String(error.code) in errors
  );
}

/** A sentence for anything that a service can throw. */
export function describeError(t: TFunction, error: unknown): string {
  return t(hasKnownCode(error) ? `errors.${error.code}` : 'errors.unexpected');
}
