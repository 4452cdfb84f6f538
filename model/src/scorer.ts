import {calibrate, marginOf, type LinearModel, type Weights} from './linear';
import {readLink} from './linkFeatures';
import {linkCues} from './linkCues';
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
  {text, links}: Text,
): number {
  const words = readWords(text);
  const cues = linkCues(linkModel, links, words);
  const margin = worstPassageMargin(textWeights, words, cues);
  return isDisguised(text) ? margin + DISGUISE_MARGIN : margin;
}
