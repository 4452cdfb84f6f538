import {
  buyPremium,
  foundFamily,
  joinFamily,
  linkPhones,
} from '../../dev/familySteps';
import {startPhone, type PhoneOptions, type TestPhone} from './phone';

/**
 * One linked phone for each name, the admin's first. The plan is premium
 * unless `free` is set. `dev/familySteps` has the single steps.
 */
export async function startFamily<const Names extends readonly string[]>(
  server: Parameters<typeof startPhone>[0],
  names: Names,
  {free = false, ...options}: PhoneOptions & {free?: boolean} = {},
) {
  const phones: TestPhone[] = [];
  for (const displayName of names) {
    const phone = await startPhone(server, options);
    const person = {displayName, ownNumber: null};
    const admin = phones[0]?.services;
    if (admin) {
      await joinFamily(admin, phone.services, person);
      await linkPhones(admin, phone.services);
    } else {
      await foundFamily(phone.services, 'Home', person);
      if (!free) {
        await buyPremium(phone.services);
      }
    }
    phones.push(phone);
  }
  return phones as {[Index in keyof Names]: TestPhone};
}
