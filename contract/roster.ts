import type {Device, Family, Member} from './family';
import {DAY} from './time';
import type {Instant} from './vocabulary';

export const ADMIN_ABSENT_AFTER = 30 * DAY;

/** A family with its members and phones, as they stood at one moment. */
export interface Roster {
  family: Family;
  members: Member[];
  devices: Device[];
}

/** Members in the order that they joined, and phones in the order that they were added. */
export function inOrder({family, members, devices}: Roster): Roster {
  return {
    family,
    members: [...members].sort((a, b) => a.joinedAt - b.joinedAt),
    devices: [...devices].sort((a, b) => a.addedAt - b.addedAt),
  };
}

export function phonesOf({devices}: Roster, memberId: string): Device[] {
  return devices.filter(device => device.memberId === memberId);
}

/** Those whom the admin may choose to receive this member's alerts. */
export function otherAdults(
  {members}: Pick<Roster, 'members'>,
  memberId: string,
): Member[] {
  return members.filter(({id, mode}) => id !== memberId && mode !== 'kid');
}

/** Another adult may then take the role, and a child with no other adult may leave. */
export function isAdminAbsent(roster: Roster, now: Instant): boolean {
  return roster.members
    .filter(({role}) => role === 'admin')
    .flatMap(admin => [
      admin.signedOutAt ?? admin.joinedAt,
      ...phonesOf(roster, admin.id).map(phone => phone.lastSeenAt),
    ])
    .every(seenAt => now - seenAt >= ADMIN_ABSENT_AFTER);
}

/** Why this member can neither leave nor delete their account yet; null when they can. */
export function whyMustStay(
  roster: Roster,
  member: Member,
  now: Instant,
): 'adultsOnly' | 'transferAdminFirst' | 'kidNeedsAdult' | null {
  const adults = otherAdults(roster, member.id);
  if (member.mode === 'kid') {
    const stranded =
      isAdminAbsent(roster, now) &&
      adults.every(({role, vouched}) => role === 'admin' || !vouched);
    return stranded ? null : 'adultsOnly';
  }
  if (member.role !== 'admin' || roster.members.length === 1) {
    return null;
  }
  return adults.length > 0 ? 'transferAdminFirst' : 'kidNeedsAdult';
}
