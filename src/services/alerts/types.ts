import type {Alert, AlertKind} from '@kithbell/contract/alerts';
import type {Action, CheckEvent, ReasonCode, Subject} from '../../domain/types';
import type {Service, Watched} from '../core/types';

/** The sealed part of an alert. It never holds a message's words. */
export interface AlertDetails {
  sender: Subject | null;
  domains: string[];
  /** What "Block for the whole family" acts on. */
  target: Subject | null;
  reasons: ReasonCode[];
  action: Action;
}

export type Answer = 'scam' | 'safe';

export interface InboxAlert extends Pick<
  Alert,
  | 'id'
  | 'memberId'
  | 'deviceId'
  | 'kind'
  | 'channel'
  | 'verdict'
  | 'state'
  | 'count'
  | 'resolvedBy'
  | 'createdAt'
> {
  details: AlertDetails | null;
  /** There are details that have yet to follow, or that this phone cannot open. */
  detailsLocked: boolean;
  note: string | null;
  /** What the person who resolved it thinks. */
  answer: Answer | null;
  /** Still in this phone's outbox. */
  unsent: boolean;
}

export interface InboxState {
  status: 'loading' | 'ready' | 'error';
  /** Newest first. A child sees only their own. */
  alerts: readonly InboxAlert[];
  hasMore: boolean;
  /** New alerts about other members. */
  unread: number;
}

export interface Alerts extends Service {
  state: Watched<InboxState>;
  /** Both resolve to the alert's id once it is stored in the outbox. */
  raise(
    kind: Extract<
      AlertKind,
      'scam' | 'kidBlock' | 'followUp' | 'question' | 'flagged'
    >,
    event: CheckEvent,
  ): Promise<string>;
  signal(
    kind: Extract<AlertKind, 'help' | 'emergencyCall' | 'test'>,
  ): Promise<string>;
  /** Also retries after an error. */
  loadMore(): Promise<void>;
  markSeen(alertId: string): Promise<void>;
  resolve(alertId: string, note: string, answer?: Answer): Promise<void>;
}
