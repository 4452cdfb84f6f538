import type {AlertKind} from './alerts';
import type {Family, Member} from './family';
import {recipientsOnPlan} from './plans';

export interface AlertAudience {
  family: Pick<Family, 'id' | 'planId'>;
  members: Member[];
}

const FOR_THE_ADMIN: AlertKind[] = ['kidBlock', 'help', 'emergencyCall'];

/** Every roster change leaves `trustedRecipientIds` naming only other adults, and one if any is linked. */
export function chooseRecipients(
  {family, members}: AlertAudience,
  memberId: string,
  kind: AlertKind,
): string[] {
  const member = members.find(({id}) => id === memberId);
  const admin = members.find(
    ({id, role}) => role === 'admin' && id !== memberId,
  );
  const chosen = new Set(
    recipientsOnPlan(member?.trustedRecipientIds ?? [], family.planId),
  );
  if (admin && (member?.mode === 'kid' || FOR_THE_ADMIN.includes(kind))) {
    chosen.add(admin.id);
  }
  return [...chosen];
}
