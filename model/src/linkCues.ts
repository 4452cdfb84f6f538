import {hashOf, marginOf, type Weights} from './linear';
import {brandsIn, luresIn, readLink, suffixKind} from './linkFeatures';
import {partsOf} from './linkParts';
import {standingOf} from './standing';
import type {Link} from './subjects';
import type {Word} from './textFeatures';
import {LINK_TOKEN} from './tokens';

/** Every link also gets a score of its own, so none goes unchecked. */
const MOST_LINKS_READ = 8;

/** What a message's links add to its wording, as hashed cues. */
export function linkCues(
  linkWeights: Weights,
  links: readonly Link[],
  words: readonly Word[],
): number[] {
  const wording = words.map(word => word.token).join('');
  const cues = links
    .filter(link => standingOf(link) !== 'established')
    .slice(0, MOST_LINKS_READ)
    .flatMap(link => cuesOf(linkWeights, link, wording));
  if (cues.length > 0) {
    return [...new Set(cues)].map(cue => hashOf(`link ${cue}`));
  }
  if (links.length > 0) {
    return [hashOf('link established')];
  }
  return [
    hashOf(wording.includes(LINK_TOKEN) ? 'link elsewhere' : 'link none'),
  ];
}

function cuesOf(linkWeights: Weights, link: Link, wording: string): string[] {
  const standing = standingOf(link);
  if (standing !== 'unknown') {
    return ['elsewhere', standing];
  }
  const {subdomain, name, suffix} = partsOf(link);
  const kind = suffixKind(suffix);
  const margin = marginOf(linkWeights, readLink(link).features);
  const posesAsOfficial =
    brandsIn(`${subdomain}.${name}`).some(brand => brand !== name) ||
    luresIn(name).length > 0;
  const isThrowAway = kind !== 'country' && kind !== 'generic';
  if (posesAsOfficial || isThrowAway || margin > 1.5) {
    return ['elsewhere', 'throw-away'];
  }
  const isNamedInWording =
    name.length > 3 && wording.includes(name.slice(0, 7));
  if (isNamedInWording) {
    return ['named'];
  }
  return ['elsewhere', margin > -0.5 ? 'odd' : 'ordinary'];
}
