import {householdOf} from '../../../dev/familySteps';
import type {WipeReason} from '../../../src/services/core/types';
import {eventually} from '../../support/eventually';
import type {NetworkFault} from '../../support/faultyPorts';
import {startPhone, type TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {newEmail} from './accounts';

export const PASSWORD = 'three tall trees';

export const person = (displayName: string) => ({displayName, ownNumber: null});

export const homeOf = (phone: TestPhone) => householdOf(phone.services);

export const memberIdOf = (phone: TestPhone) => homeOf(phone).me.id;

export const familyIdOf = (phone: TestPhone) => homeOf(phone).family.id;

export const phaseOf = (phone: TestPhone) =>
  phone.services.family.state.getState().phase;

export const reaches = (phone: TestPhone, phase: ReturnType<typeof phaseOf>) =>
  eventually(() => expect(phaseOf(phone)).toBe(phase));

export function failOnce(phone: TestPhone, call: string, fault: NetworkFault) {
  phone.faults.network = name => {
    if (name !== call) {
      return undefined;
    }
    phone.faults.network = undefined;
    return fault;
  };
}

export async function addEmail(phone: TestPhone) {
  const email = newEmail();
  await phone.services.session.addEmail(email, PASSWORD);
  return email;
}

export async function signInOnNewPhone(server: TestServer, email: string) {
  const phone = await startPhone(server);
  await phone.services.session.signInWithEmail(email, PASSWORD);
  await reaches(phone, 'newPhone');
  return phone;
}

/** All that stays is the id of the next installation. */
export async function expectWiped(phone: TestPhone, wipedBecause: WipeReason) {
  await eventually(() => {
    const state = phone.runtime.state.getState();
    expect(state.status === 'ready' && state.wipedBecause).toBe(wipedBecause);
  });
  await phone.settled();
  expect(phaseOf(phone)).toBe('signedOut');
  expect([...phone.storage.keys()]).toEqual(['deviceId', 'deviceIdCopy']);
  expect([...phone.secrets.keys()]).toEqual([]);
  expect(phone.runtime.ports.backend.auth().currentUser).toBeNull();
  expect(phone.system.getState()).toMatchObject({
    notices: [],
    work: {webFilter: false, stayAwake: false},
  });
}
