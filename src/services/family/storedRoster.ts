import {
  CHANNEL_STATUSES,
  type Device,
  type Family,
  type Member,
} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import {MODES, PLATFORMS} from '@kithbell/contract/vocabulary';
import {
  arrayOf,
  isBoolean,
  isNumber,
  isString,
  nullOr,
  oneOf,
  shapeOf,
} from '../core/guards';

const isFamily = shapeOf<Family>({
  id: isString,
  name: isString,
  adminUserId: isString,
  planId: oneOf(['free', 'premium']),
  deviceLimit: isNumber,
  departures: isNumber,
  revision: isNumber,
  createdAt: isNumber,
});

const isMember = shapeOf<Member>({
  id: isString,
  familyId: isString,
  userId: isString,
  displayName: isString,
  role: oneOf(['admin', 'member']),
  mode: oneOf(MODES),
  vouched: isBoolean,
  modeSetBy: nullOr(isString),
  trustedRecipientIds: arrayOf(isString),
  trustedNumberCount: isNumber,
  joinedAt: isNumber,
  signedOutAt: nullOr(isNumber),
  signInsEndedThrough: isNumber,
});

const isStatus = oneOf(CHANNEL_STATUSES);

const isDevice = shapeOf<Device>({
  id: isString,
  memberId: isString,
  userId: isString,
  platform: oneOf(PLATFORMS),
  model: isString,
  addedAt: isNumber,
  secretHash: isString,
  signedInAt: isNumber,
  silenceDueAt: nullOr(isNumber),
  pushToken: isString,
  lastSeenAt: isNumber,
  permissions: shapeOf<Device['permissions']>({
    call: isBoolean,
    sms: isBoolean,
    web: isBoolean,
    notify: isBoolean,
  }),
  channels: shapeOf<Device['channels']>({
    call: isStatus,
    sms: isStatus,
    web: isStatus,
  }),
  alertsWhileClosed: isBoolean,
  appliedMode: nullOr(oneOf(MODES)),
  appliedListRevision: isNumber,
});

export const isRoster = shapeOf<Roster>({
  family: isFamily,
  members: arrayOf(isMember),
  devices: arrayOf(isDevice),
});
