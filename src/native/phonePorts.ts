import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {getManufacturerSync, getModel} from 'react-native-device-info';
import type {Ports} from '../ports/Ports';
import {systemClock} from '../services/core/systemClock';
import {listenForAppLinks} from './appLinks';
import {callDirectoryOf} from './callDirectory';
import {handoff} from './handoff';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {permissions} from './permissions';
import {createScreening} from './screening';
import NativePhone from './specs/NativePhone';
import NativeScreening from './specs/NativeScreening';
import {withAnyNumberOfKeys} from './storage';
import {cryptography, secrets} from './vault';
import {wakeups} from './wakeups';

/** What an entry point chooses. The phone supplies the rest. */
export type EntryPorts = Pick<Ports, 'backend' | 'scorer' | 'push' | 'billing'>;

export function createPhonePorts(): Omit<Ports, keyof EntryPorts> {
  return {
    clock: systemClock,
    cryptography,
    handoff: {...handoff, onAppLink: listenForAppLinks()},
    network: createNetwork(),
    notifier: createNotifier(),
    permissions,
    phone: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      // Getters, so that a ringing call does not wait for their library.
      get model() {
        return getModel();
      },
      get manufacturer() {
        return getManufacturerSync();
      },
      locale: NativePhone.getLocale(),
      simRegions: () => NativePhone.getSimRegions(),
    },
    screening: createScreening(
      NativeScreening,
      Platform.select({ios: callDirectoryOf}),
    ),
    secrets,
    storage: withAnyNumberOfKeys(createAsyncStorage('kithbell')),
    wakeups,
  };
}
