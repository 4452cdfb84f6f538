import {hashOf, marginOf, type Weights} from './linear';
import {brandsIn, luresIn, readLink, suffixKind} from './linkFeatures';
import {partsOf} from './linkParts';
import {standingOf} from './standing';
import type {Link} from './subjects';
import type {Word} from './textFeatures';

const THROW_AWAY_MARGIN = 2;
const ODD_MARGIN = -0.5;
const TRACKING_CODE = /^(\w{1,2}\/)?(?=.*\d)\w{4,14}$/;

export function linkCue(name: string): number {
  return hashOf(`link ${name}`);
}

/** What each kind of link in a message adds to its wording, as hashed cues. A well-known site adds nothing. */
export function linkCueSets(
  linkWeights: Weights,
  links: readonly Link[],
  words: readonly Word[],
): number[][] {
  const wording = words.map(word => word.token);
  const kinds = links
    .filter(link => standingOf(link) !== 'established')
    .map(link => cuesOf(linkWeights, link, wording).join());
  return [...new Set(kinds)].map(kind => kind.split(',').map(linkCue));
}

function cuesOf(
  linkWeights: Weights,
  link: Link,
  wording: readonly string[],
): string[] {
  const standing = standingOf(link);
  if (standing !== 'unknown') {
    return ['elsewhere', standing];
  }
  const {subdomain, name, suffix, path} = partsOf(link);
  const kind = suffixKind(suffix);
  const margin = marginOf(linkWeights, readLink(link).features);
  const hasLure = luresIn(name).length > 0;
  const posesAsOfficial =
    brandsIn(name).some(brand => brand !== name) ||
    (hasLure && name.includes('-'));
  if (posesAsOfficial && margin > ODD_MARGIN) {
    return ['elsewhere', 'throw-away', 'imitation'];
  }
  const isNamed = isNamedIn(wording, name);
  const isThrowAway =
    hasLure ||
    brandsIn(subdomain).length > 0 ||
    (kind !== 'country' && kind !== 'generic') ||
    (!isNamed && margin > THROW_AWAY_MARGIN);
  if (isThrowAway) {
    return ['elsewhere', 'throw-away'];
  }
  if (isNamed) {
    return ['named'];
  }
  return [
    'elsewhere',
    margin > ODD_MARGIN ? 'odd' : 'ordinary',
    ...(TRACKING_CODE.test(path) ? ['coded'] : []),
  ];
}

/** Whether a domain spells or abbreviates neighbouring words, as `chwy` does "Chewy". */
function isNamedIn(wording: readonly string[], name: string): boolean {
  const letters = name.replace(/-/g, '');
  return (
    letters.length >= 3 &&
    wording.some(
      (word, at) =>
        word[0] === letters[0] &&
        abbreviates(
          letters,
          wording.slice(at, at + (letters.length > 4 ? 3 : 1)).join(''),
        ),
    )
  );
}

function abbreviates(short: string, full: string): boolean {
  let at = 0;
  return short
    .split('')
    .every(letter => (at = full.indexOf(letter, at) + 1) > 0);
}
