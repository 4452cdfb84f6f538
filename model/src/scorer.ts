import {
  calibrate,
  marginOf,
  sumOf,
  type LinearModel,
  type Weights,
} from './linear';
import {readLink} from './linkFeatures';
import {NO_LINK, readLinkCues} from './linkCues';
import {isDisguised} from './plainLetters';
import {isJudgedByName, standingOf} from './standing';
import type {Link, ModelScorer, Text} from './subjects';
import {worstPassageMargin} from './passages';
import {readWords} from './textFeatures';

/** Odd spelling alone may warn, but never blocks a page. */
const CEILING_WITHOUT_WARNING_SIGN = 0.79;
const DISGUISE_MARGIN = 1;

export function createScorer(
  linkModel: LinearModel,
  textModel: LinearModel,
): ModelScorer {
  return {
    score: subject =>
      subject.kind === 'link'
        ? scoreLink(linkModel, subject)
        : calibrate(textModel, wordingMargin(linkModel, textModel, subject)),
  };
}

export function scoreLink(model: LinearModel, link: Link): number {
  if (!isJudgedByName(standingOf(link))) {
    return 0;
  }
  const {features, hasWarningSign} = readLink(link);
  const score = calibrate(model, marginOf(model, features));
  return hasWarningSign ? score : Math.min(score, CEILING_WITHOUT_WARNING_SIGN);
}

export function wordingMargin(
  linkModel: LinearModel,
  textWeights: Weights,
  message: Text,
): number {
  const words = readWords(message);
  // A link sent with no words is judged by its own score.
  const links = words.length > 0 ? message.links : [];
  // The wording is read alone and beside each link, so that adding a link can never excuse it.
  const readings = [NO_LINK, ...readLinkCues(linkModel, links, words)];
  // Links of one kind share a reading, however many there are.
  const byKind = new Map<string, number>();
  const margin = readings.reduce((worst, {cues, traits}) => {
    const kind = cues.join();
    const passage =
      byKind.get(kind) ?? worstPassageMargin(textWeights, words, cues);
    byKind.set(kind, passage);
    return Math.max(worst, passage + sumOf(textWeights, traits));
  }, -Infinity);
  return isDisguised(message.text) ? margin + DISGUISE_MARGIN : margin;
}
