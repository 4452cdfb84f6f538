import type {AlertKind} from '@kithbell/contract/alerts';
import type {Family, Member} from '@kithbell/contract/family';
import {recipientsOnPlan} from '@kithbell/contract/plans';
import {otherAdults} from '@kithbell/contract/roster';

export interface AlertAudience {
  family: Pick<Family, 'id' | 'planId'>;
  members: Member[];
}

const FOR_THE_ADMIN: AlertKind[] = ['kidBlock', 'help', 'emergencyCall'];
const NEEDS_SOMEONE: AlertKind[] = [
  'question',
  'flagged',
  'help',
  'emergencyCall',
];

export function chooseRecipients(
  {family, members}: AlertAudience,
  memberId: string,
  kind: AlertKind,
): string[] {
  const member = members.find(({id}) => id === memberId);
  const adults = otherAdults({members}, memberId).sort(
    (a, b) => a.joinedAt - b.joinedAt,
  );
  const admin = adults.find(({role}) => role === 'admin');
  const trusted = (member?.trustedRecipientIds ?? []).filter(id =>
    adults.some(adult => adult.id === id),
  );

  const chosen = new Set(recipientsOnPlan(trusted, family.planId));
  if (admin && (member?.mode === 'kid' || FOR_THE_ADMIN.includes(kind))) {
    chosen.add(admin.id);
  }
  const anotherAdult = admin ?? adults.find(({vouched}) => vouched);
  if (anotherAdult && chosen.size === 0 && NEEDS_SOMEONE.includes(kind)) {
    chosen.add(anotherAdult.id);
  }
  return [...chosen];
}
