import {MINUTE} from '@kithbell/contract/time';
import {isLocalHost} from '../../domain/hosts';
import {pageItem, subjectsOf} from '../../domain/items';
import {judge} from '../../domain/judge';
import {linkPart} from '../../domain/judgeParts';
import {hostLink, linkAt, type Link} from '../../domain/links';
import {domainSubject} from '../../domain/subjects';
import type {StoppedPage} from '../../ports/Screening';
import {webFilterLock} from '../coverage/channels';
import {nextTick} from '../core/nextTick';
import type {Outcome} from './outcomes';
import type {Path} from './path';

/** A browser asks for a stopped site again and again. */
const SAME_VISIT_FOR = 10 * MINUTE;

export function filtersWeb({core, family, lists}: Path): boolean {
  return !webFilterLock({
    platform: core.ports.phone.platform,
    mode: lists.state.getState().activeMode,
    planId: family.state.getState().household?.family.planId ?? 'free',
  });
}

export interface Pages {
  screenHost(host: string): Promise<'allow' | 'block'>;
  /** Records what the browser extension stopped while the app was not running. */
  takeStopped(): Promise<void>;
}

export function createPages(path: Path): Pages {
  const {core, activity, checker, outcomes, reputation} = path;
  const {clock, scorer, screening} = core.ports;
  const beingRecorded = new Set<string>();

  async function recordOnce({domain}: Link, outcome: Outcome): Promise<void> {
    const isRepeat = (await activity.history()).some(
      ({channel, result, at}) =>
        channel === 'web' &&
        result.parts[0]?.subject?.value === domain &&
        Math.abs(outcome.at - at) < SAME_VISIT_FOR,
    );
    if (!isRepeat && !beingRecorded.has(domain)) {
      beingRecorded.add(domain);
      await outcomes
        .record(outcome)
        .finally(() => beingRecorded.delete(domain));
    }
  }

  /** A lookup for every site would hand the server a browsing history, so only likely scams get one. */
  async function checkSite(link: Link): Promise<Outcome | null> {
    const site = domainSubject(link);
    const evidence = await checker.evidenceFor([site]);
    const item = pageItem(link);
    const [page] = item.links.map(each => linkPart(each, evidence, scorer));
    if (page?.verdict !== 'scam') {
      return null;
    }
    const needsLookup =
      page.sources.includes('model') ||
      reputation.onWatchList(await checker.hashOf(site));
    const offline = needsLookup && !(await checker.lookUp(subjectsOf(item)));
    return outcomes.decide('web', judge(item, evidence, scorer, offline));
  }

  async function recordStopped({url, at}: StoppedPage): Promise<void> {
    const link = linkAt(url);
    if (link) {
      const item = pageItem(link);
      const evidence = await checker.evidenceFor(subjectsOf(item));
      await recordOnce(link, {
        ...outcomes.decide('web', judge(item, evidence, scorer, true)),
        action: 'blocked',
        // The browser has already said why.
        silent: true,
        at: at + core.now() - clock.now(),
      });
    }
  }

  return {
    async screenHost(host) {
      const link = filtersWeb(path) ? hostLink(host) : null;
      if (!link || isLocalHost(link.host)) {
        return 'allow';
      }
      const outcome = await checkSite(link).catch((error: unknown) => {
        console.error('A check failed', error);
      });
      if (outcome?.action !== 'blocked') {
        return 'allow';
      }
      core.lifetime.run(async () => {
        await nextTick(core.ports.clock);
        await recordOnce(link, outcome);
      });
      return 'block';
    },
    async takeStopped() {
      for (const page of await screening.takeStoppedPages()) {
        await recordStopped(page);
      }
    },
  };
}
