import type {Organisation} from '@kithbell/contract/community';
import type {Scorer} from '../../ports/Scorer';
import {linkItem, senderItem, textItem, type Item} from '../items';
import {judge} from '../judge';
import type {Evidence} from '../judgeSubject';
import {parseLink} from '../links';
import {parseSender} from '../senders';
import type {ListStanding} from '../types';

export interface Facts extends Partial<ListStanding> {
  scam?: number;
  safe?: number;
  owner?: string;
  watchListed?: boolean;
}

export type World = Record<string, Facts>;

export function evidenceOf(
  world: World,
  directory: Organisation[] = [],
): Evidence {
  const about = new Map(Object.entries(world));
  return {
    directory,
    standing({value}) {
      const {
        blocked = false,
        markedSafe = false,
        trusted = false,
        family = false,
      } = about.get(value) ?? {};
      return {blocked, markedSafe, trusted, family};
    },
    reputation({value}) {
      const {
        scam = 0,
        safe = 0,
        owner = null,
        watchListed = false,
      } = about.get(value) ?? {};
      const entry = {
        subjectHash: value,
        scamReports: scam,
        safeReports: safe,
        verifiedOrg: owner,
      };
      return {
        entry: scam || safe || owner ? entry : null,
        fetchedAt: 0,
        stale: false,
        watchListed,
      };
    },
  };
}

export const scoring = (scores: {link?: number; text?: number}): Scorer => ({
  score: ({kind}) => scores[kind] ?? 0,
});

export const call = (from: string | null, regions = ['US']) =>
  senderItem(parseSender(from, regions));

export const text = (words: string, from?: string) =>
  textItem(words, from === undefined ? null : parseSender(from, ['US']), [
    'US',
  ]);

export function link(written: string) {
  const parsed = parseLink(written);
  if ('problem' in parsed) {
    throw new Error(`${written}: ${parsed.problem}`);
  }
  return linkItem(parsed.value);
}

export const verdictOn = (
  item: Item,
  world: World = {},
  scorer = scoring({}),
) => judge(item, evidenceOf(world), scorer, false);

export const domainsOf = (item: Item) => [
  ...new Set(item.links.map(({domain}) => domain)),
];
