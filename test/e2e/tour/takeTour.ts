import {
  askForHelp,
  checkAText,
  lookAfterTheFamily,
  moveToANewPhone,
} from './everyday';
import type {Tour} from './guide';
import {addTheChild, addTheGrandparent, foundTheFamily} from './settingUp';

/** Takes three empty phones through every route and each kind of sheet. */
export async function takeTour(tour: Tour) {
  for (const phone of [tour.organiser, tour.grandparent, tour.child]) {
    await phone.replaceWith(tour.model);
  }
  await foundTheFamily(tour);
  await addTheGrandparent(tour);
  await addTheChild(tour);
  await checkAText(tour);
  await askForHelp(tour);
  await lookAfterTheFamily(tour);
  await moveToANewPhone(tour);
}
