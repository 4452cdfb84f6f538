import type {Device, Member} from '@kithbell/contract/family';
import {phonesOf, type Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';
import {
  healthProblems,
  type HealthProblem,
} from '../../services/coverage/health';

export type HealthStatus =
  'protected' | 'callsAndTexts' | 'unconfirmed' | 'attention' | 'unprotected';

export type Concern = HealthProblem['kind'] | 'unlinked';

export interface PhoneHealth {
  device: Device;
  /** Worst first, each kind once. */
  concerns: Concern[];
  channels: Device['channels'];
}

export interface MemberHealth {
  status: HealthStatus;
  phones: PhoneHealth[];
}

/** What a silent phone last said is never shown as On. */
const UNHEARD: Device['channels'] = {
  call: 'unconfirmed',
  sms: 'unconfirmed',
  web: 'unconfirmed',
};

function statusOf(phones: PhoneHealth[]): HealthStatus {
  const channels = phones.flatMap(phone => Object.values(phone.channels));
  if (!channels.includes('on') && !channels.includes('unconfirmed')) {
    return 'unprotected';
  }
  if (phones.some(({concerns}) => concerns.length > 0)) {
    return 'attention';
  }
  if (channels.includes('unconfirmed')) {
    return 'unconfirmed';
  }
  return channels.every(status => status === 'on')
    ? 'protected'
    : 'callsAndTexts';
}

export function memberHealth(
  roster: Roster,
  member: Member,
  unlinkedDeviceIds: readonly string[],
  now: Instant,
): MemberHealth {
  const problems = healthProblems(roster, member, now);
  const phones = phonesOf(roster, member.id).map(device => {
    const concerns = new Set<Concern>(
      problems
        .filter(problem => 'device' in problem && problem.device === device)
        .map(({kind}) => kind),
    );
    if (unlinkedDeviceIds.includes(device.id)) {
      concerns.add('unlinked');
    }
    const channels = concerns.has('silent') ? UNHEARD : device.channels;
    return {device, concerns: [...concerns], channels};
  });
  return {status: statusOf(phones), phones};
}
