import {ENGLISH_CUES} from '../lexicon/englishCues';
import {SPANISH_CUES} from '../lexicon/spanishCues';
import {cueHash, findCues, wordHash} from '../phrases';

const cuesIn = (phrase: string) => findCues(phrase.split(' ').map(wordHash));

test('every listed phrase gives its own cue, so none is listed under two', () => {
  const shadowed = [ENGLISH_CUES, SPANISH_CUES]
    .flatMap(cues => Object.entries(cues))
    .flatMap(([name, phrases]) =>
      phrases
        .split(/,\s+/)
        .filter(phrase => !cuesIn(phrase)[0]?.includes(cueHash(name))),
    );
  expect(shadowed).toEqual([]);
});

test('a phrase counts where it starts, and only when it is whole', () => {
  expect(cuesIn('the final notices')).toEqual([[], [cueHash('pressure')], []]);
  expect(cuesIn('the final')).toEqual([[], []]);
});
