import type {TFunction} from 'i18next';
import type {BadgeProps} from '../components';

const LOOKS = {
  pending: {icon: 'clock', tone: 'warning'},
  applied: {icon: 'check', tone: 'good'},
} as const;

/** Whether a change made from afar has reached the phones that it is for. */
export function deliveryBadge(
  t: TFunction,
  delivery: keyof typeof LOOKS,
): BadgeProps {
  return {...LOOKS[delivery], label: t(`family.delivery.${delivery}`)};
}
