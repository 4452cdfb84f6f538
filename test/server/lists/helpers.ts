import {listPaths, type ListDocument} from '@kithbell/contract/lists';
import {linkPhones} from '../../../dev/familySteps';
import type {Subject} from '../../../src/domain/types';
import type {ListName} from '../../../src/services/lists/types';
import {eventually} from '../../support/eventually';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {signInElsewhere} from '../keys/keySteps';
import {familyIdOf} from '../membership/phones';

export const rows = (phone: TestPhone, list: ListName) =>
  phone.services.lists.state
    .getState()
    .entries.filter(entry => entry.list === list);

export const rowFor = (phone: TestPhone, list: ListName, {value}: Subject) =>
  rows(phone, list).find(({subject}) => subject.value === value)!;

export const values = (phone: TestPhone, list: ListName) =>
  rows(phone, list)
    .map(({subject}) => subject.value)
    .sort();

export const seeStanding = (
  phone: TestPhone,
  subject: Subject,
  expected: object,
) =>
  eventually(() =>
    expect(phone.services.lists.standing(subject)).toMatchObject(expected),
  );

/** Twice round, so that each phone has every other's changes. */
export async function syncAll(...phones: TestPhone[]) {
  await Promise.all(phones.map(phone => phone.wake()));
  await Promise.all(phones.map(phone => phone.wake()));
}

export async function liveEntries(server: TestServer, phone: TestPhone) {
  const {docs} = await server.db
    .collection(listPaths.entries(familyIdOf(phone)))
    .get();
  return docs
    .map(document => document.data() as ListDocument)
    .filter(entry => !entry.removed);
}

export async function addSecondPhone(server: TestServer, first: TestPhone) {
  const phone = await signInElsewhere(server, first, 'add');
  await linkPhones(first.services, phone.services);
  return phone;
}
