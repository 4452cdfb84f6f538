import type {PermissionKind} from '../../ports/Permissions';
import type {PermissionStep} from '../../services/coverage/types';
import type {IconName} from '../../shared/components';
import type {Look} from '../../shared/verdict/looks';

export const PERMISSION_ICON: Record<PermissionKind, IconName> = {
  call: 'phone',
  contacts: 'contacts',
  sms: 'message',
  chatMessages: 'send',
  web: 'globe',
  notify: 'bell',
  background: 'battery',
};

export const STEP_LOOK: Record<PermissionStep['status'], Partial<Look>> = {
  granted: {icon: 'check', tone: 'good'},
  denied: {icon: 'close', tone: 'danger'},
  skipped: {tone: 'warning'},
  notAsked: {tone: 'neutral'},
  unknown: {icon: 'question', tone: 'neutral'},
};
