import {hashOf} from './linear';
import {brandsIn, isUsualSuffix, luresIn, SITE_INTERNALS} from './linkFeatures';
import {isNamedIn} from './naming';
import type {WeighedAddress, WeighedLink} from './weighLink';

/** What a link adds to the wording around it, hashed. */
export interface LinkCues {
  /** The kind of link, which is paired with the wording's cues. */
  cues: number[];
  /** Details of the address, which count the same beside any wording. */
  traits: number[];
}

/** Far above a real message, and it bounds the time that a flood of links takes. */
const MOST_ADDRESSES = 20;
const THROW_AWAY_MARGIN = 2;
const ODD_MARGIN = -0.5;
const MARGIN_STEPS = [-3, -1.5, 0, 1, 2];
const TRACKING_CODE = /^(\w{1,2}\/)?(?=.*\d)\w{4,14}$/;
const BARE_CODE = /^(?=\w{4,12}$).*(\d|[^aeiou]{4})/;
const PAGE_TITLE = /[a-z]{3}[-_][a-z]{2,}[-_][a-z]{3}/;
const LINK_SEED = hashOf('link ');

/** The link leads to a site that is neither well known nor named in the message. */
export const ELSEWHERE = linkCue('elsewhere');
export const NO_LINK: LinkCues = {cues: [], traits: []};

function linkCue(name: string): number {
  return hashOf(name, LINK_SEED);
}

/** A well-known site adds nothing, and is left out. */
export function readLinkCues(
  links: readonly WeighedLink[],
  words: readonly {token: string}[],
): LinkCues[] {
  const wording = words.map(word => word.token);
  const worst = worstAddresses(links);
  return links.flatMap(({standing, address}) => {
    if (standing === 'established') {
      return [];
    }
    if (!address || standing === 'open') {
      return {cues: [ELSEWHERE, linkCue(standing)], traits: []};
    }
    if (!worst.has(address)) {
      return [];
    }
    if (isPlain(address) && isNamedIn(wording, address.name)) {
      return {cues: [linkCue('named')], traits: []};
    }
    return {
      cues: [ELSEWHERE, ...kindsOf(address).map(linkCue)],
      traits: traitsOf(address).map(linkCue),
    };
  });
}

function worstAddresses(links: readonly WeighedLink[]): Set<WeighedAddress> {
  return new Set(
    links
      .filter(link => link.standing === 'unknown')
      .flatMap(link => link.address ?? [])
      .sort((a, b) => b.margin - a.margin)
      .slice(0, MOST_ADDRESSES),
  );
}

function isImitation(address: WeighedAddress): boolean {
  const {name, nameBrands, hasLure, margin} = address;
  return (
    margin > ODD_MARGIN &&
    (nameBrands.some(brand => brand !== name) ||
      (hasLure && name.includes('-')))
  );
}

function isDressedUp({subdomain, hasLure}: WeighedAddress): boolean {
  return hasLure || brandsIn(subdomain).length > 0;
}

/** Whether a business might call its own site this. Some do buy a cheap suffix. */
function isPlain(address: WeighedAddress): boolean {
  const {name, nameBrands, kind} = address;
  const isModest =
    kind === 'cheap' && nameBrands.length === 0 && !name.includes('-');
  return (
    (isUsualSuffix(kind) || isModest) &&
    !isDressedUp(address) &&
    !isImitation(address)
  );
}

function kindsOf(address: WeighedAddress): string[] {
  const {path, kind, margin} = address;
  if (isImitation(address)) {
    return ['throw-away', 'imitation'];
  }
  if (
    isDressedUp(address) ||
    !isUsualSuffix(kind) ||
    margin > THROW_AWAY_MARGIN
  ) {
    return ['throw-away'];
  }
  return [
    margin > ODD_MARGIN ? 'odd' : 'ordinary',
    ...(TRACKING_CODE.test(path) ? ['coded'] : []),
  ];
}

function traitsOf(address: WeighedAddress): string[] {
  const {subdomain, name, suffix, path, kind, hasLure, margin} = address;
  const aroundName = `${subdomain}/${path}`;
  return [
    `suffix ${kind}`,
    ...MARGIN_STEPS.map(step => margin > step && `above ${step}`),
    /\d/.test(name) && 'digit',
    name.includes('-') && 'hyphen',
    name.length <= 5 && `short ${kind}`,
    hasLure && 'lure',
    subdomain !== '' && `subdomain ${kind}`,
    brandsIn(aroundName).length > 0 && 'stray brand',
    luresIn(aroundName).length > 0 && 'stray lure',
    path === '' && 'home page',
    path.includes('.php') && 'script',
    SITE_INTERNALS.test(path) && 'site internals',
    PAGE_TITLE.test(path) && 'page title',
    BARE_CODE.test(path) && `bare code ${suffix === 'com'} ${subdomain === ''}`,
  ].filter(trait => trait !== false);
}
