import {createContext, useContext} from 'react';
import type {WipeReason} from '../../services/core/types';

export const WipeReasonContext = createContext<WipeReason | null>(null);

/** Why this phone is empty again, when it has just been wiped. */
export function useWipeReason(): WipeReason | null {
  return useContext(WipeReasonContext);
}
