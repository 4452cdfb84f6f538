import {findLinks} from './findLinks';
import {linkItem, type Item} from './items';
import {parseLink} from './links';
import {domainSubject} from './subjects';
import type {Parsed} from './types';

const STARTS_WITH_SCHEME =
  /^(?:[a-z][a-z\d+.-]*:\/\/|(?:https?|mailto|javascript|data|file|intent):)/i;

/** No second link can hide in it. */
const PLAIN_ADDRESS = /^https?:\/\/[\w.-]+\/[!#-;=?-~]*$/;

/** One word that is a link and nothing else, or null when it should be read as wording. */
export function loneLink(word: string): Parsed<Item> | null {
  const link = parseLink(word);
  if ('problem' in link) {
    const isRefused =
      STARTS_WITH_SCHEME.test(word) &&
      (link.problem === 'unsupportedScheme' ||
        findLinks(word).links.length === 0);
    return isRefused ? link : null;
  }
  if (PLAIN_ADDRESS.test(word)) {
    return {value: linkItem(link.value)};
  }
  const {links, mentions} = findLinks(word);
  const found = [...links.map(domainSubject), ...mentions];
  return found.length === 1 && found[0]?.value === link.value.domain
    ? {value: linkItem(link.value)}
    : null;
}

/** A site typed with a comma for a dot, or with the space that keyboards add after one. */
export function mistypedLink(written: string): Parsed<Item> | null {
  const mended = written.replace(/ ?[.,] ?/g, '.');
  if (mended === written || /\s/.test(mended)) {
    return null;
  }
  const {links, mentions} = findLinks(written);
  // Joined up, two sites would read as only the second.
  const namesSite =
    mentions.length > 0 ||
    links.some(({host}) => host.replace(/^www\./, '').includes('.'));
  return !namesSite && findLinks(mended).links.length === 1
    ? loneLink(mended)
    : null;
}
