import type {Permissions, PhoneStatus} from '../ports/Permissions';
import {onForeground} from './foreground';
import NativeAccess from './specs/NativeAccess';
import {removerOf} from './subscriptions';

export const permissions: Permissions = {
  async status() {
    const {webFilter, staysAwake, ...statuses} = await NativeAccess.getStatus();
    return {permissions: statuses, webFilter, staysAwake} as PhoneStatus;
  },
  request: kind => NativeAccess.request(kind),
  openSettings: kind => NativeAccess.openSettings(kind),
  onChange: listener =>
    removerOf(onForeground(listener), NativeAccess.onStatusChange(listener)),
};
