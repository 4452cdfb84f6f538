import type {ChannelStatus} from '@kithbell/contract/family';
import type {
  Channel,
  SubjectKind,
  Verdict,
} from '@kithbell/contract/vocabulary';
import type {IconName} from '../components';
import type {Tone} from '../theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

/** Each verdict has a shape of its own, so that none rests on colour. */
export const VERDICT_LOOK: Record<Verdict, Look> = {
  safe: {icon: 'shieldCheck', tone: 'good'},
  unknown: {icon: 'question', tone: 'neutral'},
  suspicious: {icon: 'warning', tone: 'warning'},
  scam: {icon: 'stop', tone: 'danger'},
};

export const CHANNEL_STATUS_LOOK: Record<ChannelStatus, Look> = {
  on: {icon: 'check', tone: 'good'},
  needsPermission: {icon: 'warning', tone: 'warning'},
  needsPremium: {icon: 'lock', tone: 'neutral'},
  notInMode: {icon: 'close', tone: 'neutral'},
  interrupted: {icon: 'warning', tone: 'danger'},
  unconfirmed: {icon: 'question', tone: 'neutral'},
};

export const CHANNEL_ICON: Record<Channel, IconName> = {
  call: 'phone',
  sms: 'message',
  web: 'globe',
  manual: 'search',
};

export const SUBJECT_ICON: Record<SubjectKind, IconName> = {
  number: 'phone',
  domain: 'globe',
  sender: 'message',
};
