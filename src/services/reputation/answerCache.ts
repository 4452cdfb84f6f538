import type {ReputationEntry} from '@kithbell/contract/community';
import type {CachedAnswer} from '../../domain/snapshot';
import {
  arrayOf,
  isNumber,
  isString,
  nullOr,
  optional,
  recordOf,
  shapeOf,
} from '../core/guards';
import type {Core} from '../core/types';

const KEY_PREFIX = 'answers/';
const MAX_ANSWERS = 2000;
/** With keys and accented letters, this keeps the stored cache under 0.5 MB. */
const MAX_CHARACTERS = 400_000;

export const areEntries = arrayOf(
  shapeOf<ReputationEntry>({
    subjectHash: isString,
    scamReports: isNumber,
    safeReports: isNumber,
    verifiedOrg: nullOr(isString),
    verifiedSource: optional(isString),
    verifiedAt: optional(isNumber),
  }),
);

const isBucket = recordOf(
  shapeOf<CachedAnswer>({fetchedAt: isNumber, entries: areEntries}),
);

/** Answers are stored in 256 buckets, so that saving one rewrites few others. */
const bucketOf = (prefix: string): string => prefix.slice(0, 2);

const sizeOf = (answer: CachedAnswer | undefined): number =>
  answer ? JSON.stringify(answer).length : 0;

export interface AnswerCache {
  /** By prefix, oldest first. */
  answers: ReadonlyMap<string, CachedAnswer>;
  load(): Promise<void>;
  /** The oldest answers make room for it. */
  keep(prefix: string, answer: CachedAnswer): void;
  forget(prefixes: string[]): void;
}

export function createAnswerCache({
  data,
  lifetime,
}: Pick<Core, 'data' | 'lifetime'>): AnswerCache {
  const answers = new Map<string, CachedAnswer>();
  let buckets = new Map<string, Record<string, CachedAnswer>>();
  let characters = 0;

  function remove(prefix: string): void {
    characters -= sizeOf(answers.get(prefix));
    answers.delete(prefix);
    delete buckets.get(bucketOf(prefix))?.[prefix];
  }

  function save(prefixes: string[]): void {
    const changes = prefixes
      .map(bucketOf)
      .map(name => [KEY_PREFIX + name, buckets.get(name)]);
    lifetime.run(() => data.write(Object.fromEntries(changes)));
  }

  return {
    answers,
    async load() {
      buckets = await data.readAll(KEY_PREFIX, isBucket);
      [...buckets.values()]
        .flatMap(bucket => Object.entries(bucket))
        .sort((a, b) => a[1].fetchedAt - b[1].fetchedAt)
        .forEach(([prefix, answer]) => {
          answers.set(prefix, answer);
          characters += sizeOf(answer);
        });
    },
    keep(prefix, answer) {
      const touched = [prefix];
      remove(prefix);
      characters += sizeOf(answer);
      for (const oldest of answers.keys()) {
        if (answers.size < MAX_ANSWERS && characters <= MAX_CHARACTERS) {
          break;
        }
        remove(oldest);
        touched.push(oldest);
      }
      const name = bucketOf(prefix);
      answers.set(prefix, answer);
      buckets.set(name, {...buckets.get(name), [prefix]: answer});
      save(touched);
    },
    forget(prefixes) {
      prefixes.forEach(remove);
      save(prefixes);
    },
  };
}
