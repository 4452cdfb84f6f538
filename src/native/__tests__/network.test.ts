import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../network';

jest.mock('react-native', () => ({AppState: {addEventListener() {}}}));
jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: {none: 'none', unknown: 'unknown'},
  configure() {},
  addEventListener: jest.fn(),
}));

test.each([
  ['learning of a connection at launch is no change', ['unknown', 'wifi'], []],
  ['learning that there is none is', ['none'], [false]],
  ['a weaker signal is no change', ['wifi', 'wifi'], []],
  ['a lost connection returns', ['wifi', 'none', 'wifi'], [false, true]],
  ['going from Wi-Fi to mobile data reconnects', ['wifi', 'cellular'], [true]],
])('%s', (_name, types, wanted) => {
  const network = createNetwork();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const heard = [];
  network.onChange(online => heard.push(online));
  types.forEach(type => report({type}));
  expect(heard).toEqual(wanted);
  expect(network.isOnline()).toBe(wanted.at(-1) ?? true);
});
