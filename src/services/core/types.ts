import type {CallName, CallReply, CallRequest} from '@kithbell/contract/calls';
import type {Refusal} from '@kithbell/contract/errors';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {i18n} from 'i18next';
import type {StoreApi} from 'zustand/vanilla';
import type {KeyPair} from '../../ports/Cryptography';
import type {Ports} from '../../ports/Ports';

export type Watched<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** Creating a service does no work. Every service loads, and then every service starts. */
export interface Service {
  /** Reads the phone's storage and nothing else: a ringing call waits for it. */
  load?(): Promise<void>;
  /** Begins listeners and timers, and may load Firebase. Calls and screens can use the service before it. */
  start?(): void;
}

/** Ends everything registered with it when the account's services stop. */
export interface Lifetime {
  readonly ended: boolean;
  onEnd(cleanUp: () => void): void;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, work: () => unknown): () => void;
  every(intervalMs: number, work: () => unknown): void;
  /** Runs on start, on reconnecting, on coming to the front and in background time, until cancelled. */
  onWake(work: () => unknown): () => void;
  /** Runs work that nobody awaits. A refusal is expected and dropped; any other failure is logged. */
  run(work: () => unknown): void;
  /** Resolves when no such work is running. */
  settled(): Promise<void>;
  /** Runs `effect` now and when the selected value changes (shallowly), undoing the previous run first. */
  follow<State, Selected>(
    store: Watched<State>,
    select: (state: State) => Selected,
    effect: (selected: Selected) => (() => void) | void,
  ): void;
}

export type Guard<Value> = (stored: unknown) => stored is Value;

/** Versioned JSON on the phone. A damaged value reads as missing. */
export interface LocalData {
  read<Value>(key: string, isValid: Guard<Value>): Promise<Value | undefined>;
  /** Every value whose key starts with `prefix`, by the rest of its key. */
  readAll<Value>(
    prefix: string,
    isValid: Guard<Value>,
  ): Promise<Map<string, Value>>;
  /**
   * Saves the values together and in order; `undefined` removes a key. On
   * failure it rejects with `saveFailed`, and keeps trying in the background.
   */
  write(changes: Record<string, unknown>): Promise<void>;
  /** Whether something is still waiting to be saved after a failure. */
  state: Watched<{saveFailing: boolean}>;
}

export interface Server {
  /** Rejects with a Refusal: `unavailable` when offline, out of time or the reply is lost. */
  call<Name extends CallName>(
    name: Name,
    input: CallRequest<Name>,
    options?: {timeoutMs?: number},
  ): Promise<CallReply<Name>>;
}

/** This installation, under this account. */
export interface Identity {
  deviceId(): string;
  /** Proves the id to the server. */
  deviceSecret(): string;
  /** Made on first use. */
  keyPair(): Promise<KeyPair>;
}

export interface OutboxOptions<Item> {
  name: string;
  isValid: Guard<Item>;
  /** Must be safe to repeat: a lost reply sends the item again. */
  send(item: Item): Promise<void>;
  /** The server said no for good, and the item has been dropped. */
  onRefused?(item: Item, refusal: Refusal): void;
}

/** A stored queue, sent in order. It waits out `unavailable`, `rateLimited`, `unauthenticated`, `conflict` and `notLinked`. */
export interface Outbox<Item> extends Required<Service> {
  state: Watched<{items: readonly Item[]}>;
  /** The item is in `state` at once, and stored when this resolves. */
  add(item: Item): Promise<void>;
  /** Tries now, and resolves when the queue is empty or must wait. */
  flush(): Promise<void>;
}

export type WipeReason = 'signedOut' | 'deleted' | 'left' | 'removed';

/** What every service is built on. */
export interface Core {
  ports: Ports;
  lifetime: Lifetime;
  data: LocalData;
  server: Server;
  identity: Identity;
  i18n: i18n;
  /** The phone's clock, corrected by the server's last reply. */
  now(): Instant;
  newId(): string;
  /** Stops these services, signs out, erases the phone and starts new ones. */
  wipe(reason: WipeReason): Promise<void>;
}
