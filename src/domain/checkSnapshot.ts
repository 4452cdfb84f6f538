import {prefixOf} from '@kithbell/contract/community';
import type {Scorer} from '../ports/Scorer';
import {decide, mayReachChild, type Decision} from './actions';
import {isLocalHost} from './hosts';
import {pageItem, textItem, type Item} from './items';
import {judge} from './judge';
import type {Evidence} from './judgeSubject';
import {linkAt} from './links';
import {reputationOf} from './reputation';
import {parseSender} from './senders';
import type {ProtectionSnapshot} from './snapshot';
import type {Subject} from './types';

export type SnapshotInput =
  | {kind: 'text'; from: string | null; text: string}
  | {kind: 'page'; url: string};

export interface SnapshotTools {
  /** In lower-case hex. */
  sha256(text: string): string;
  /** One of the watch list's sixteen shards. Only those that a check needs are read. */
  readShard(index: number): string;
  scorer: Scorer;
}

function holds(list: readonly Subject[], {kind, value}: Subject): boolean {
  return list.some(entry => entry.value === value && entry.kind === kind);
}

function evidenceIn(
  snapshot: ProtectionSnapshot,
  tools: SnapshotTools,
): Evidence {
  const watchListShards: string[] = [];
  return {
    directory: snapshot.directory,
    standing: subject => ({
      blocked: holds(snapshot.blocked, subject),
      markedSafe: holds(snapshot.markedSafe, subject),
      trusted: snapshot.trustedNumbers.includes(subject.value),
      family: snapshot.familyNumbers.includes(subject.value),
    }),
    reputation({value}) {
      const hash = tools.sha256(value);
      const shard = parseInt(hash.charAt(0), 16);
      watchListShards[shard] ??= tools.readShard(shard);
      return reputationOf(hash, {
        answer: snapshot.answers[prefixOf(hash)],
        watchListShards,
        watchListUpdatedAt: snapshot.watchListUpdatedAt,
        now: Date.now(),
      });
    },
  };
}

function itemOf(input: SnapshotInput, region: string): Item | null {
  if (input.kind === 'text') {
    return textItem(input.text, parseSender(input.from, [region]), [region]);
  }
  const link = linkAt(input.url);
  return link && !isLocalHost(link.host) ? pageItem(link) : null;
}

/** The app's offline check, for the iOS extensions. Null for an address that is no page on the internet. */
export function checkWithSnapshot(
  input: SnapshotInput,
  snapshot: ProtectionSnapshot,
  tools: SnapshotTools,
): Pick<Decision, 'result' | 'action'> | null {
  const item = itemOf(input, snapshot.region);
  if (!item) {
    return null;
  }
  const evidence = evidenceIn(snapshot, tools);
  const isPage = input.kind === 'page';
  const {result, action} = decide(judge(item, evidence, tools.scorer, true), {
    channel: isPage ? 'web' : 'sms',
    mode: snapshot.mode,
    platform: 'ios',
    senderAllowed: mayReachChild(item.sender, evidence),
    inEmergencyWindow: false,
  });
  return {result, action: isPage && !snapshot.webFilter ? 'allowed' : action};
}
