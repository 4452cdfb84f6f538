import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import app from '../../app.json';
import {startRuntime, type Runtime} from '../services/runtime';
import {ConfigProblem} from './ConfigProblem';
import {createPhonePorts, type EntryPorts} from './phonePorts';

/**
 * Android runs JavaScript's timers in the background only during a headless
 * task. Kotlin starts and ends this one; it has nothing to do but last.
 */
function registerTimersTask(): void {
  AppRegistry.registerHeadlessTask(
    'KithbellTimers',
    () => () => new Promise(() => {}),
  );
}

/** Starts protection at once. The screens load only when one is opened, so a ringing call never waits for them. */
export function launchApp(
  loadScreens: () => ComponentType<{runtime: Runtime}>,
  ports: EntryPorts,
): void {
  registerTimersTask();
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
