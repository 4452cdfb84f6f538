// What debug builds load: a real phone's hooks, against the emulators of `npm run dev`.
import {createModelScorer} from '@kithbell/model';
import {getUniqueIdSync} from 'react-native-device-info';
import {authPersistence} from '../../src/native/authPersistence';
import {launchApp} from '../../src/native/launch';
import {createEmulatedBackend} from '../emulatedBackend';
import {DEV_PORT, LOOPBACK, portsFrom} from '../emulatorAddress';
import {createLocalBilling} from '../standIns/localBilling';
import {createLocalPush} from '../standIns/localPush';

launchApp(() => require('../../App').App, {
  backend: createEmulatedBackend(LOOPBACK, portsFrom(DEV_PORT), {
    persistence: authPersistence,
  }),
  scorer: createModelScorer(),
  push: createLocalPush().gatewayFor(getUniqueIdSync()),
  billing: createLocalBilling(),
});
