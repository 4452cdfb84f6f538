import {useSyncExternalStore} from 'react';
import {useServices} from './useServices';

export function useOnline(): boolean {
  const {onChange, isOnline} = useServices().core.ports.network;
  return useSyncExternalStore(onChange, isOnline);
}
