import type {HealthReport} from '@kithbell/contract/family';

export const ALL_ON: HealthReport = {
  pushToken: '',
  permissions: {call: true, sms: true, web: true, notify: true},
  channels: {call: 'on', sms: 'on', web: 'on'},
  alertsWhileClosed: true,
  appliedMode: 'full',
  appliedListRevision: 0,
};
