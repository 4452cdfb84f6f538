import type {CueName} from './englishCues';

/** Reasons to act. Scams tend to stack them. */
export const BAITS: CueName[] = [
  'pressure',
  'lockout',
  'alarm',
  'verify',
  'details',
  'prize',
  'claim',
  'refund',
  'debt',
  'fee',
  'penalty',
  'undelivered',
  'newNumber',
  'favour',
  'job',
  'invest',
  'moveChat',
  'premium',
  'teaser',
  'untraceable',
  'askCode',
  'adult',
  'cure',
];

/** Ways to act. A message with no link and none of these can do little harm. */
export const REQUESTS: CueName[] = [
  'phone',
  'premium',
  'moveChat',
  'follow',
  'callBack',
  'keyword',
  'favour',
  'askCode',
  'verify',
  'claim',
  'untraceable',
];

/** Found in any filler, so they don't show where a scam starts or ends. */
export const SMALL_TALK: CueName[] = ['chatty', 'when'];

/** What a business's routine texts say. */
export const NOTICE_SIGNS: CueName[] = [
  'caution',
  'advisory',
  'noAction',
  'receipt',
  'booking',
  'offer',
  'ownApp',
  'code',
  'moreInfo',
  'lending',
];
