import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type DueEvent = {timerId: number};

/** Timers that need no screen. Each fires once. */
export interface Spec extends TurboModule {
  readonly onDue: CodegenTypes.EventEmitter<DueEvent>;

  start(timerId: number, delayMs: number): void;
  cancel(timerId: number): void;
}

export default TurboModuleRegistry.get<Spec>('KithbellTimers');
