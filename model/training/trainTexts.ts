import type {LinearModel} from '../src/linear';
import {linkCues} from '../src/linkCues';
import {createScorer, wordingMargin} from '../src/scorer';
import type {ModelScorer, Text} from '../src/subjects';
import {readWords, signalsOf} from '../src/textFeatures';
import {fit, type FitSettings} from './fit';
import {leavingOut, thresholdFor} from './heldOut';
import type {Row} from './rows';
import type {TrainedLinks} from './trainLinks';
import {WRITTEN, writtenTexts} from './written';

export interface TrainedTexts {
  model: LinearModel;
  /** A scorer that never saw the row's source. */
  withoutSource(row: Row<Text>): ModelScorer;
}

const SETTINGS: FitSettings = {
  slots: 120_011,
  passes: 8,
  rate: 0.2,
  decay: 0.002,
  dropout: 0.15,
  signalRate: 0.4,
};
const CHAT_SOURCE = 'uci';
/** Nearly half of the reports of these types read as genuine notices. */
const NOISY_TYPES = ['others', 'telecom', 'wrong number'];
const FLAGGED_SHARE = {chat: 0.003, service: 0.02};
const ALERTED_SHARE = 0.0005;

/** Sources from one publisher, such as `chua-ads` and `chua-gov`, are left out together. */
function publisherOf(row: Row<Text>): string {
  return row.source.replace(/-.*/, '');
}

function importanceOf({isScam, source, type}: Row<Text>): number {
  if (source === WRITTEN) {
    return isScam ? 2 : 4;
  }
  if (!isScam) {
    return source === CHAT_SOURCE ? 1 : 2;
  }
  if (type === undefined) {
    return 1;
  }
  return NOISY_TYPES.includes(type) ? 0.15 : 0.5;
}

export function trainTexts(
  rows: readonly Row<Text>[],
  links: TrainedLinks,
): TrainedTexts {
  // Some texts carry links from the link data, which the full model knows too well.
  const linkModelFor = ({links: [first]}: Text): LinearModel =>
    first ? links.withoutDomain(first) : links.model;

  const examples = [...rows, ...writtenTexts()].map(row => {
    const words = readWords(row.subject.text);
    const cues = linkCues(linkModelFor(row.subject), row.subject.links, words);
    return {
      features: {
        gramGroups: [words.flatMap(word => word.grams)],
        signals: signalsOf(words, cues),
      },
      isScam: row.isScam,
      importance: importanceOf(row),
      group: publisherOf(row),
    };
  });
  const without = leavingOut(examples, SETTINGS);

  const unseenMargin = (row: Row<Text>): number =>
    wordingMargin(
      linkModelFor(row.subject),
      without(publisherOf(row)),
      row.subject,
    );
  const genuine = rows.filter(row => !row.isScam);
  const chat = genuine
    .filter(row => row.source === CHAT_SOURCE)
    .map(unseenMargin);
  const service = genuine
    .filter(row => row.source !== CHAT_SOURCE)
    .map(unseenMargin);
  const thresholds = {
    suspicious: Math.max(
      thresholdFor(chat, FLAGGED_SHARE.chat),
      thresholdFor(service, FLAGGED_SHARE.service),
    ),
    scam: thresholdFor([...chat, ...service], ALERTED_SHARE),
  };
  return {
    model: {...thresholds, ...fit(examples, SETTINGS)},
    withoutSource: row =>
      createScorer(linkModelFor(row.subject), {
        ...thresholds,
        ...without(publisherOf(row)),
      }),
  };
}
