import {prefixOf} from '@kithbell/contract/community';
import {EMPTY_SHARDS, watchKeyOf} from '@kithbell/contract/watchList';
import {applyChanges, changesFrom} from '@kithbell/contract/watchListChanges';
import {createHash} from 'node:crypto';
import {BANK, BANK_NAME, BANK_NUMBER, SCAM_DOMAIN, SCAM_NUMBER, SUSPICIOUS_NUMBER} from '../../../dev/samples/records';
import {SNAPSHOT_VERSION, type ProtectionSnapshot} from '../../../src/domain/snapshot';

export const PARENT_NUMBER = '+12025550142';
export const BLOCKED_DOMAIN = 'quizzes.example';

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

function answerOn(value: string, scamReports: number, safeReports: number, verifiedOrg: string | null) {
  const subjectHash = sha256(value);
  const entries = [{subjectHash, scamReports, safeReports, verifiedOrg}];
  return {[prefixOf(subjectHash)]: {fetchedAt: Date.now(), entries}};
}

export const SNAPSHOT: ProtectionSnapshot = {
  version: SNAPSHOT_VERSION,
  mode: 'full',
  region: 'US',
  language: 'en',
  webFilter: true,
  blocked: [{kind: 'sender', value: 'prizedesk'}, {kind: 'domain', value: BLOCKED_DOMAIN}],
  markedSafe: [],
  trustedNumbers: [PARENT_NUMBER],
  familyNumbers: [],
  answers: {...answerOn(SUSPICIOUS_NUMBER, 5, 1, null), ...answerOn(BANK_NUMBER, 0, 0, BANK_NAME)},
  watchListUpdatedAt: Date.now(),
  directory: [BANK],
};

export const SHARDS = applyChanges(
  EMPTY_SHARDS,
  changesFrom(new Map([SCAM_DOMAIN, SCAM_NUMBER].map(value => [watchKeyOf(sha256(value)), true]))),
);
