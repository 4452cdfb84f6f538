import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Contact = {name: string; number: string};

export type WakeUpEvent = {eventId: number};

export interface Spec extends TurboModule {
  /** The system gave the app background time, which lasts until `finishWakeUp`. */
  readonly onWakeUp: CodegenTypes.EventEmitter<WakeUpEvent>;
  /** `takeSharedText` has something new. */
  readonly onTextShared: CodegenTypes.EventEmitter<void>;

  /** A language tag, such as `en-US`. */
  getLocale(): string;
  /** Upper-case ISO codes; empty when the platform does not tell. */
  getSimRegions(): string[];
  pickContact(): Promise<Contact | null>;
  /** What another app shared, once. */
  takeSharedText(): Promise<string | null>;

  /** Wake-ups wait until this is called. */
  listenForWakeUps(): void;
  finishWakeUp(eventId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KithbellPhone');
