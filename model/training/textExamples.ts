import type {Features, Weights} from '../src/linear';
import {ELSEWHERE, NO_LINK, readLinkCues, type LinkCues} from '../src/linkCues';
import type {Text} from '../src/subjects';
import {
  cueFeatures,
  readWords,
  wordScale,
  type Word,
} from '../src/textFeatures';
import {mentionsLink} from '../src/tokens';
import type {Example} from './fit';
import type {Row} from './rows';
import {WRITTEN} from './written';

export interface TextExample extends Example {
  /** For a row whose label is doubtful: its wording, as if beside an unknown link. */
  doubted?: Features;
}

export const CHAT_SOURCE = 'uci';

const UNKNOWN_LINK: LinkCues = {cues: [ELSEWHERE], traits: []};
const NOISIEST_TYPES = ['others', 'telecom'];
/** A shorter lure, such as "This is for you", is harmless without its link. */
const LONGEST_BARE_LURE = 12;
const SCAM_ALONE_SHARE = 0.25;
/** Reports with no link are the likeliest to be genuine notices. */
const LINKLESS_REPORT_SHARE = 0.3;

function featuresOf(words: readonly Word[], link: LinkCues): Features {
  const {signals, gramGroups} = cueFeatures(words, link.cues);
  const hashes = words.flatMap(word => word.grams);
  return {
    signals: [...signals, ...link.traits],
    gramGroups: [...gramGroups, {hashes, scale: wordScale(words.length)}],
  };
}

function importanceOf({isScam, source, type, share = 1}: Row<Text>): number {
  if (source === WRITTEN) {
    return (isScam ? 3 : 4) * share;
  }
  if (source === CHAT_SOURCE) {
    return 0.2;
  }
  if (type === undefined) {
    return 1;
  }
  return NOISIEST_TYPES.includes(type) ? 0.2 : 0.5;
}

/** A row beside its first telling link, and its wording alone, which is scored too. */
export function textExamples(
  row: Row<Text>,
  linkWeights: Weights,
): TextExample[] {
  const {subject, isScam, source, type} = row;
  const words = readWords(subject);
  // Many public reports have their link cut short.
  const isCutShort = subject.links.length === 0 && mentionsLink(subject.text);
  const link = isCutShort
    ? UNKNOWN_LINK
    : readLinkCues(linkWeights, subject.links, words)[0];
  const beside = (cues: LinkCues, share: number): Example => ({
    features: featuresOf(words, cues),
    isScam,
    importance: importanceOf(row) * share,
  });

  if (type !== undefined) {
    const report = link
      ? beside(link, 1)
      : beside(NO_LINK, LINKLESS_REPORT_SHARE);
    return [{...report, doubted: featuresOf(words, UNKNOWN_LINK)}];
  }
  if (!link) {
    return [beside(NO_LINK, 1)];
  }
  if (!isScam) {
    return [beside(link, 1), beside(NO_LINK, 1)];
  }
  return source === WRITTEN && words.length > LONGEST_BARE_LURE
    ? [beside(link, 1), beside(NO_LINK, SCAM_ALONE_SHARE)]
    : [beside(link, 1)];
}
