import {
  calibrate,
  sumOf,
  type LinearModel,
  type Thresholds,
  type Weights,
} from './linear';
import {NO_LINK, readLinkCues} from './linkCues';
import {passagesOf, worstPassageMargin} from './passages';
import {isDisguised} from './plainLetters';
import type {Link, ModelScorer, Text} from './subjects';
import {readWords} from './textFeatures';
import {weighLink, type WeighedLink} from './weighLink';

/** Odd spelling alone may warn, but never blocks a page. */
const CEILING_WITHOUT_WARNING_SIGN = 0.79;
const DISGUISE_MARGIN = 1;

export function createScorer(
  linkModel: LinearModel,
  textModel: LinearModel,
): ModelScorer {
  // A message's links are scored alone, and then again beside its wording.
  const weighed = new WeakMap<Link, WeighedLink>();
  const weigh = (link: Link): WeighedLink => {
    const known = weighed.get(link) ?? weighLink(linkModel, link);
    weighed.set(link, known);
    return known;
  };
  return {
    score: subject =>
      subject.kind === 'link'
        ? scoreLink(linkModel, weigh(subject))
        : calibrate(textModel, wordingMargin(textModel, subject, weigh)),
  };
}

export function scoreLink(
  thresholds: Thresholds,
  {address}: WeighedLink,
): number {
  if (!address) {
    return 0;
  }
  const score = calibrate(thresholds, address.margin);
  return address.hasWarningSign
    ? score
    : Math.min(score, CEILING_WITHOUT_WARNING_SIGN);
}

export function wordingMargin(
  textWeights: Weights,
  message: Text,
  weigh: (link: Link) => WeighedLink,
): number {
  const words = readWords(message);
  const passages = passagesOf(textWeights, words);
  // A link sent with no words is judged by its own score.
  const links = words.length > 0 ? message.links.map(weigh) : [];
  // The wording is read alone and beside each link, so that adding a link can never excuse it.
  const readings = [NO_LINK, ...readLinkCues(links, words)];
  // Links of one kind share a reading, however many there are.
  const byKind = new Map<string, number>();
  const margin = readings.reduce((worst, {cues, traits}) => {
    const kind = cues.join();
    const passage =
      byKind.get(kind) ?? worstPassageMargin(textWeights, passages, cues);
    byKind.set(kind, passage);
    return Math.max(worst, passage + sumOf(textWeights, traits));
  }, -Infinity);
  return isDisguised(message.text) ? margin + DISGUISE_MARGIN : margin;
}
