import type {CoverageState} from '../../services/coverage/types';

export type ProtectionSummary =
  | 'reading'
  | 'off'
  | 'partlyOff'
  | 'muted'
  | 'unconfirmed'
  | 'callsAndTexts'
  | 'on';

/** The least reassuring thing that is true of this phone. */
export function protectionSummary({
  steps,
  channels,
}: Pick<CoverageState, 'steps' | 'channels'>): ProtectionSummary {
  const statuses = Object.values(channels);
  if (steps.length === 0) {
    return 'reading';
  }
  if (
    statuses.includes('needsPermission') ||
    statuses.includes('interrupted')
  ) {
    return statuses.includes('on') ? 'partlyOff' : 'off';
  }
  if (
    steps.some(({kind, status}) => kind === 'notify' && status !== 'granted')
  ) {
    return 'muted';
  }
  if (statuses.includes('unconfirmed')) {
    return 'unconfirmed';
  }
  return channels.web === 'on' ? 'on' : 'callsAndTexts';
}
