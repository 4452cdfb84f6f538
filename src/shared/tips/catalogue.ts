import {DAY, MINUTE} from '@kithbell/contract/time';
import type {Instant} from '@kithbell/contract/vocabulary';
import type {ScamTopic} from '../../domain/types';
import type {IconName} from '../components/glyphs';
import type {en} from '../i18n/en';

export type TipId = keyof (typeof en)['tips']['tip'];
export type Reader = 'adult' | 'child';

interface Tip {
  icon: IconName;
  suits: Reader | 'everyone';
}

/** In the order of the feed, the most useful first. */
export const TIPS: Record<TipId, Tip> = {
  slowDown: {icon: 'clock', suits: 'everyone'},
  codes: {icon: 'code', suits: 'everyone'},
  callBack: {icon: 'phone', suits: 'adult'},
  links: {icon: 'link', suits: 'everyone'},
  newNumber: {icon: 'device', suits: 'everyone'},
  giftCards: {icon: 'gift', suits: 'adult'},
  safeAccount: {icon: 'card', suits: 'adult'},
  gameCoins: {icon: 'game', suits: 'child'},
  parcelFee: {icon: 'parcel', suits: 'adult'},
  prizes: {icon: 'star', suits: 'everyone'},
  secrets: {icon: 'eyeOff', suits: 'everyone'},
  officials: {icon: 'bank', suits: 'adult'},
  familyWord: {icon: 'family', suits: 'everyone'},
  onlineFriends: {icon: 'child', suits: 'child'},
  noReply: {icon: 'message', suits: 'everyone'},
  popUps: {icon: 'warning', suits: 'everyone'},
  remoteControl: {icon: 'computer', suits: 'adult'},
  easyJobs: {icon: 'briefcase', suits: 'adult'},
  passwords: {icon: 'key', suits: 'everyone'},
  romance: {icon: 'heart', suits: 'adult'},
  sureProfit: {icon: 'chart', suits: 'adult'},
  askFirst: {icon: 'question', suits: 'child'},
  qrCodes: {icon: 'qr', suits: 'everyone'},
  overpayment: {icon: 'money', suits: 'adult'},
  stolenAccount: {icon: 'person', suits: 'everyone'},
  charity: {icon: 'globe', suits: 'adult'},
  recovery: {icon: 'refresh', suits: 'adult'},
  noShame: {icon: 'help', suits: 'everyone'},
};

const TIP_BY_TOPIC: Record<ScamTopic, TipId> = {
  call: 'callBack',
  link: 'links',
  text: 'noReply',
  delivery: 'parcelFee',
  bank: 'safeAccount',
  code: 'codes',
  prize: 'prizes',
  government: 'officials',
  relative: 'newNumber',
  job: 'easyJobs',
};

const FITS_ANY_SCAM: TipId = 'slowDown';

const suits = (id: TipId, reader: Reader): boolean =>
  [reader, 'everyone'].includes(TIPS[id].suits);

export function tipsFor(reader: Reader): TipId[] {
  return (Object.keys(TIPS) as TipId[]).filter(id => suits(id, reader));
}

export function tipForTopic(topic: ScamTopic, reader: Reader): TipId {
  const id = TIP_BY_TOPIC[topic];
  return suits(id, reader) ? id : FITS_ANY_SCAM;
}

const localDay = (at: Instant): number =>
  Math.floor((at - new Date(at).getTimezoneOffset() * MINUTE) / DAY);

/** Unread tips come first. One that was read today stays until tomorrow. */
export function tipOfTheDay(
  reader: Reader,
  doneAt: Record<string, Instant>,
  now: Instant,
): TipId {
  const today = localDay(now);
  const all = tipsFor(reader);
  const unread = all.filter(id => localDay(doneAt[id] ?? now) >= today);
  const choices = unread.length > 0 ? unread : all;
  return choices[today % choices.length] ?? FITS_ANY_SCAM;
}
