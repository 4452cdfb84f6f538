import {createHash} from 'node:crypto';
import {setKidMode} from '../../../dev/familySteps';
import {webCryptography} from '../../../dev/standIns/webCryptography';
import {eventually} from '../../support/eventually';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {fictionalNumber} from '../alerts/helpers';
import {reportWidely, syncWatchList} from '../protection/household';
import {memberIdOf} from '../membership/phones';

const NAMES = [
  'Ana',
  'Mia',
  'Leo',
  'Gran',
  'Dad',
  'Ben',
  'Eve',
  'Raj',
  'Zoe',
  'Tom',
] as const;

export const PARENT = fictionalNumber(0);
export const SCAM_NUMBERS = [1, 2, 3, 4, 5, 6].map(fictionalNumber);
/** Several people block these for the family, often at the same moment. */
export const NUISANCES = [7, 8, 9].map(fictionalNumber);
export const FIRST_UNUSED_NUMBER = 10;

export const modeOf = (phone: TestPhone) =>
  phone.services.lists.state.getState().activeMode;

/** Hashes on the main thread, so that only the test's clock stands between a call and its answer. */
const cryptography = {
  ...webCryptography,
  sha256: async (text: string) =>
    createHash('sha256').update(text).digest('hex'),
};

/** An admin, two children, a member on Essentials and six more adults. */
export async function startFamilyOfTen(server: TestServer) {
  const phones = await startFamily(server, NAMES, {ports: {cryptography}});
  const [admin, mia, leo, gran] = phones;
  for (const child of [mia, leo]) {
    await setKidMode(admin.services, child.services, {Mum: PARENT.value});
  }
  await admin.services.family.setMode(memberIdOf(gran), 'essentials');
  await eventually(() => expect(modeOf(gran)).toBe('essentials'));

  for (const subject of SCAM_NUMBERS) {
    await reportWidely(server, subject);
  }
  for (const phone of phones) {
    await syncWatchList(server, phone);
  }
  return phones;
}
