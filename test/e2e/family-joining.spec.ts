import {SCAM_NUMBER} from '../../dev/samples/records';
import {
  compareDigits,
  invite,
  join,
  memberCard,
  openAlert,
  radio,
  shownCode,
} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {
  allowEverything,
  createFamily,
  field,
  openTab,
  part,
  shown,
  tap,
} from './support/steps';

test('acceptance 2: an invited phone joins and links by digits, and its code works only once', async ({
  stage,
}) => {
  const [mom, grandpa, stranger] = await stage.open({phones: 3});
  await createFamily(mom);
  await tap(mom, 'Finish later');
  const code = await invite(mom);

  await join(grandpa, code.toLowerCase(), 'Grandpa');
  await radio(mom, 'Essentials').click();
  await expect(radio(mom, 'Essentials')).toContainText('Applied');
  await grandpa.setAirplaneMode(true);
  await expect(
    shown(grandpa, 'Linking carries on once it connects'),
  ).toBeVisible();
  await grandpa.setAirplaneMode(false);
  await compareDigits(mom, grandpa);
  await expect(memberCard(mom, 'Grandpa')).toContainText(
    /Essentials mode · 1 phone.*Not protected/,
  );
  await allowEverything(grandpa);
  await expect(memberCard(mom, 'Grandpa')).toContainText(
    'Calls and texts protected',
  );

  await join(stranger, code, 'Stranger');
  await expect(shown(stranger, 'Code already used')).toBeVisible();
  await expect(part(mom, 'member')).toHaveCount(2);
});

test('an invite is shared as a link, revoked, made again and pasted', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2});
  await createFamily(mom);
  await tap(mom, 'Finish later');
  const code = await invite(mom);
  await expect(shown(mom, /for one person\.\s+Expires: /)).toBeVisible();
  await tap(mom, 'Share invite');
  await expect(mom.handoff).toContainText(`kithbell://join/${code}`);
  await tap(mom, /^Revoke /);
  await tap(mom, 'Revoke');
  await expect(shown(mom, 'No open code')).toBeVisible();

  await grandpa.openPage(`kithbell://join/${code}`);
  await tap(grandpa, 'Sign in');
  await expect(field(grandpa, 'Invite code')).toHaveValue(
    `${code.slice(0, 4)}-${code.slice(4)}`,
  );
  await field(grandpa, 'Your name').fill('Grandpa');
  await tap(grandpa, 'Join family');
  await expect(shown(grandpa, "We don't know that code")).toBeVisible();
  await expect(field(grandpa, 'Invite code')).toBeFocused();
  await tap(grandpa, 'Back');
  await tap(grandpa, 'Keep typing');

  await tap(mom, 'New code');
  expect(await shownCode(mom)).not.toBe(code);
  await tap(mom, 'Copy code');
  await expect(mom.clipboard).not.toBeEmpty();
  await grandpa.clipboard.fill(await mom.clipboard.inputValue());
  await tap(grandpa, 'Paste');
  await expect(shown(grandpa, "We don't know that code")).toBeHidden();
  await tap(grandpa, 'Join family');
  await expect(part(grandpa, 'digits')).toBeVisible();
});

test('after a mismatch a phone alerts without details, which follow once it is linked', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2});
  await createFamily(mom);
  await tap(mom, 'Finish later');
  await join(grandpa, await invite(mom), 'Grandpa');
  await tap(mom, "They don't match");
  for (const phone of [mom, grandpa]) {
    await expect(shown(phone, "The phones weren't linked")).toBeVisible();
    await tap(phone, 'Do this later');
  }
  await expect(memberCard(mom, 'Grandpa')).toContainText(
    "Linking isn't finished",
  );

  await allowEverything(grandpa);
  expect(await grandpa.ring(SCAM_NUMBER)).toBe('The call was blocked.');
  await openAlert(mom, 'Grandpa got a scam call');
  await expect(shown(mom, "The details aren't on this phone")).toBeVisible();
  await tap(mom, 'Back');

  await openTab(mom, 'Family');
  await tap(mom, /^Link Grandpa's phone/);
  await tap(grandpa, /^Finish linking this phone/);
  await tap(mom, 'Try again');
  await tap(grandpa, 'Try again');
  await compareDigits(mom, grandpa);
  await openAlert(mom, 'A scam call to Grandpa was blocked');
  await expect(part(mom, 'evidence')).toContainText('(202) 555-0112');
});
