import {
  isFaulty,
  SILENT_AFTER,
  type Device,
  type Member,
} from '@kithbell/contract/family';
import {chooseRecipients} from '@kithbell/contract/recipients';
import {phonesOf, type Roster} from '@kithbell/contract/roster';
import type {Instant, ProtectedChannel} from '@kithbell/contract/vocabulary';

export type HealthProblem =
  | {kind: 'noPhone'}
  | {
      kind: 'silent' | 'modePending' | 'notificationsOff' | 'slowAlerts';
      device: Device;
    }
  | {
      kind: 'channelOff';
      device: Device;
      channel: ProtectedChannel;
      status: 'needsPermission' | 'interrupted';
    };

const WORST_FIRST: HealthProblem['kind'][] = [
  'noPhone',
  'silent',
  'channelOff',
  'modePending',
  'notificationsOff',
  'slowAlerts',
];

function receivesAlerts(roster: Roster, member: Member): boolean {
  return roster.members.some(other =>
    chooseRecipients(roster, other.id, 'scam').includes(member.id),
  );
}

/** Whether any of a member's phones would show an alert promptly with the app closed. */
export function getsPromptAlerts(roster: Roster, memberId: string): boolean {
  return phonesOf(roster, memberId).some(
    phone => phone.alertsWhileClosed && phone.permissions.notify,
  );
}

function problemsOfPhone(
  roster: Roster,
  member: Member,
  device: Device,
  now: Instant,
): HealthProblem[] {
  // What a silent phone last said can no longer be relied on.
  if (now - device.lastSeenAt >= SILENT_AFTER || device.silenceDueAt === null) {
    return [{kind: 'silent', device}];
  }
  const problems: HealthProblem[] = [];
  for (const channel of ['call', 'sms', 'web'] as const) {
    const status = device.channels[channel];
    if (isFaulty(status)) {
      problems.push({kind: 'channelOff', device, channel, status});
    }
  }
  if (device.appliedMode !== member.mode) {
    problems.push({kind: 'modePending', device});
  }
  if (!device.permissions.notify) {
    problems.push({kind: 'notificationsOff', device});
  } else if (
    receivesAlerts(roster, member) &&
    !getsPromptAlerts(roster, member.id)
  ) {
    problems.push({kind: 'slowAlerts', device});
  }
  return problems;
}

/** What needs attention on a member's phones, worst first. Empty when all is well. */
export function healthProblems(
  roster: Roster,
  member: Member,
  now: Instant,
): HealthProblem[] {
  const phones = phonesOf(roster, member.id);
  if (phones.length === 0) {
    return [{kind: 'noPhone'}];
  }
  return phones
    .flatMap(phone => problemsOfPhone(roster, member, phone, now))
    .sort((a, b) => WORST_FIRST.indexOf(a.kind) - WORST_FIRST.indexOf(b.kind));
}
