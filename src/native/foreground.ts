import {AppState} from 'react-native';
import type {Subscription} from './subscriptions';

export function onForeground(listener: () => void): Subscription {
  return AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
}
