import type {Features} from '../src/linear';
import {ELSEWHERE, NO_LINK, readLinkCues, type LinkCues} from '../src/linkCues';
import type {Link, Text} from '../src/subjects';
import {
  BIAS,
  cueFeatures,
  readWords,
  wordScale,
  type Word,
} from '../src/textFeatures';
import {mentionsLink} from '../src/tokens';
import type {WeighedLink} from '../src/weighLink';
import type {Example} from './fit';
import type {Row} from './rows';
import {WRITTEN} from './written';

export interface TextExample extends Example {
  /** For a row whose label is doubtful: its wording alone, and as if beside an unknown link. */
  doubted?: {alone: Features; linked: Features};
}

export const CHAT_SOURCE = 'uci';

const UNKNOWN_LINK: LinkCues = {cues: [ELSEWHERE], traits: []};
const NOISIEST_TYPES = ['others', 'telecom'];
/** A shorter lure, such as "This is for you", is harmless without its link. */
const LONGEST_BARE_LURE = 12;
const SCAM_ALONE_SHARE = 0.1;
/** Reports with no link are the likeliest to be genuine notices. */
const LINKLESS_REPORT_SHARE = 0.1;
const WORDS_ONLY_SHARE = 0.1;
const CUES_ONLY_SHARE = 0.1;

function featuresOf(words: readonly Word[], link: LinkCues): Features {
  const {signals, gramGroups} = cueFeatures(words.length, [
    ...words.flatMap(word => word.cues),
    ...link.cues,
  ]);
  const hashes = words.flatMap(word => word.grams);
  return {
    signals: [...signals, ...link.traits],
    gramGroups: [...gramGroups, {hashes, scale: wordScale(words.length)}],
  };
}

/** Now and then hides all the cues or all the words, so that each learns to decide alone. */
export function partialView(
  features: Features,
  random: () => number,
): Features {
  const {signals, gramGroups} = features;
  const draw = random();
  if (draw < WORDS_ONLY_SHARE) {
    return {signals: [BIAS], gramGroups: gramGroups.slice(-1)};
  }
  return draw < WORDS_ONLY_SHARE + CUES_ONLY_SHARE
    ? {signals, gramGroups: gramGroups.slice(0, -1)}
    : features;
}

function importanceOf({isScam, source, type, share = 1}: Row<Text>): number {
  if (source === WRITTEN) {
    return (isScam ? 5 : 7) * share;
  }
  if (source === CHAT_SOURCE) {
    return 0.4;
  }
  if (type === undefined) {
    return isScam ? 2 : 1;
  }
  return NOISIEST_TYPES.includes(type) ? 0.2 : 0.5;
}

/** A row beside its first telling link, and its wording alone, which is scored too. */
export function textExamples(
  row: Row<Text>,
  weigh: (link: Link) => WeighedLink,
): TextExample[] {
  const {subject, isScam, source, type} = row;
  const words = readWords(subject);
  // Many public reports have their link cut short.
  const isCutShort = subject.links.length === 0 && mentionsLink(subject.text);
  const link = isCutShort
    ? UNKNOWN_LINK
    : readLinkCues(subject.links.map(weigh), words)[0];
  const beside = (cues: LinkCues, share: number): Example => ({
    features: featuresOf(words, cues),
    isScam,
    importance: importanceOf(row) * share,
  });

  if (type !== undefined) {
    const report = link
      ? beside(link, 1)
      : beside(NO_LINK, LINKLESS_REPORT_SHARE);
    const doubted = {
      alone: featuresOf(words, NO_LINK),
      linked: featuresOf(words, UNKNOWN_LINK),
    };
    return [{...report, doubted}];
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
