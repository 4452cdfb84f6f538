import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {Network} from '../ports/Backend';
import {onForeground} from './foreground';

export function createNetwork(): Network {
  // Left on, the probe would contact Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // Until the platform says otherwise, a lookup is worth trying.
  const online = createStore<boolean>(() => true);
  // Not `isConnected`: Android gives false while it does not know yet, as when a call starts the app.
  NetInfo.addEventListener(({type}) =>
    online.setState(type !== NetInfoStateType.none),
  );
  // iOS reports no changes while the app is in the background.
  onForeground(NetInfo.refresh);
  return {isOnline: online.getState, onChange: online.subscribe};
}
