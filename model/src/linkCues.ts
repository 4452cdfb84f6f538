import {hashOf, marginOf, type Weights} from './linear';
import {brandsIn, luresIn, readLink, suffixKind} from './linkFeatures';
import {partsOf, type LinkParts} from './linkParts';
import {isNamedIn} from './naming';
import {standingOf} from './standing';
import type {Link} from './subjects';

/** What a link adds to the wording around it, hashed. */
export interface LinkCues {
  /** The kind of link, which is paired with the wording's cues. */
  cues: number[];
  /** Details of the address, which count the same beside any wording. */
  traits: number[];
}

const THROW_AWAY_MARGIN = 2;
const ODD_MARGIN = -0.5;
const MARGIN_STEPS = [-3, -1.5, 0, 1, 2];
const TRACKING_CODE = /^(\w{1,2}\/)?(?=.*\d)\w{4,14}$/;

/** The link leads to a site that is neither well known nor named in the message. */
export const ELSEWHERE = linkCue('elsewhere');
export const NO_LINK: LinkCues = {cues: [], traits: []};

function linkCue(name: string): number {
  return hashOf(`link ${name}`);
}

/** A well-known site adds nothing, and is left out. */
export function readLinkCues(
  linkWeights: Weights,
  links: readonly Link[],
  words: readonly {token: string}[],
): LinkCues[] {
  const wording = words.map(word => word.token);
  return links.flatMap(link => {
    const standing = standingOf(link);
    if (standing === 'established') {
      return [];
    }
    if (standing !== 'unknown') {
      return {cues: [ELSEWHERE, linkCue(standing)], traits: []};
    }
    const parts = partsOf(link);
    const margin = marginOf(linkWeights, readLink(link).features);
    if (isPlain(parts, margin) && isNamedIn(wording, parts.name)) {
      return {cues: [linkCue('named')], traits: []};
    }
    return {
      cues: [ELSEWHERE, ...kindsOf(parts, margin).map(linkCue)],
      traits: traitsOf(parts, margin).map(linkCue),
    };
  });
}

function isImitation({name}: LinkParts, margin: number): boolean {
  return (
    margin > ODD_MARGIN &&
    (brandsIn(name).some(brand => brand !== name) ||
      (luresIn(name).length > 0 && name.includes('-')))
  );
}

function isDressedUp({subdomain, name}: LinkParts): boolean {
  return luresIn(name).length > 0 || brandsIn(subdomain).length > 0;
}

function hasUsualSuffix({suffix}: LinkParts): boolean {
  return ['country', 'generic'].includes(suffixKind(suffix));
}

/** Whether a business might call its own site this. Some do buy a cheap suffix. */
function isPlain(parts: LinkParts, margin: number): boolean {
  const {name, suffix} = parts;
  const isModest =
    suffixKind(suffix) === 'cheap' &&
    brandsIn(name).length === 0 &&
    !name.includes('-');
  return (
    (hasUsualSuffix(parts) || isModest) &&
    !isDressedUp(parts) &&
    !isImitation(parts, margin)
  );
}

function kindsOf(parts: LinkParts, margin: number): string[] {
  if (isImitation(parts, margin)) {
    return ['throw-away', 'imitation'];
  }
  if (
    isDressedUp(parts) ||
    !hasUsualSuffix(parts) ||
    margin > THROW_AWAY_MARGIN
  ) {
    return ['throw-away'];
  }
  return [
    margin > ODD_MARGIN ? 'odd' : 'ordinary',
    ...(TRACKING_CODE.test(parts.path) ? ['coded'] : []),
  ];
}

function traitsOf(parts: LinkParts, margin: number): string[] {
  const {subdomain, name, suffix, path} = parts;
  const kind = suffixKind(suffix);
  const traits = {
    digit: /\d/.test(name),
    hyphen: name.includes('-'),
    lure: luresIn(name).length > 0,
    script: path.includes('.php'),
    'home page': path === '',
    'stray brand': brandsIn(`${subdomain}/${path}`).length > 0,
    [`short ${kind}`]: name.length <= 5,
    [`subdomain ${kind}`]: subdomain !== '',
  };
  return [
    `suffix ${kind}`,
    ...MARGIN_STEPS.filter(step => margin > step).map(step => `above ${step}`),
    ...Object.keys(traits).filter(trait => traits[trait]),
  ];
}
