import type {Services} from '../../src/services/Services';
import {
  buyPremium,
  foundFamily,
  joinFamily,
  linkPhones,
  setKidMode,
} from '../familySteps';
import {ALL_GRANTED} from '../standIns/phone/systemState';
import type {Slot} from './slot';

export const ORGANISER = {displayName: 'Mom', ownNumber: '+12025550131'};
export const GRANDPARENT = {displayName: 'Grandpa', ownNumber: '+12025550132'};
export const CHILD = {displayName: 'Junior', ownNumber: '+12025550133'};

async function unbox(slot: Slot): Promise<Services> {
  const {session} = await slot.services();
  if (session.state.getState().account) {
    await slot.replace(slot.state.getState().device.system.getState().platform);
  }
  slot.state.getState().device.system.setState({answers: ALL_GRANTED});
  return slot.services();
}

/** Sets up as much of a premium family as there are phones for, through the app's own services. */
export async function loadReadyFamily(slots: Slot[]): Promise<void> {
  const [organiser, grandparent, child] = await Promise.all(slots.map(unbox));
  if (!organiser) {
    return;
  }
  await foundFamily(organiser, 'Home', ORGANISER);
  await buyPremium(organiser);
  if (grandparent) {
    await joinFamily(organiser, grandparent, GRANDPARENT);
    await linkPhones(organiser, grandparent);
  }
  if (child) {
    await joinFamily(organiser, child, CHILD);
    await linkPhones(organiser, child);
    await setKidMode(organiser, child, {
      [ORGANISER.displayName]: ORGANISER.ownNumber,
      [GRANDPARENT.displayName]: GRANDPARENT.ownNumber,
    });
  }
}
