import {SCAM_NUMBER, UNKNOWN_NUMBER} from '../../dev/samples/records';
import {
  addEmail,
  compareDigits,
  join,
  memberCard,
  openAlert,
  openMember,
  radio,
  shownCode,
  signInAgain,
  tapInSheet,
} from './support/familySteps';
import {expect, test} from './support/fixtures';
import type {PreviewPhone} from './support/previewPhone';
import {allowEverything, button, openTab, part, tap} from './support/steps';

async function recoverOnNewPhone(phone: PreviewPhone) {
  const email = await addEmail(phone);
  await phone.replaceWith('New iPhone');
  await signInAgain(phone, email);
  await expect(button(phone, /^Add this phone/)).toBeVisible();
}

test('an admin recovers on a new phone, is linked by another adult and reads earlier alerts', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.ring(SCAM_NUMBER);
  await recoverOnNewPhone(mom);
  await tap(mom, /^It replaces my Galaxy/);
  await tap(mom, 'Replace it');
  await tap(grandpa, /^Link Mom's phone/);
  await compareDigits(mom, grandpa);
  await tap(mom, 'Finish later');

  await openTab(mom, 'Family');
  await expect(memberCard(mom, 'Mom')).toContainText(
    /Admin.*1 phone.*iPhone 15/,
  );
  await openAlert(mom, 'A scam call to Grandpa');
  await expect(part(mom, 'evidence')).toContainText('(202) 555-0112');
});

test('an admin with no linked phone at hand starts afresh and links the family again', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await recoverOnNewPhone(mom);
  await tap(mom, /^Add this phone/);
  await tap(mom, 'Start afresh');
  await tapInSheet(mom, 'Start afresh');
  await tap(mom, 'Continue');
  await tap(mom, 'Finish later');

  await tap(mom, /^Link Grandpa's phone/);
  await tap(grandpa, /^Finish linking this phone/);
  await compareDigits(mom, grandpa);
  await grandpa.ring(SCAM_NUMBER);
  await openAlert(mom, 'A scam call to Grandpa');
  await expect(part(mom, 'evidence')).toContainText('(202) 555-0112');
});

test('a code moves a child to a new phone with Kid mode and the trusted numbers', async ({
  stage,
}) => {
  const [mom, , junior] = await stage.open({phones: 3, ready: true});
  await openMember(mom, 'Junior');
  await tap(mom, /^Replace phone/);
  await junior.replaceWith('New Android');
  await join(junior, await shownCode(mom), 'Junior');
  await expect(radio(mom, 'Kid')).toContainText('Pending');
  await compareDigits(mom, junior);
  await allowEverything(junior);
  await expect(radio(mom, 'Kid')).toContainText('Applied');
  await expect(part(mom, 'phone')).toHaveCount(1);

  expect(await junior.ring(UNKNOWN_NUMBER)).toBe('The call was blocked.');
  expect(await junior.ring('+12025550131')).toBe('The phone rang.');
});
