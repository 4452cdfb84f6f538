import {carriedLinks} from './carriedLinks';
import {findLinks} from './findLinks';
import {findNumbers} from './findNumbers';
import type {Link} from './links';
import {readingsOf, type Sender} from './senders';
import {domainSubject, numberSubject, subjectKey} from './subjects';
import type {CheckResult, Subject} from './types';
import {uniqueBy} from './unique';

export interface ItemLink extends Link {
  /** It may forward to another site, which is among the item's links too. */
  forwards: boolean;
}

/** A call, text, page or pasted item, taken apart for checking. */
export interface Item {
  kind: CheckResult['kind'];
  sender: Sender | null;
  links: ItemLink[];
  numbers: Subject[];
  /** Never looked up or scored: they count only when this phone already knows them as scams. */
  mentions: Subject[];
  wording: string | null;
  /** Some of its digits were left unread. */
  tooManyDigits: boolean;
}

const NOTHING = {
  sender: null,
  links: [],
  numbers: [],
  mentions: [],
  wording: null,
  tooManyDigits: false,
};

function withCarried(links: readonly Link[]): ItemLink[] {
  return links.flatMap(link => {
    const carried = carriedLinks(link);
    return [
      {...link, forwards: carried.some(({domain}) => domain !== link.domain)},
      ...carried.map(inner => ({...inner, forwards: false})),
    ];
  });
}

export function senderItem(sender: Sender): Item {
  const isName =
    sender.is === 'named' ||
    (sender.is === 'identified' && sender.subject.kind === 'sender');
  return {...NOTHING, kind: isName ? 'sender' : 'number', sender};
}

export function linkItem(link: Link): Item {
  return {...NOTHING, kind: 'link', links: withCarried([link])};
}

/** A page in a browser. A link that it carries is checked if the browser goes there. */
export function pageItem(link: Link): Item {
  return {...NOTHING, kind: 'link', links: [{...link, forwards: false}]};
}

/** `sender` is null for pasted wording. `regions` is as for `parseSender`. */
export function textItem(
  wording: string,
  sender: Sender | null,
  regions: readonly string[],
): Item {
  const {links, mentions, prose} = findLinks(wording);
  const {numbers, guesses, tooManyDigits} = findNumbers(prose, regions);
  return {
    kind: 'text',
    sender,
    links: withCarried(links),
    numbers: numbers.map(numberSubject),
    mentions: [...mentions, ...guesses.map(numberSubject)],
    wording,
    tooManyDigits,
  };
}

/** The subjects whose reports and records bear on the item. */
export function subjectsOf({sender, links, numbers}: Item): Subject[] {
  const sites = links.filter(link => !link.shared).map(domainSubject);
  return uniqueBy([...readingsOf(sender), ...sites, ...numbers], subjectKey);
}
