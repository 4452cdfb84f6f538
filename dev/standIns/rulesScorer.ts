import type {Scorer} from '../../src/ports/Scorer';

/** One sign scores 0.3, two are Suspicious and three are a Scam. */
const SCORE_BY_SIGNS = [0, 0.3, 0.6, 0.9];

const LINK_SIGNS = [
  /log-?in|sign-?in|verify|secure|refund|prize/i,
  /^https?:\/\/[^/]*\.(?:top|xyz|icu|tk)\//,
  /^https?:\/\/(?:[^/-]*-){2}/,
  /^https?:\/\/(?:[^/]*(?:@|xn--)|[\d.]+\/)/,
];

const WORDING_SIGNS = [
  /urgent|immediately|final notice|within 24 hours/i,
  /locked|suspended|on hold|overdue|unpaid/i,
  /password|card number|gift card|wire transfer/i,
  /you have won|claim your|verify your|confirm your/i,
];

function scoreOf(signs: readonly RegExp[], text: string): number {
  return SCORE_BY_SIGNS[signs.filter(sign => sign.test(text)).length] ?? 1;
}

/** Fixed rules, for tests whose results must not move when the model is retrained. */
export function createRulesScorer(): Scorer {
  return {
    score: subject =>
      subject.kind === 'link'
        ? scoreOf(LINK_SIGNS, subject.href)
        : scoreOf(WORDING_SIGNS, subject.text),
  };
}
