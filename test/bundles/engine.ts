import {createContext, runInContext, type Script} from 'node:vm';
import type {StandInPhone} from './standInPhone';

/** What V8 has and Hermes lacks. */
const MISSING = [
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Locale',
  'Intl.ListFormat',
  'Intl.DisplayNames',
  'Intl.Segmenter',
];

/** Runs a bundle with only the globals that Hermes and React Native's host give it. */
export function runBundle(bundle: Script, {modules, events}: StandInPhone) {
  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule(name: string, load: () => {emit(): void}) {
      if (name === 'RCTDeviceEventEmitter') {
        events.on('device', (...event: []) => load().emit(...event));
      }
    },
    HermesInternal: {hasPromise: () => true},
    nativeModuleProxy: modules,
    // Errors also go to `ExceptionsManager`, which keeps them.
    nativeLoggingHook() {},
    setTimeout: (run: () => void, ms: number) => +setTimeout(run, ms).unref(),
    setInterval: (run: () => void, ms: number) => +setInterval(run, ms).unref(),
    clearTimeout,
    clearInterval,
    TextEncoder,
    atob,
    btoa,
  });
  runInContext(MISSING.map(name => `delete ${name};`).join(''), context);
  bundle.runInContext(context);
}
