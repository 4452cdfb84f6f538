import type {Instant} from '@kithbell/contract/vocabulary';
import type {CallTable, ProtectionSnapshot} from '../domain/snapshot';

interface FromNetwork {
  /** Null for a hidden number. */
  from: string | null;
  /** The receiving SIM's region; every SIM's when it is not known which; empty with none. */
  regions: string[];
}

export interface IncomingCall extends FromNetwork {
  forgedCallerId: boolean;
  /** The platform says that this is an emergency number. */
  emergency: boolean;
  /** How long is left to answer. */
  budgetMs: number;
  /** What the call table did with a call that the app started too late to answer. */
  settled?: 'allow' | 'block';
  /** What the call table will do with it once `budgetMs` has run out. */
  ifLate?: 'allow' | 'block';
}

export interface IncomingText extends FromNetwork {
  /** The parts of one message, in order. */
  parts: string[];
  /** One message can arrive both ways. From a notification, `from` may be a contact's name. */
  via: 'sms' | 'notification';
  /** When `from` is a name: every number on that contact's card. */
  contactNumbers?: string[];
}

export interface ScreeningHandlers {
  onCall(call: IncomingCall): Promise<'allow' | 'block'>;
  /** `dismiss` removes the messaging app's notification. */
  onText(text: IncomingText): Promise<'allow' | 'dismiss'>;
  onHost(host: string): Promise<'allow' | 'block'>;
  onOutgoingCall(number: string, emergency: boolean): Promise<void>;
}

/** A page that the browser extension stopped while the app was not running. */
export interface StoppedPage {
  url: string;
  at: Instant;
}

export interface BackgroundWork {
  webFilter: boolean;
  /** Keep listening for the family's changes and alerts while closed. */
  stayAwake: boolean;
  /** For the lasting notification that Android requires. */
  notice: {channelName: string; title: string; body: string};
}

/** The platform's hooks for calls, texts and pages. */
export interface Screening {
  /** Events that came earlier are delivered now. Returns a function that detaches. */
  attach(handlers: ScreeningHandlers): () => void;
  setBackgroundWork(work: BackgroundWork): Promise<void>;
  publishCallTable(table: CallTable): Promise<void>;
  /** For iOS's extensions. `changedShards` holds watch-list shards by index. */
  publishSnapshot(
    snapshot: ProtectionSnapshot,
    changedShards: Record<number, string>,
  ): Promise<void>;
  /** Drops the answers that the web filter remembers. */
  forgetHosts(): Promise<void>;
  takeStoppedPages(): Promise<StoppedPage[]>;
  /** Stops background work and deletes all that was published. */
  reset(): Promise<void>;
}
