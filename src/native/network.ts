import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import type {Network} from '../ports/Backend';
import {onForeground} from './foreground';

export function createNetwork(): Network {
  const {none, unknown} = NetInfoStateType;
  // Left on, the probe would contact Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const connection = createStore<NetInfoStateType>(() => unknown);
  // Not `isConnected`: Android gives false while it does not know yet, as when a call starts the app.
  NetInfo.addEventListener(({type}) => connection.setState(type));
  // iOS reports no changes while the app is in the background.
  onForeground(NetInfo.refresh);
  return {
    // Until the platform says otherwise, a lookup is worth trying.
    isOnline: () => connection.getState() !== none,
    // Going from Wi-Fi to mobile data counts: open connections die, and what failed may now work.
    onChange: listener =>
      connection.subscribe((now, before) => {
        if (before !== unknown || now === none) {
          listener(now !== none);
        }
      }),
  };
}
