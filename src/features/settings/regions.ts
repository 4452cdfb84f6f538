import type {Language} from '@kithbell/contract/vocabulary';
import {getCountryCallingCode, isSupportedCountry} from 'libphonenumber-js/max';
import {REGIONS} from '../../domain/numbers';
import regionNames from './regionNames.json';

export interface RegionChoice {
  code: string;
  label: string;
  /** Its names and codes, as a search sees them. */
  terms: string;
}

// Unicode CLDR's names, as Intl.DisplayNames gives them. The phone's JavaScript engine lacks that.
const NAMES: Record<string, Record<Language, string>> = regionNames;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

export function describeRegion(code: string, language: Language): string {
  const name = NAMES[code]?.[language] ?? code;
  return isSupportedCountry(code)
    ? `${name} (+${getCountryCallingCode(code)})`
    : name;
}

/** The current region, and then the rest by name. */
export function listRegions(
  language: Language,
  current: string,
): RegionChoice[] {
  const choiceOf = (code: string): RegionChoice => {
    const label = describeRegion(code, language);
    const terms = [label, ...Object.values(NAMES[code] ?? {}), code];
    return {code, label, terms: plain(terms.join(' '))};
  };
  const others = REGIONS.filter(code => code !== current).map(choiceOf);
  return [
    choiceOf(current),
    ...others.sort((a, b) => (a.terms < b.terms ? -1 : 1)),
  ];
}

export function findRegions(
  regions: RegionChoice[],
  query: string,
): RegionChoice[] {
  const wanted = plain(query);
  return regions.filter(({terms}) => terms.includes(wanted));
}
