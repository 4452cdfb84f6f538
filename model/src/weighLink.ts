import {marginOf, type Weights} from './linear';
import {readLink, type Address} from './linkFeatures';
import {isJudgedByName, standingOf, type Standing} from './standing';
import type {Link} from './subjects';

export interface WeighedAddress extends Address {
  margin: number;
}

/** All that a link's own score and the wording around it need to know. */
export interface WeighedLink {
  standing: Standing;
  /** Missing where the address says nothing of the page. */
  address?: WeighedAddress;
}

export function weighLink(weights: Weights, link: Link): WeighedLink {
  const standing = standingOf(link);
  if (!isJudgedByName(standing)) {
    return {standing};
  }
  const {features, address} = readLink(link);
  const margin = marginOf(weights, features);
  return {standing, address: Object.assign(address, {margin})};
}
