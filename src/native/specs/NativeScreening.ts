import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type CallEvent = {
  eventId: number;
  from: string | null;
  regions: string[];
  forgedCallerId: boolean;
  emergency: boolean;
  /** By the phone's clock, since the event may wait for a busy JavaScript thread. */
  answerBy: number;
  /** `allow` or `block`: what the call table does after that. */
  ifLate: string | null;
  /** `allow` or `block` when time ran out and the call table has answered already. */
  settled: string | null;
};

export type TextEvent = {
  eventId: number;
  from: string | null;
  regions: string[];
  parts: string[];
  fromNotification: boolean;
  /** The numbers on the sender's contact card, when `from` is a name. */
  contactNumbers: string[];
};

export type HostEvent = {eventId: number; host: string};

export type OutgoingCallEvent = {
  eventId: number;
  to: string;
  emergency: boolean;
};

type PageStop = {url: string; at: number};

/** The hooks for calls, texts and pages. Only Android sends the events. */
export interface Spec extends TurboModule {
  readonly onCall: CodegenTypes.EventEmitter<CallEvent>;
  readonly onText: CodegenTypes.EventEmitter<TextEvent>;
  readonly onHost: CodegenTypes.EventEmitter<HostEvent>;
  readonly onOutgoingCall: CodegenTypes.EventEmitter<OutgoingCallEvent>;

  /** Events wait in a queue while nobody listens. */
  setListening(listening: boolean): void;
  /** `action` is `allow`, `block` or `dismiss`. */
  answer(eventId: number, action: string): void;

  /** Resolves once the work has started or failed to. */
  setBackgroundWork(
    webFilter: boolean,
    stayAwake: boolean,
    channelName: string,
    title: string,
    body: string,
  ): Promise<void>;
  /** As JSON: a `CallTable` on Android, and a `CallDirectory` on iOS. */
  publishCallTable(json: string): Promise<void>;
  /** A `ProtectionSnapshot` as JSON, and the changed shards as a JSON object by index. */
  publishSnapshot(json: string, shardsJson: string): Promise<void>;
  forgetHosts(): Promise<void>;
  takeStoppedPages(): Promise<PageStop[]>;
  reset(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KithbellScreening');
