import {Refusal} from '@kithbell/contract/errors';
import type {Device, Member} from '@kithbell/contract/family';
import {otherAdults, type Roster} from '@kithbell/contract/roster';
import type {Instant} from '@kithbell/contract/vocabulary';

/** Above the device limit, since a member who has signed out has no phone. */
const MAX_MEMBERS = 20;

export function memberOf({members}: Roster, memberId: string): Member {
  const member = members.find(({id}) => id === memberId);
  if (!member) {
    throw new Refusal('notFound');
  }
  return member;
}

export function withMemberChanged(
  roster: Roster,
  memberId: string,
  changes: Partial<Member>,
): Roster {
  return {
    ...roster,
    members: roster.members.map(member =>
      member.id === memberId ? {...member, ...changes} : member,
    ),
  };
}

export function withAdmin(roster: Roster, admin: Member): Roster {
  return {
    ...roster,
    family: {...roster.family, adminUserId: admin.userId},
    members: roster.members.map(member => ({
      ...member,
      role: member.id === admin.id ? 'admin' : 'member',
    })),
  };
}

export function withPhone(roster: Roster, phone: Device): Roster {
  // A phone chooses its own id, and must not take over another's document.
  if (roster.devices.some(({id}) => id === phone.id)) {
    throw new Refusal('notAllowed');
  }
  return {...roster, devices: [...roster.devices, phone]};
}

export function withoutPhones(
  roster: Roster,
  goes: (phone: Device) => boolean,
): Roster {
  return {...roster, devices: roster.devices.filter(phone => !goes(phone))};
}

export function withoutMember(roster: Roster, memberId: string): Roster {
  return {
    ...withoutPhones(roster, phone => phone.memberId === memberId),
    members: roster.members.filter(({id}) => id !== memberId),
  };
}

export function idsGone(
  before: readonly {id: string}[],
  after: readonly {id: string}[],
): string[] {
  return before
    .map(({id}) => id)
    .filter(id => !after.some(kept => kept.id === id));
}

/** Only growth is limited: after a lapse the phones stay, and each can still be replaced. */
function requireRoom(before: Roster, {family, members, devices}: Roster): void {
  if (members.length > MAX_MEMBERS) {
    throw new Refusal('familyFull');
  }
  if (devices.length > Math.max(family.deviceLimit, before.devices.length)) {
    throw new Refusal(family.planId === 'free' ? 'deviceLimit' : 'familyFull');
  }
}

function recipientsOf(roster: Roster, member: Member): string[] {
  const adults = otherAdults(roster, member.id);
  const chosen = member.trustedRecipientIds.filter(id =>
    adults.some(adult => adult.id === id),
  );
  const standIn =
    adults.find(({role}) => role === 'admin') ??
    adults.find(({vouched}) => vouched);
  return chosen.length === 0 && standIn ? [standIn.id] : chosen;
}

function signInsEndedThrough(member: Member, departed: Device[]): Instant {
  return Math.max(
    member.signInsEndedThrough,
    ...departed
      .filter(({userId}) => userId === member.userId)
      .map(({signedInAt}) => signedInAt),
  );
}

/** Refuses a roster that has outgrown its plan, counts the phones that went and mends what pointed at them. */
export function settle(before: Roster, after: Roster): Roster {
  requireRoom(before, after);
  const goneIds = idsGone(before.devices, after.devices);
  const departed = before.devices.filter(({id}) => goneIds.includes(id));
  return {
    family: {
      ...after.family,
      departures: before.family.departures + departed.length,
      revision: before.family.revision + 1,
    },
    devices: after.devices,
    members: after.members.map(member => ({
      ...member,
      trustedRecipientIds: recipientsOf(after, member),
      signInsEndedThrough: signInsEndedThrough(member, departed),
      modeSetBy:
        after.members.find(({id}) => id === member.modeSetBy)?.id ?? null,
    })),
  };
}
