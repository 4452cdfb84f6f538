import {createModelScorer} from '@kithbell/model';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {systemClock} from '../../src/services/core/systemClock';
import {startRuntime} from '../../src/services/runtime';
import {createEmulatedBackend} from '../emulatedBackend';
import {LOOPBACK} from '../emulatorAddress';
import {secretsIn} from '../standIns/memoryStorage';
import {steerFirestore} from '../standIns/phone/firestoreConnection';
import {webCryptography} from '../standIns/webCryptography';

const stage = window.parent.kithbellStage;
const slot = stage.slots[Number(window.name)]!;
const {device, storageName} = slot.state.getState();
const {network} = device.ports;

const onlineFetch = window.fetch.bind(window);
window.fetch = (...request): Promise<Response> => {
  if (String(request[0]).includes(`:${PREVIEW_RUN.ports.functions}/`)) {
    stage.catchUp.noteCall();
  }
  return network.isOnline()
    ? onlineFetch(...request)
    : Promise.reject(new TypeError('Airplane mode is on.'));
};

const runtime = startRuntime({
  ...device.ports,
  backend: createEmulatedBackend(LOOPBACK, PREVIEW_RUN.ports, {
    appName: storageName,
    persistence: () => browserLocalPersistence,
    prepareFirestore: firestore =>
      window.addEventListener(
        'pagehide',
        steerFirestore(firestore, network, stage.catchUp),
      ),
  }),
  clock: systemClock,
  cryptography: webCryptography,
  storage: createAsyncStorage(storageName),
  secrets: secretsIn(createAsyncStorage(`${storageName}-secrets`)),
  scorer: createModelScorer(),
  push: stage.push.gatewayFor(storageName, network.isOnline),
  billing: slot.billing,
});
slot.state.setState({runtime});

const root = createRoot(document.getElementById('root')!);
const render = (): void =>
  root.render(
    <App runtime={runtime} textScale={stage.state.getState().textScale} />,
  );
render();
window.addEventListener('pagehide', stage.state.subscribe(render));
