import type {Platform, SubjectKind} from '@kithbell/contract/vocabulary';
import {CAPABILITIES} from '../../domain/capabilities';
import type {CoverageState} from '../../services/coverage/types';

const CHANNEL_OF = {number: 'call', sender: 'sms', domain: 'web'} as const;

/** Whether a blocked subject of this kind is known to get through on this phone. */
export function hasBlockGap(
  kind: SubjectKind,
  platform: Platform,
  channels: CoverageState['channels'],
): boolean {
  const channel = CHANNEL_OF[kind];
  const status = channels[channel];
  return (
    !CAPABILITIES[platform].channels[channel].canBlock ||
    (status !== 'on' && status !== 'unconfirmed')
  );
}
