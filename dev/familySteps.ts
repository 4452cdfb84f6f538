import type {Household, Person} from '../src/services/family/types';
import type {Services} from '../src/services/Services';
import {until} from './until';

export function householdOf({family}: Services): Household {
  const {household} = family.state.getState();
  if (!household) {
    throw new Error('This phone is not in a family.');
  }
  return household;
}

export async function foundFamily(
  admin: Services,
  familyName: string,
  person: Person,
): Promise<void> {
  await admin.session.signIn();
  await admin.family.create(familyName, person);
  await admin.settings.update({setupDone: true});
  await until(admin.keys.state, ({linked}) => linked);
}

export async function buyPremium(buyer: Services): Promise<void> {
  await buyer.plan.upgrade();
  await until(
    buyer.family.state,
    ({household}) => household?.family.planId === 'premium',
  );
}

export async function joinFamily(
  admin: Services,
  joiner: Services,
  person: Person,
): Promise<void> {
  const {code} = await admin.family.createInvite();
  await joiner.session.signIn();
  await joiner.family.join(code, person);
  await joiner.settings.update({setupDone: true});
}

/** Does what two people would: compares the six digits, and confirms on both phones. */
export async function linkPhones(
  linker: Services,
  joiner: Services,
): Promise<void> {
  const deviceId = joiner.core.identity.deviceId();
  const both = [linker.keys, joiner.keys];
  await until(linker.keys.state, ({linkableDeviceIds}) =>
    linkableDeviceIds.includes(deviceId),
  );
  await joiner.keys.beginLink(deviceId);
  await linker.keys.beginLink(deviceId);
  for (const {state} of both) {
    await until(state, ({attempts}) => attempts[deviceId]?.step === 'compare');
  }
  if (
    new Set(both.map(({state}) => state.getState().attempts[deviceId]?.digits))
      .size > 1
  ) {
    throw new Error('The two phones show different digits.');
  }
  for (const keys of both) {
    await keys.confirmLink(deviceId);
  }
  await until(
    joiner.keys.state,
    ({linked, attempts}) => linked && attempts[deviceId]?.step !== 'confirmed',
  );
}

export async function setKidMode(
  admin: Services,
  child: Services,
  trusted: Record<string, string>,
): Promise<void> {
  const childId = householdOf(child).me.id;
  for (const [label, number] of Object.entries(trusted)) {
    await admin.lists.trust(childId, number, label);
  }
  await admin.family.setMode(childId, 'kid');
  await until(child.lists.state, ({activeMode}) => activeMode === 'kid');
}
