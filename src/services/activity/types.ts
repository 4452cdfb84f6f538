import type {CheckEvent} from '../../domain/types';
import type {Service, Watched} from '../core/types';

export interface DayCounts {
  blockedCalls: number;
  flaggedTexts: number;
  stoppedPages: number;
}

export interface ActivityState {
  status: 'loading' | 'ready' | 'error';
  /** Newest first. */
  events: readonly CheckEvent[];
  today: DayCounts;
}

export interface Activity extends Service {
  state: Watched<ActivityState>;
  /** Adds the event, or replaces the one with its id. */
  save(event: CheckEvent): Promise<void>;
  /** The events, once the history has been read. */
  history(): Promise<readonly CheckEvent[]>;
  /** Reads the history again after an error. */
  reload(): Promise<void>;
}
