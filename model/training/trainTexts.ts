import type {LinearModel} from '../src/linear';
import {createScorer, wordingMargin} from '../src/scorer';
import type {ModelScorer, Text} from '../src/subjects';
import {CHAT_SOURCE, fitTexts, textExample} from './fitTexts';
import {leavingOut, thresholdFor} from './heldOut';
import type {Row} from './rows';
import type {TrainedLinks} from './trainLinks';
import {writtenTexts} from './written';

export interface TrainedTexts {
  model: LinearModel;
  /** A scorer that never saw the row's source. */
  withoutSource(row: Row<Text>): ModelScorer;
}

const NOT_SERVICE_SOURCES = [CHAT_SOURCE, 'chua-ads'];
/** False alarms allowed on sources that the model has not seen. The stricter decides. */
const FLAGGED_SHARE = {all: 0.01, service: 0.015};
const ALERTED_SHARE = 0.001;

/** Sources from one publisher, such as `chua-ads` and `chua-gov`, are left out together. */
function publisherOf(row: Row<Text>): string {
  return row.source.replace(/-.*/, '');
}

export function trainTexts(
  rows: readonly Row<Text>[],
  links: TrainedLinks,
): TrainedTexts {
  // Some texts carry links from the link data, which the full model knows too well.
  const linkModelFor = ({links: [first]}: Text): LinearModel =>
    first ? links.withoutDomain(first) : links.model;

  const examples = [...rows, ...writtenTexts()].map(row => ({
    ...row,
    ...textExample(row, linkModelFor(row.subject)),
  }));
  const without = leavingOut(examples, publisherOf, fitTexts);

  const unseenMargin = (row: Row<Text>): number =>
    wordingMargin(
      linkModelFor(row.subject),
      without(publisherOf(row)),
      row.subject,
    );
  const genuine = rows.filter(row => !row.isScam);
  const all = genuine.map(unseenMargin);
  const service = genuine
    .filter(row => !NOT_SERVICE_SOURCES.includes(row.source))
    .map(unseenMargin);
  const thresholds = {
    suspicious: Math.max(
      thresholdFor(all, FLAGGED_SHARE.all),
      thresholdFor(service, FLAGGED_SHARE.service),
    ),
    scam: thresholdFor(all, ALERTED_SHARE),
  };
  return {
    model: {...thresholds, ...fitTexts(examples)},
    withoutSource: row =>
      createScorer(linkModelFor(row.subject), {
        ...thresholds,
        ...without(publisherOf(row)),
      }),
  };
}
