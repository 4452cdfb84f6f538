import {hashOf, slotOf, type LinearModel} from '../src/linear';
import {createScorer, wordingMargin} from '../src/scorer';
import type {Link, ModelScorer, Text} from '../src/subjects';
import {weighLink, type WeighedLink} from '../src/weighLink';
import {fitTexts} from './fitTexts';
import {leavingOut} from './heldOut';
import type {Row} from './rows';
import {textExamples} from './textExamples';
import {textThresholds} from './textThresholds';
import type {TrainedLinks} from './trainLinks';
import {onePerLine, writtenTexts} from './written';

export interface TrainedTexts {
  model: LinearModel;
  /** A scorer that never saw the row's source or, for a written row, its line. */
  withoutSource(row: Row<Text>): ModelScorer;
}

const WRITTEN_FOLDS = 4;

/** Sources from one publisher, such as `chua-ads` and `chua-gov`, are left out together. */
function groupOf({source, line}: Row<Text>): string {
  return line === undefined
    ? source.replace(/-.*/, '')
    : `${source} ${slotOf(hashOf(line) >>> 8, WRITTEN_FOLDS)}`;
}

export function trainTexts(
  rows: readonly Row<Text>[],
  sharedLinks: readonly Row<Text>[],
  links: TrainedLinks,
): TrainedTexts {
  // Some texts carry links from the link data, which the full model knows too well.
  const linkModelFor = ({links: [first]}: Text): LinearModel =>
    first ? links.withoutDomain(first) : links.model;
  const weigherFor =
    (text: Text) =>
    (link: Link): WeighedLink =>
      weighLink(linkModelFor(text), link);

  const written = writtenTexts();
  const examples = [...rows, ...written, ...sharedLinks].flatMap(row =>
    textExamples(row, weigherFor(row.subject)).map(example => ({
      ...example,
      group: groupOf(row),
    })),
  );
  const without = leavingOut(examples, ({group}) => group, fitTexts);
  const thresholds = textThresholds(
    [...rows, ...onePerLine(written)]
      .filter(row => !row.isScam)
      .map(row => ({
        source: row.source,
        margin: wordingMargin(
          without(groupOf(row)),
          row.subject,
          weigherFor(row.subject),
        ),
      })),
  );
  return {
    model: {...thresholds, ...fitTexts(examples)},
    withoutSource: row =>
      createScorer(linkModelFor(row.subject), {
        ...thresholds,
        ...without(groupOf(row)),
      }),
  };
}
