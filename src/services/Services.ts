import type {Activity} from './activity/types';
import type {Alerts} from './alerts/types';
import type {Core} from './core/types';
import type {Coverage} from './coverage/types';
import type {FamilyService} from './family/types';
import type {FamilyKeys} from './keys/types';
import type {Lists} from './lists/types';
import type {Plan} from './plan/types';
import type {Protection} from './protection/types';
import type {Reports} from './reports/types';
import type {ReputationService} from './reputation/types';
import type {Session} from './session/types';
import type {Settings} from './settings/types';
import type {TipProgress} from './tips/types';

/** One account's services, in the order that they are made. Each uses only those above it. */
export interface Services {
  core: Core;
  settings: Settings;
  tips: TipProgress;
  session: Session;
  family: FamilyService;
  plan: Plan;
  keys: FamilyKeys;
  lists: Lists;
  alerts: Alerts;
  coverage: Coverage;
  reputation: ReputationService;
  reports: Reports;
  activity: Activity;
  protection: Protection;
}

/** A service's dependencies: the core, and the services that it names. */
export type Needs<Name extends keyof Services = never> = Pick<
  Services,
  'core' | Name
>;
