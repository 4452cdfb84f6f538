import {MINUTE, SECOND} from '@kithbell/contract/time';
import {subjectsOf, type Item} from '../../domain/items';
import {judge} from '../../domain/judge';
import {NOTHING_KNOWN, type Evidence} from '../../domain/judgeSubject';
import {mailSiteOf} from '../../domain/subjects';
import type {CheckResult, Subject} from '../../domain/types';
import type {Needs} from '../Services';
import {nextTick} from '../core/nextTick';

export const LOOKUP_LIMIT = 3 * SECOND;
const REUSE_ANSWERS_FOR = 15 * MINUTE;
const MAX_REMEMBERED_HASHES = 4000;
const SURVEYED_AT_ONCE = 50;

export interface CheckOptions {
  /** Someone is waiting to read the evidence, so every answer is fetched afresh. */
  byHand?: boolean;
  timeoutMs?: number;
}

/** Gathers the evidence that the pure verdict functions take. */
export interface Checker {
  hashOf(subject: Subject): Promise<string>;
  /** From what the phone holds. It follows later lookups. */
  evidenceFor(subjects: readonly Subject[]): Promise<Evidence>;
  /** Reads many subjects a few at a time, so that a check that comes meanwhile does not wait. */
  survey<Finding>(
    subjects: readonly Subject[],
    read: (subject: Subject, evidence: Evidence) => Finding | null,
  ): Promise<Finding[]>;
  /** False when some lookup did not finish in time. */
  lookUp(
    subjects: readonly Subject[],
    options?: CheckOptions,
  ): Promise<boolean>;
  check(item: Item, options?: CheckOptions): Promise<CheckResult>;
}

export function createChecker({
  core,
  lists,
  reputation,
}: Needs<'lists' | 'reputation'>): Checker {
  const {clock, cryptography, network, scorer} = core.ports;
  const hashes = new Map<string, string>();

  async function hashOf({value}: Subject): Promise<string> {
    const hash = hashes.get(value) ?? (await cryptography.sha256(value));
    if (hashes.size >= MAX_REMEMBERED_HASHES) {
      hashes.clear();
    }
    hashes.set(value, hash);
    return hash;
  }

  async function evidenceFor(subjects: readonly Subject[]): Promise<Evidence> {
    const all = subjects.concat(
      subjects.flatMap(each => mailSiteOf(each) ?? []),
    );
    const hashed = await Promise.all(all.map(hashOf));
    const byValue = new Map(all.map(({value}, at) => [value, hashed[at]]));
    return {
      directory: reputation.state.getState().directory,
      standing: lists.standing,
      reputation({value}) {
        const hash = byValue.get(value);
        return hash ? reputation.known(hash) : NOTHING_KNOWN;
      },
    };
  }

  async function lookUp(
    subjects: readonly Subject[],
    {byHand = false, timeoutMs = LOOKUP_LIMIT}: CheckOptions = {},
  ): Promise<boolean> {
    const open = subjects.filter(subject => {
      const {blocked, markedSafe, trusted, family} = lists.standing(subject);
      return !trusted && !family && (byHand || !(blocked || markedSafe));
    });
    return reputation.refresh(await Promise.all(open.map(hashOf)), {
      maxAgeMs: byHand ? 0 : REUSE_ANSWERS_FOR,
      timeoutMs,
    });
  }

  return {
    hashOf,
    evidenceFor,
    lookUp,
    async survey(subjects, read) {
      const findings = [];
      for (let at = 0; at < subjects.length; at += SURVEYED_AT_ONCE) {
        await nextTick(clock);
        const some = subjects.slice(at, at + SURVEYED_AT_ONCE);
        const evidence = await evidenceFor(some);
        findings.push(...some.flatMap(each => read(each, evidence) ?? []));
      }
      return findings;
    },
    async check(item, options = {}) {
      const subjects = subjectsOf(item);
      const evidence = await evidenceFor([...subjects, ...item.mentions]);
      const finished = await lookUp(subjects, options);
      const offline =
        !finished || (options.byHand === true && !network.isOnline());
      return judge(item, evidence, scorer, offline);
    },
  };
}
