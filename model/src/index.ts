import {createScorer} from './scorer';
import type {ModelScorer} from './subjects';
import {LINK_MODEL} from './weightsForLinks';
import {TEXT_MODEL} from './weightsForTexts';

export type {Link, ModelScorer, Text} from './subjects';

export function createModelScorer(): ModelScorer {
  return createScorer(LINK_MODEL, TEXT_MODEL);
}
