import {familyPaths} from '@kithbell/contract/family';
import type {Roster} from '@kithbell/contract/roster';
import {randomUUID} from 'node:crypto';
import {setPlanByOperator} from '../../../functions/src/membership';
import {newAccount, type TestAccount} from '../../support/account';
import type {TestServer} from '../../support/server';

export type Relative = TestAccount & {memberId: string; familyId: string};

export const PHONE = {platform: 'android', model: 'Galaxy A55'} as const;

export const newcomer = (displayName = 'Sam') => ({
  displayName,
  locale: 'en',
  phone: PHONE,
});

export function placed(account: TestAccount, roster: Roster): Relative {
  const member = roster.members.find(({userId}) => userId === account.userId)!;
  return {...account, memberId: member.id, familyId: member.familyId};
}

export async function rosterOf(account: TestAccount) {
  return (await account.call('getRoster', {}))!;
}

export async function recordOf(relative: Relative) {
  const {members} = await rosterOf(relative);
  return members.find(({id}) => id === relative.memberId)!;
}

export async function newAdmin(server: TestServer, {free = false} = {}) {
  const account = await newAccount(server);
  const admin = placed(
    account,
    await account.call('createFamily', {name: 'Home', ...newcomer('Ana')}),
  );
  if (!free) {
    await setPlanByOperator(server.context, admin.familyId, 'premium');
  }
  return admin;
}

export async function newCode(admin: TestAccount, replaceMemberId?: string) {
  const request = {requestId: randomUUID(), replaceMemberId};
  return (await admin.call('createInvite', request)).code;
}

export const join = (account: TestAccount, code: string) =>
  account.call('joinFamily', {code, ...newcomer()});

/** Has used a code, and nobody has vouched for them yet. */
export async function newJoiner(server: TestServer, admin: TestAccount) {
  const account = await newAccount(server);
  return placed(account, await join(account, await newCode(admin)));
}

/** The last message of a link, whose sealed keyring the server cannot check. */
export const vouchFor = (sponsor: TestAccount, joinerId: string) =>
  sponsor.call('postLinkMessage', {
    joinerId,
    message: {
      publicKey: 'A'.repeat(124),
      commitment: 'a'.repeat(64),
      reveal: null,
      confirmation: 'AAAA',
      abandoned: false,
    },
  });

export async function newAdult(server: TestServer, admin: TestAccount) {
  const adult = await newJoiner(server, admin);
  await vouchFor(admin, adult.deviceId);
  await adult.call('closeLink', {});
  return adult;
}

/** Trusted numbers are sealed on a phone, so these tests set only the count that the server sees. */
export async function giveTrustedNumber({db}: TestServer, relative: Relative) {
  await db
    .doc(`${familyPaths.members(relative.familyId)}/${relative.memberId}`)
    .update({trustedNumberCount: 1});
}

export async function newChild(server: TestServer, admin: TestAccount) {
  const child = await newAdult(server, admin);
  await giveTrustedNumber(server, child);
  await admin.call('setMode', {memberId: child.memberId, mode: 'kid'});
  return child;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** 'done', or the refusal's code. */
export const outcomeOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'done',
    (error: Error) => error.message,
  );
