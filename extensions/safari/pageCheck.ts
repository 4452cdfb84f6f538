import {checkWithSnapshot} from '../../src/domain/checkSnapshot';
import {linkAt} from '../../src/domain/links';
import type {ProtectionSnapshot} from '../../src/domain/snapshot';
import type {CheckResult} from '../../src/domain/types';
import type {Scorer} from '../../src/ports/Scorer';
import type {SendNative} from './nativeMessages';
import {createPublishedReader} from './published';

/** Why a page was stopped, and for whom. */
export interface Stop extends Pick<ProtectionSnapshot, 'language' | 'mode'> {
  result: CheckResult;
}

export interface PageTools {
  send: SendNative;
  /** In lower-case hex. */
  sha256(text: string): Promise<string>;
  scorer: Scorer;
}

/** The check resolves to null for a page that may open. */
export function createPageCheck({
  send,
  sha256,
  scorer,
}: PageTools): (url: string) => Promise<Stop | null> {
  const readPublished = createPublishedReader(send);

  return async url => {
    const link = linkAt(url);
    const published = link && (await readPublished());
    if (!link || !published?.snapshot.webFilter) {
      return null;
    }

    // The verdict functions cannot wait, and a page has one subject, so its hash and shard come first.
    const hash = await sha256(link.domain);
    const shard = await published.shard(parseInt(hash.charAt(0), 16));

    const {snapshot} = published;
    const decision = checkWithSnapshot({kind: 'page', url}, snapshot, {
      scorer,
      sha256: () => hash,
      readShard: () => shard,
    });
    return decision?.action === 'blocked'
      ? {
          result: decision.result,
          language: snapshot.language,
          mode: snapshot.mode,
        }
      : null;
  };
}
