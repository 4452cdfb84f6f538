import {EVENT_ALERT_KINDS, type AlertKind} from '@kithbell/contract/alerts';
import type {InboxAlert} from '../../services/alerts/types';
import {oneOf} from '../../services/core/guards';
import {CHANNEL_ICON, VERDICT_LOOK, type Look} from './looks';

const LOOKS: Record<AlertKind, Partial<Look>> = {
  scam: {},
  followUp: {},
  kidBlock: {icon: 'child'},
  question: {icon: 'question', tone: 'accent'},
  flagged: {icon: 'flag', tone: 'warning'},
  help: {icon: 'help', tone: 'danger'},
  emergencyCall: {tone: 'danger'},
  test: {icon: 'bell'},
  channelOff: {icon: 'shieldAlert', tone: 'warning'},
  phoneSilent: {icon: 'offline', tone: 'warning'},
  signedOut: {icon: 'signOut', tone: 'warning'},
};

/** The other kinds have no verdict or channel worth showing. */
export const isAboutAnItem = oneOf(EVENT_ALERT_KINDS);

export function alertLook({kind, channel, verdict, state}: InboxAlert): Look {
  return {
    icon: CHANNEL_ICON[channel],
    tone: VERDICT_LOOK[verdict].tone,
    ...LOOKS[kind],
    ...(state === 'resolved' && {tone: 'neutral'}),
  };
}
