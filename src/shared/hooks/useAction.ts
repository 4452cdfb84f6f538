import {useRef, useState} from 'react';
import {isRefusal} from '@kithbell/contract/errors';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/Toast';
import {describeError} from '../format/describeError';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is unfinished. */
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed, in the person's language. */
  error: string | null;
  clearError: () => void;
}

/**
 * Runs async work from a control. A failure shows as a toast, unless `inline`
 * says that the caller draws `error` itself, as a form or a sheet does.
 */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => unknown,
  {inline = false}: {inline?: boolean} = {},
): Action<Args> {
  const {t} = useTranslation();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...args);
    } catch (cause) {
      if (!isRefusal(cause)) {
        console.error(cause);
      }
      const message = describeError(t, cause);
      setError(message);
      if (!inline) {
        toast({message, failed: true});
      }
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy, error, clearError: () => setError(null)};
}
