import {marginOf, type Features, type Weights} from '../src/linear';
import {linkCue, linkCueSets} from '../src/linkCues';
import type {Text} from '../src/subjects';
import {cueFeatures, readWords, type Word} from '../src/textFeatures';
import {mentionsLink} from '../src/tokens';
import {fit, type Example, type FitSettings} from './fit';
import type {Row} from './rows';
import {WRITTEN} from './written';

export interface TextExample extends Example {
  /** For a row whose label is doubtful: its wording, as if beside an unknown link. */
  doubted?: Features;
  /** For a genuine row with a link: its wording alone, which is scored too. */
  alone?: Features;
}

export const CHAT_SOURCE = 'uci';

const SETTINGS: FitSettings = {
  slots: 120_011,
  passes: 8,
  rate: 0.15,
  decay: 0.01,
  dropout: 0.35,
  signalRate: 0.6,
};
/** A third or more of the public reports are genuine notices or fragments. */
const DROPPED_SHARE = 0.5;

function featuresOf(words: readonly Word[], cues: readonly number[]): Features {
  const {signals, gramGroups} = cueFeatures(words, cues);
  return {
    signals,
    gramGroups: [...gramGroups, words.flatMap(word => word.grams)],
  };
}

function importanceOf({isScam, source, type}: Row<Text>): number {
  if (source === WRITTEN) {
    return isScam ? 5 : 6;
  }
  if (source === CHAT_SOURCE) {
    return 0.3;
  }
  if (type === undefined) {
    return 1;
  }
  return type === 'others' || type === 'telecom' ? 0.2 : 0.5;
}

export function textExample(row: Row<Text>, linkWeights: Weights): TextExample {
  const words = readWords(row.subject);
  const {text, links} = row.subject;
  // Many public reports have their link cut short.
  const cues =
    links.length === 0 && mentionsLink(text)
      ? [linkCue('elsewhere')]
      : linkCueSets(linkWeights, links, words).flat();
  const isPublicReport = row.type !== undefined;
  return {
    features: featuresOf(words, cues),
    alone: !row.isScam && cues.length > 0 ? featuresOf(words, []) : undefined,
    isScam: row.isScam,
    importance: importanceOf(row),
    doubted: isPublicReport
      ? featuresOf(words, [linkCue('elsewhere')])
      : undefined,
  };
}

/** Fits twice: the surer rows first, to drop the doubted ones that read as genuine. */
export function fitTexts(examples: readonly TextExample[]): Weights {
  const surer = examples
    .filter(example => !example.doubted)
    .flatMap(example =>
      example.alone
        ? [example, {...example, features: example.alone}]
        : example,
    );
  const judge = fit(surer, SETTINGS);
  const ranked = examples
    .flatMap(example =>
      example.doubted
        ? [{example, margin: marginOf(judge, example.doubted)}]
        : [],
    )
    .sort((a, b) => a.margin - b.margin)
    .map(({example}) => example);
  return fit(
    [...surer, ...ranked.slice(ranked.length * DROPPED_SHARE)],
    SETTINGS,
  );
}
