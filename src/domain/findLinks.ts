import {isAscii, plainForms, trimEnd} from './characters';
import {CLOSING_MARKS, isEmail, linkAt, refang, type Link} from './links';
import {domainSubject} from './subjects';
import type {Subject} from './types';
import {unique, uniqueBy} from './unique';
import {namesSite, readHost} from './writtenHosts';

export interface FoundLinks {
  links: Link[];
  /** Email addresses, and sites that are probably only prose. */
  mentions: Subject[];
  /** The text without its links and addresses, in plain characters. */
  prose: string;
}

interface Finds {
  addresses: string[];
  possibleHosts: string[];
  emails: string[];
}

/** Keeps the digits on either side of a link from reading as one number. */
const GAP = ' | ';
const MAY_HOLD_LINK = /[.:。．｡：﹒․]./;

// Each part stops at a character that the next must start with, so matching is linear.
const WITH_SCHEME =
  /(https?:[/\\]+)([^/\\?#]*@)?(\[[\da-f:.]+\]|(?:[\w.%。．｡﹒․－‐‑-]|[^\0-~\p{P}])+)(:\d+)?([/\\?#][^<>"，。；！？、）」]*)?/giu;
const DOTTED_WORDS =
  /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}_@+-]|[.。](?=[\p{L}\p{N}]))*/gu;
const PORT_AND_PATH = /\.?(?::\d{1,5})?(?:\/|\?(?=[\w-]+=))[^ <>"。、」]*/y;
/** Scripts that are written without spaces run straight into a link. */
const SCRIPT_CHANGE =
  /[\u0e00-\u0eff\u3040-\u9fff\uac00-\ud7af][。.]?(?=[a-z\d]+[.-])/gi;
/** They part words, where a hyphen joins them. */
const LONG_DASHES = /[\u2012-\u2015]/g;
const HOST_BEFORE_BREAK = /^([\w-]+\.[\w.-]+)[,;!)\]>"']/;

function takeHost(host: string, scheme: string | null, finds: Finds): boolean {
  const {likely, possible} = readHost(host, scheme !== null);
  if (likely) {
    finds.addresses.push((scheme ?? 'https://') + likely);
  }
  if (possible) {
    finds.possibleHosts.push(possible);
  }
  return likely !== null;
}

function takeWithScheme(word: string, finds: Finds): string {
  return word.replace(
    WITH_SCHEME,
    (
      whole: string,
      scheme: string,
      login: string = '',
      host: string,
      port: string = '',
      tail: string = '',
    ) => {
      if (trimEnd(port + tail, CLOSING_MARKS)) {
        finds.addresses.push(trimEnd(whole, `${CLOSING_MARKS}]`));
      } else {
        takeHost(host, scheme + login, finds);
      }
      // A messaging app may end the link at the comma, where a browser reads on to the @.
      const cutShort = HOST_BEFORE_BREAK.exec(login)?.[1];
      if (cutShort) {
        finds.possibleHosts.push(cutShort);
      }
      return GAP;
    },
  );
}

function takeBare(word: string, finds: Finds): string {
  let prose = '';
  let taken = 0;
  for (const {0: run, index = 0} of word.matchAll(DOTTED_WORDS)) {
    if (index < taken || !/[.。]/.test(run)) {
      continue;
    }
    const host = run.slice(run.lastIndexOf('@') + 1);
    PORT_AND_PATH.lastIndex = index + run.length;
    const path = PORT_AND_PATH.exec(word)?.[0];
    const tail = path && namesSite(host) ? path : '';
    if (tail) {
      finds.addresses.push(
        trimEnd(`https://${run}${tail}`, `${CLOSING_MARKS}]`),
      );
    } else if (isEmail(run)) {
      finds.emails.push(run.toLowerCase());
    } else if (!takeHost(host, null, finds)) {
      continue;
    }
    prose += word.slice(taken, index) + GAP;
    taken = index + run.length + tail.length;
  }
  return prose + word.slice(taken);
}

function takeLinks(word: string, finds: Finds): string {
  // A link with a scheme is read as written first, because a browser would.
  const rest = takeWithScheme(word, finds);
  return takeBare(
    isAscii(rest)
      ? rest
      : plainForms(rest.replace(LONG_DASHES, ' '))
          .replace(/\S+/g, piece => takeWithScheme(piece, finds))
          .replace(SCRIPT_CHANGE, '$& '),
    finds,
  );
}

const parseAll = (addresses: string[]): Link[] =>
  unique(addresses).flatMap(address => linkAt(address) ?? []);

/** Every link in a text, with or without a scheme, however many there are. */
export function findLinks(text: string): FoundLinks {
  const finds: Finds = {addresses: [], possibleHosts: [], emails: []};
  const prose = refang(text).replace(/\S+/g, word =>
    MAY_HOLD_LINK.test(word) ? takeLinks(word, finds) : word,
  );
  const possible = parseAll(finds.possibleHosts.map(host => `https://${host}`));
  return {
    links: uniqueBy(parseAll(finds.addresses), link => link.href),
    mentions: [
      ...possible.map(domainSubject),
      ...finds.emails.map((value): Subject => ({kind: 'sender', value})),
    ],
    prose: plainForms(prose),
  };
}
