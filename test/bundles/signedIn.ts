import type {Roster} from '@kithbell/contract/roster';
import {HOUR} from '@kithbell/contract/time';
import type {StandInPhone} from './standInPhone';

export const CONFIG = {
  apiKey: 'demo',
  projectId: 'demo-kithbell',
  appId: 'demo',
  functionsUrl: 'https://functions.invalid',
};

const userId = 'user';

const rosterOn = ({platform}: StandInPhone): Roster => ({
  family: {
    id: 'family',
    name: 'Home',
    adminUserId: userId,
    planId: 'premium',
    deviceLimit: 10,
    departures: 0,
    revision: 1,
    createdAt: 0,
  },
  members: [
    {
      id: 'member',
      familyId: 'family',
      userId,
      displayName: 'Ana',
      role: 'admin',
      mode: 'full',
      vouched: true,
      modeSetBy: null,
      trustedRecipientIds: [],
      trustedNumberCount: 0,
      joinedAt: 0,
      signedOutAt: null,
      signInsEndedThrough: 0,
    },
  ],
  devices: [
    {
      id: 'device',
      memberId: 'member',
      userId,
      platform,
      model: 'Phone',
      addedAt: 0,
      secretHash: '',
      signedInAt: 0,
      silenceDueAt: null,
      pushToken: '',
      lastSeenAt: 0,
      permissions: {call: true, sms: true, web: true, notify: true},
      channels: {call: 'on', sms: 'on', web: 'on'},
      alertsWhileClosed: true,
      appliedMode: 'full',
      appliedListRevision: 0,
    },
  ],
});

/** Leaves on the phone what signing in to a premium family would have. */
export function storeSignIn(phone: StandInPhone) {
  const values = {
    deviceId: {id: 'device', secret: 'secret'},
    account: {userId, email: null},
    household: rosterOn(phone),
    settings: {setupDone: true},
  };
  for (const [key, value] of Object.entries(values)) {
    phone.databases.kithbell.set(key, JSON.stringify({format: 1, value}));
  }
  phone.databases['kithbell-auth'].set(
    `firebase:authUser:${CONFIG.apiKey}:[DEFAULT]`,
    JSON.stringify({
      uid: userId,
      emailVerified: false,
      isAnonymous: true,
      stsTokenManager: {
        accessToken: 'token',
        expirationTime: Date.now() + HOUR,
      },
    }),
  );
}
