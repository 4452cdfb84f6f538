import {useEffect, useReducer} from 'react';
import {MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import {useServices} from './useServices';

/** The time, with a new render each minute. */
export function useNow(): Instant {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, MINUTE);
    return () => clearInterval(timer);
  }, []);
  return useServices().core.now();
}
