import {calibrate, marginOf, type LinearModel, type Weights} from './linear';
import {readLink} from './linkFeatures';
import {linkCueSets} from './linkCues';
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
  // The wording is read alone and beside each link, so that adding a link can never excuse it.
  const readings = [[], ...linkCueSets(linkModel, message.links, words)];
  const margin = Math.max(
    ...readings.map(cues => worstPassageMargin(textWeights, words, cues)),
  );
  return isDisguised(message.text) ? margin + DISGUISE_MARGIN : margin;
}
