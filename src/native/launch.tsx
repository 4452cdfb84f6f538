import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import app from '../../app.json';
import {startRuntime, type Runtime} from '../services/runtime';
import {ConfigProblem} from './ConfigProblem';
import {createPhonePorts, type EntryPorts} from './phonePorts';
import NativeTimers from './specs/NativeTimersAndroid';
import {createTimers} from './timers';

/** Starts protection at once. The screens load only when one is opened, so a ringing call never waits for them. */
export function launchApp(
  loadScreens: () => ComponentType<{runtime: Runtime}>,
  ports: EntryPorts,
): void {
  if (NativeTimers) {
    Object.assign(globalThis, createTimers(NativeTimers, clearTimeout));
  }
  const runtime = startRuntime({...createPhonePorts(), ...ports});
  AppRegistry.registerComponent(app.name, () => {
    const App = loadScreens();
    return () => <App runtime={runtime} />;
  });
}

export function launchConfigProblem(problem: string): void {
  AppRegistry.registerComponent(app.name, () => () => (
    <ConfigProblem problem={problem} />
  ));
}
