import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import type {LinkAttempt} from '../../services/keys/types';
import {useAction, useServices, type Action} from '../../shared/hooks';

export interface Linking {
  /** `needless`: the phone has the key without a comparison, as after a fresh start. */
  step: LinkAttempt['step'] | 'needless';
  digits: string | null;
  begin: Action<[]>;
}

/** Joins a phone's comparison as the screen opens. A failed one waits for a person to retry it. */
export function useLinking(deviceId: string): Linking {
  const {keys} = useServices();
  const {attempts, unlinkedDeviceIds} = useStore(keys.state);
  const attempt = attempts[deviceId];
  const step =
    attempt?.step ??
    (unlinkedDeviceIds.includes(deviceId) ? 'waiting' : 'needless');
  const begin = useAction(() => keys.beginLink(deviceId), {inline: true});
  const onOpen = useEffectEvent(() => {
    if (step === 'waiting') {
      begin.run();
    }
  });
  useEffect(() => onOpen(), [deviceId]);
  return {step, digits: attempt?.digits ?? null, begin};
}
