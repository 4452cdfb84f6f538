import type {Instant} from '@kithbell/contract/vocabulary';
import type {CheckEvent, Parsed} from '../../domain/types';
import type {ScreeningHandlers} from '../../ports/Screening';
import type {Service, Watched} from '../core/types';

export interface Protection extends Service {
  /** Until `emergencyUntil`, only hand-made Blocklist entries block calls. */
  state: Watched<{emergencyUntil: Instant}>;
  /** The runtime attaches these to the platform as soon as every service has loaded. */
  handlers: ScreeningHandlers;
  /** Scam Check: works out what was typed, checks it and records the event. */
  check(typed: string): Promise<Parsed<CheckEvent>>;
  /** Reports the event's target as a scam and tells the family. */
  flag(event: CheckEvent): Promise<void>;
  /** Marks the target safe, and votes safe if the community lists it. */
  reportFalseAlarm(event: CheckEvent): Promise<void>;
}
