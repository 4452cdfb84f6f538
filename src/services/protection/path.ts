import type {Needs} from '../Services';
import type {Checker} from './checker';
import type {EmergencyWindow} from './emergencyWindow';
import type {Outcomes} from './outcomes';

export type ProtectionNeeds = Needs<
  | 'settings'
  | 'family'
  | 'lists'
  | 'alerts'
  | 'reputation'
  | 'reports'
  | 'activity'
>;

/** The steps that calls, texts, pages and Scam Check share. */
export interface Path extends ProtectionNeeds {
  checker: Checker;
  outcomes: Outcomes;
  emergencyWindow: EmergencyWindow;
}
