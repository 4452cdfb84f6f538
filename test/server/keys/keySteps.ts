import {familyPaths} from '@kithbell/contract/family';
import {grantAddress, keyPaths, type Link} from '@kithbell/contract/keys';
import {householdOf, joinFamily} from '../../../dev/familySteps';
import {webCryptography} from '../../../dev/standIns/webCryptography';
import type {Keyring} from '../../../src/services/keys/keyring';
import type {KeysState, LinkAttempt} from '../../../src/services/keys/types';
import {eventually} from '../../support/eventually';
import {startPhone, type TestPhone} from '../../support/phone';
import type {TestServer} from '../../support/server';
import {addEmail, familyIdOf, signInOnNewPhone} from '../membership/phones';

export const idOf = (phone: TestPhone) =>
  phone.services.core.identity.deviceId();
export const keysOf = (phone: TestPhone) =>
  phone.services.keys.state.getState();

/** What someone who took the phone apart would find. */
export function ringOf(phone: TestPhone): Keyring {
  const [, held = '{}'] =
    [...phone.secrets].find(([name]) => name.includes('familyKeys')) ?? [];
  return JSON.parse(held).ring;
}

export const reach = (phone: TestPhone, expected: Partial<KeysState>) =>
  eventually(() => expect(keysOf(phone)).toMatchObject(expected));

export async function reachStep(
  phones: TestPhone[],
  joiner: TestPhone,
  step: LinkAttempt['step'],
) {
  for (const phone of phones) {
    await eventually(() =>
      expect(keysOf(phone).attempts[idOf(joiner)]?.step).toBe(step),
    );
  }
}

export async function onEach(
  phones: TestPhone[],
  action: 'beginLink' | 'confirmLink' | 'rejectLink',
  joiner: TestPhone,
) {
  for (const phone of phones) {
    await phone.services.keys[action](idOf(joiner));
  }
}

export const digitsOn = (phone: TestPhone, joiner: TestPhone) =>
  keysOf(phone).attempts[idOf(joiner)]?.digits;

export const linkDocument = (server: TestServer, joiner: TestPhone) =>
  server.db.doc(`${keyPaths.links(familyIdOf(joiner))}/${idOf(joiner)}`);

export const relayedLink = async (server: TestServer, joiner: TestPhone) =>
  ((await linkDocument(server, joiner).get()).data() ?? {}) as Link;

export async function grantDocument(
  server: TestServer,
  sender: TestPhone,
  receiver: TestPhone,
) {
  const id = await webCryptography.sha256(
    grantAddress(idOf(sender), idOf(receiver)),
  );
  return server.db.doc(`${keyPaths.grants(familyIdOf(receiver))}/${id}`);
}

/** Firestore delivers in order, so a phone that has seen a later write has seen the lie. */
export async function hearAll(server: TestServer, phone: TestPhone) {
  const name = phone.services.core.newId();
  await server.db.doc(familyPaths.family(familyIdOf(phone))).update({name});
  await eventually(() =>
    expect(householdOf(phone.services).family.name).toBe(name),
  );
  await phone.settled();
}

/** Waits until all seal under one key and open what the others sealed. Returns its version. */
export const shareOneKey = (phones: TestPhone[]) =>
  eventually(async () => {
    const sealed = await Promise.all(
      phones.map((phone, index) => phone.services.keys.seal('probe', index)),
    );
    for (const {services} of phones) {
      const opened = await Promise.all(
        sealed.map(each => services.keys.open('probe', each)),
      );
      expect(opened).toEqual([...phones.keys()]);
    }
    const versions = new Set(sealed.map(({keyVersion}) => keyVersion));
    expect(versions.size).toBe(1);
    return Math.max(...versions);
  });

export async function joinUnlinked(
  server: TestServer,
  admin: TestPhone,
  displayName = 'Rosa',
) {
  const joiner = await startPhone(server);
  await joinFamily(admin.services, joiner.services, {
    displayName,
    ownNumber: null,
  });
  await eventually(() =>
    expect(keysOf(admin).linkableDeviceIds).toContain(idOf(joiner)),
  );
  return joiner;
}

export async function signInElsewhere(
  server: TestServer,
  first: TestPhone,
  how: 'add' | 'replace',
  email?: string,
) {
  email ??= await addEmail(first);
  const replacedId = how === 'replace' ? idOf(first) : null;
  if (replacedId) {
    await first.stop();
  }
  const second = await signInOnNewPhone(server, email);
  await second.services.family.addThisPhone(replacedId);
  return second;
}
