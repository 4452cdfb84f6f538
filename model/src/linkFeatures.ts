import {cheapSuffixes} from './lexicon/hosts';
import {BRANDS, LURES} from './lexicon/linkWords';
import {gramScale, hashOf, HASH_SEED, runHashes, type Features} from './linear';
import {ADDRESS_SUFFIX, partsOf, type LinkParts} from './linkParts';
import type {Standing} from './standing';
import type {Link} from './subjects';
import {wordFinder} from './wordFinder';

export type SuffixKind = 'address' | 'cheap' | 'country' | 'tenant' | 'generic';

const COUNTRY_SUFFIX =
  /^((com?|org?|net?|ac|edu?|gov?|gob|gv|mil|sch|k12|ltd|nic|gub)\.)?[a-z]{2}$/;
const PATH_SEED = hashOf('path');
const SUBDOMAIN_SEED = hashOf('subdomain');
const MOST_SIGNALS = 1000;
const signalHashes = new Map<string, number>();

export const SITE_INTERNALS = /wp-(content|includes|admin)|\.well-known/;
export const brandsIn = wordFinder(BRANDS);
export const luresIn = wordFinder(LURES);

export function suffixKind(suffix: string): SuffixKind {
  if (suffix === ADDRESS_SUFFIX) {
    return 'address';
  }
  if (cheapSuffixes().has(suffix)) {
    return 'cheap';
  }
  if (COUNTRY_SUFFIX.test(suffix)) {
    return 'country';
  }
  return suffix.includes('.') ? 'tenant' : 'generic';
}

export function isUsualSuffix(kind: SuffixKind): boolean {
  return kind === 'country' || kind === 'generic';
}

export interface Address extends LinkParts {
  kind: SuffixKind;
  nameBrands: string[];
  /** Whether the name holds a lure word. */
  hasLure: boolean;
  /** Whether a person could point at something wrong with the address. */
  hasWarningSign: boolean;
}

export function readLink(
  link: Link,
  standing?: Standing,
): {features: Features; address: Address} {
  const parts = partsOf(link, standing);
  const {subdomain, name, suffix, path} = parts;
  const kind = suffixKind(suffix);
  const nameBrands = brandsIn(name);
  const brand = brandPlace(parts, nameBrands);
  const nameLures = Math.min(luresIn(name).length, 2);
  const subdomainLures = Math.min(luresIn(subdomain).length, 2);
  // A brand's bare name under a country's suffix is usually its local site.
  const isLocalSite = brand === 'whole' && kind === 'country';
  const signals = [
    'bias',
    `kind ${kind}`,
    // Which countries lean to scam is an accident of the training lists.
    `suffix ${kind === 'country' ? kind : suffix}`,
    `brand ${brand}`,
    `brand ${brand} ${kind}`,
    `brand ${brand} lures ${nameLures} ${subdomainLures}`,
    `lures ${nameLures} ${kind} ${name.includes('-')}`,
    ...shapeOf('name', name),
    ...shapeOf('subdomain', subdomain),
    `depth ${subdomain ? countOf(subdomain, /\./g, 3) : 'none'} ${kind}`,
    ...(path ? pathSignals(path, kind) : []),
  ];
  return {
    features: {
      gramGroups: [
        letterGrams(isLocalSite ? '' : name, HASH_SEED),
        letterGrams(subdomain, SUBDOMAIN_SEED),
        pathGrams(path),
      ].map(hashes => ({hashes, scale: gramScale(hashes.length)})),
      signals: signals.map(signalHash),
    },
    address: {
      subdomain,
      name,
      suffix,
      path,
      kind,
      nameBrands,
      hasLure: nameLures > 0,
      hasWarningSign:
        (brand !== 'none' && !isLocalSite) ||
        nameLures > 0 ||
        (!isUsualSuffix(kind) && subdomainLures > 0),
    },
  };
}

/** Signals come from a small vocabulary, so each is hashed once. */
function signalHash(signal: string): number {
  let hash = signalHashes.get(signal);
  if (hash === undefined) {
    hash = hashOf(signal);
    if (signalHashes.size < MOST_SIGNALS) {
      signalHashes.set(signal, hash);
    }
  }
  return hash;
}

function brandPlace(
  {subdomain, name, path}: LinkParts,
  nameBrands: readonly string[],
): string {
  if (nameBrands.length > 0) {
    return nameBrands.includes(name) ? 'whole' : 'name';
  }
  if (brandsIn(subdomain).length > 0) {
    return 'subdomain';
  }
  return brandsIn(path).length > 0 ? 'path' : 'none';
}

function countOf(text: string, pattern: RegExp, most: number): number {
  return Math.min(text.match(pattern)?.length ?? 0, most);
}

function shapeOf(part: string, text: string): string[] {
  if (!text) {
    return [];
  }
  return [
    `${part} length ${Math.min(Math.floor(text.length / 3), 12)}`,
    `${part} hyphens ${countOf(text, /-/g, 4)}`,
    `${part} digits ${countOf(text, /\d/g, 7)}`,
    `${part} numbers ${countOf(text, /\d+/g, 4)}`,
    `${part} clusters ${countOf(text, /[b-df-hj-np-tv-xz]{4}/g, 3)}`,
    `${part} rare letters ${countOf(text, /[jqxz]/g, 4)}`,
  ];
}

function pathSignals(path: string, kind: SuffixKind): string[] {
  return [
    `path ${kind}`,
    `path depth ${countOf(path, /\//g, 6)}`,
    `path in site internals ${SITE_INTERNALS.test(path)}`,
  ];
}

function letterGrams(text: string, seed: number): number[] {
  return runHashes(`^${text.replace(/\d/g, '0')}$`, seed);
}

function pathGrams(path: string): number[] {
  return (path.match(/[a-z\d]+/g) ?? []).map(word =>
    hashOf(/\d/.test(word) ? `#${word.length >> 2}` : word, PATH_SEED),
  );
}
