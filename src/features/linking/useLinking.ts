import {useEffect, useEffectEvent, useRef} from 'react';
import {useStore} from 'zustand';
import type {LinkAttempt} from '../../services/keys/types';
import {useAction, useServices, type Action} from '../../shared/hooks';

export interface Linking {
  /** `needless`: the phone has the key without this comparison, as after a fresh start. */
  step: LinkAttempt['step'] | 'needless';
  digits: string | null;
  begin: Action<[]>;
}

/** Joins a phone's comparison once. Only a person may retry, since each attempt gives the server a guess. */
export function useLinking(deviceId: string): Linking {
  const {core, keys} = useServices();
  const {attempts, linked, unlinkedDeviceIds} = useStore(keys.state);
  const hasKey =
    deviceId === core.identity.deviceId()
      ? linked
      : !unlinkedDeviceIds.includes(deviceId);
  const {step: reached = 'waiting', digits = null} = attempts[deviceId] ?? {};
  const step =
    hasKey && (reached === 'waiting' || reached === 'failed')
      ? 'needless'
      : reached;
  const begun = useRef(false);
  const begin = useAction(
    () => {
      begun.current = true;
      return keys.beginLink(deviceId);
    },
    {inline: true},
  );
  const beginByItself = useEffectEvent(begin.run);
  useEffect(() => {
    if (step === 'waiting' && !begun.current) {
      beginByItself();
    }
  }, [step]);
  return {step, digits, begin};
}
