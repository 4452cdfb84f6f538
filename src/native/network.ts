import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {Network} from '../ports/Backend';
import {onForeground} from './foreground';

export function createNetwork(): Network {
  // Left on, the probe would contact Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // Until the platform says otherwise, a lookup is worth trying.
  const online = createStore<boolean>(() => true);
  NetInfo.addEventListener(({isConnected}) =>
    online.setState(isConnected !== false),
  );
  // iOS reports no changes while the app is in the background.
  onForeground(NetInfo.refresh);
  return {isOnline: online.getState, onChange: online.subscribe};
}
