import {isRatedScam, prefixOf} from '@kithbell/contract/community';
import {Refusal} from '@kithbell/contract/errors';
import {MINUTE} from '@kithbell/contract/time';
import {isOnWatchList} from '@kithbell/contract/watchList';
import {createStore} from 'zustand/vanilla';
import {reputationOf} from '../../domain/reputation';
import type {Reputation} from '../../domain/types';
import {oneAtATime} from '../core/oneAtATime';
import type {Needs} from '../Services';
import {areEntries, createAnswerCache} from './answerCache';
import type {ReputationService, ReputationState} from './types';
import {createWatchListDownload} from './watchListDownload';
import {
  NO_WATCH_LIST,
  createWatchListStorage,
  type HeldWatchList,
} from './watchListStorage';

/** With the server's build every five minutes, one lost sync still meets a quarter of an hour. */
export const SYNC_EVERY = 4 * MINUTE;

const shown = (
  list: HeldWatchList,
): Omit<ReputationState, 'cacheRevision'> => ({
  watchListUpdatedAt: list.updatedAt,
  watchListShards: list.shards,
  directory: list.directory.organisations,
});

export function createReputation({
  core,
  session,
}: Needs<'session'>): ReputationService {
  const {lifetime, ports, server} = core;
  const cache = createAnswerCache(core);
  const storage = createWatchListStorage(core.data);
  const download = createWatchListDownload(core);
  const lookupsUnderWay = new Map<string, Promise<boolean>>();
  let list = NO_WATCH_LIST;
  let cacheRevision = 0;
  const state = createStore(() => ({...shown(list), cacheRevision}));

  const publish = (): void => state.setState({...shown(list), cacheRevision});
  const isSignedIn = (): boolean => session.state.getState().account !== null;

  function known(subjectHash: string): Reputation {
    return reputationOf(subjectHash, {
      answer: cache.answers.get(prefixOf(subjectHash)),
      watchListShards: list.shards,
      watchListUpdatedAt: list.updatedAt,
      now: core.now(),
    });
  }

  function needsLookup(subjectHash: string, maxAgeMs: number): boolean {
    const {entry, fetchedAt, watchListed} = known(subjectHash);
    const listedSince = watchListed && !(entry && isRatedScam(entry));
    // An answer from the future means that the clock was put back.
    return (
      fetchedAt === null ||
      listedSince ||
      Math.abs(core.now() - fetchedAt) >= maxAgeMs
    );
  }

  async function fetchAnswer(prefix: string): Promise<boolean> {
    const entries = await server.call('lookup', {prefix}).catch(() => null);
    if (!areEntries(entries)) {
      return false;
    }
    const before = cache.answers.get(prefix);
    cache.keep(prefix, {fetchedAt: core.now(), entries});
    if (JSON.stringify(before?.entries) !== JSON.stringify(entries)) {
      cacheRevision++;
      lifetime.run(publish);
    }
    return true;
  }

  function lookUp(prefix: string): Promise<boolean> {
    const lookup =
      lookupsUnderWay.get(prefix) ??
      fetchAnswer(prefix).finally(() => lookupsUnderWay.delete(prefix));
    lookupsUnderWay.set(prefix, lookup);
    return lookup;
  }

  /** A cached Scam rating that a later list lacks has been cleared, verified or has expired. */
  function forgetCorrectedAnswers(): void {
    const corrected = [...cache.answers].filter(
      ([, {fetchedAt, entries}]) =>
        fetchedAt <= (list.updatedAt ?? 0) &&
        entries.some(
          entry =>
            isRatedScam(entry) &&
            !isOnWatchList(list.shards, entry.subjectHash),
        ),
    );
    if (corrected.length > 0) {
      cache.forget(corrected.map(([prefix]) => prefix));
      cacheRevision++;
    }
  }

  const sync = oneAtATime(async () => {
    if (!isSignedIn()) {
      return;
    }
    if (!ports.network.isOnline()) {
      throw new Refusal('unavailable');
    }
    const downloaded = await download(list);
    list = downloaded.list;
    const saving = storage.save(list, downloaded.changes);
    forgetCorrectedAnswers();
    lifetime.run(publish);
    await saving;
  });

  return {
    state,
    known,
    sync,
    onWatchList: subjectHash => isOnWatchList(list.shards, subjectHash),
    cachedAnswers: () => Object.fromEntries(cache.answers),
    async load() {
      [list] = await Promise.all([storage.load(), cache.load()]);
      publish();
    },
    start() {
      lifetime.onWake(sync);
      lifetime.every(SYNC_EVERY, sync);
      lifetime.onEnd(
        session.state.subscribe(({account}, before) => {
          if (account && !before.account) {
            lifetime.run(sync);
          }
        }),
      );
    },
    async refresh(subjectHashes, {maxAgeMs, timeoutMs}) {
      const due = subjectHashes.filter(hash => needsLookup(hash, maxAgeMs));
      if (due.length === 0 || !isSignedIn() || !ports.network.isOnline()) {
        return due.length === 0;
      }
      return new Promise(resolve => {
        const cancelTimer = ports.clock.after(timeoutMs, () => {
          // A late reply is still cached, but no later check waits on it.
          due.forEach(hash => lookupsUnderWay.delete(prefixOf(hash)));
          resolve(false);
        });
        void Promise.all(due.map(prefixOf).map(lookUp)).then(outcomes => {
          cancelTimer();
          resolve(outcomes.every(Boolean));
        });
      });
    },
  };
}
