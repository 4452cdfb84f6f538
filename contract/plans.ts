import type {PlanId} from './vocabulary';

export type PremiumFeature = 'moreDevices' | 'moreRecipients' | 'webFilter';

export interface PlanLimits {
  devices: number;
  recipients: number;
  webFilter: boolean;
}

export const PLAN_LIMITS: Record<PlanId, PlanLimits> = {
  free: {devices: 2, recipients: 1, webFilter: false},
  premium: {devices: 10, recipients: 10, webFilter: true},
};

/** After a lapse a member keeps their list, and only its head is told. */
export function recipientsOnPlan(
  recipientIds: readonly string[],
  planId: PlanId,
): string[] {
  return recipientIds.slice(0, PLAN_LIMITS[planId].recipients);
}
