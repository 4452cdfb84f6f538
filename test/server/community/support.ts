import {prefixOf} from '@kithbell/contract/community';
import type {ReportLabel} from '@kithbell/contract/vocabulary';
import {lookup} from '../../../functions/src/community/lookup';
import {castVote} from '../../../functions/src/community/votes';
import {newAccount} from '../../support/account';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {checkByHand} from '../protection/household';

export const ANYONE = {userId: 'anyone', deviceId: 'any'};
export const NEWCOMER = {
  displayName: 'Ana',
  locale: 'en',
  phone: {platform: 'android', model: 'Test'},
} as const;

export const number = (value: string) => ({kind: 'number', value}) as const;
export const domain = (value: string) => ({kind: 'domain', value}) as const;
export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({length}, (_, index) => make(index));

/** The admin of a family of one, with no app. */
export async function newFamily(server: TestServer) {
  const account = await newAccount(server);
  const {family} = await account.call('createFamily', {
    name: 'Home',
    ...NEWCOMER,
  });
  return {
    ...account,
    familyId: family.id,
    report: (subjectHash: string, label: ReportLabel = 'scam') =>
      account.call('report', {subjectHash, kind: 'number', label}),
  };
}

export async function entryFor({context}: TestServer, subjectHash: string) {
  const entries = await lookup(
    {prefix: prefixOf(subjectHash)},
    ANYONE,
    context,
  );
  return entries.find(each => each.subjectHash === subjectHash);
}

/** Scam and safe reports, as a lookup gives them. */
export async function totalsOf(server: TestServer, subjectHash: string) {
  const entry = await entryFor(server, subjectHash);
  return [entry?.scamReports ?? 0, entry?.safeReports ?? 0];
}

/** Eight families are the fewest that make a subject Scam. */
export function voteScam(
  {context}: TestServer,
  subjectHash: string,
  families = 8,
) {
  return Promise.all(
    times(families, index =>
      castVote(context, `family-${index}`, {
        subjectHash,
        kind: 'number',
        label: 'scam',
      }),
    ),
  );
}

export const scamCheck = async (phone: TestPhone, typed: string) =>
  (await checkByHand(phone, typed)).result;
