import type {ChannelStatus} from '@kithbell/contract/family';
import type {ProtectedChannel} from '@kithbell/contract/vocabulary';
import type {
  PermissionKind,
  PermissionStatus,
  WebFilterState,
} from '../../ports/Permissions';
import type {Service, Watched} from '../core/types';

export interface PermissionStep {
  kind: PermissionKind;
  status: Exclude<PermissionStatus, 'unavailable'> | 'skipped';
}

export interface CoverageState {
  /** The steps that this platform has, in the order to ask. */
  steps: PermissionStep[];
  channels: Record<ProtectedChannel, ChannelStatus>;
  /** Says why, when the web channel is `interrupted`. */
  webFilter: WebFilterState;
  alertsWhileClosed: boolean;
}

/** What is really on for this phone. It also reports that to the family. */
export interface Coverage extends Service {
  state: Watched<CoverageState>;
  request(kind: PermissionKind): Promise<void>;
  skip(kind: PermissionKind): Promise<void>;
  openSettings(kind: PermissionKind): Promise<void>;
}
