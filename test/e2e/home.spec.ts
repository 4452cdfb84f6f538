import {SCAM_NUMBER, UNKNOWN_NUMBER} from '../../dev/samples/records';
import {addEmail, PASSWORD} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {createFamily, field, openTab, part, shown, tap} from './support/steps';

test("the organiser's Home lists who needs them, until that is dealt with", async ({
  stage,
}) => {
  const [mom, grandpa, junior] = await stage.open({phones: 3, ready: true});
  const needs = part(mom, 'family-need');
  await tap(junior, /^Ask for help/);
  await junior.ring(UNKNOWN_NUMBER);
  await grandpa.ring(SCAM_NUMBER);
  await grandpa.setPermission('Call screening', false);
  await expect(needs).toHaveText([
    /^Junior is asking for help.*1 more in the Inbox/,
    /^A scam call to Grandpa was blocked/,
    /^Checks are off for Grandpa/,
  ]);
  await expect(part(grandpa, 'family-need')).toHaveCount(0);

  await openTab(mom, 'Inbox');
  await tap(mom, 'Mark 3 alerts seen');
  await grandpa.setPermission('Call screening', true);
  await openTab(mom, 'Home');
  await expect(needs).toHaveText([/^Junior is asking for help/]);
  await needs.click();
  await tap(mom, 'Mark seen');
  await tap(mom, 'Back');
  await expect(shown(mom, "You're protected")).toBeVisible();
  await expect(needs).toHaveCount(0);
});

test('"Fix this now" walks through the steps that were refused or left for later, and a channel asks for its own', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await createFamily(phone);
  await tap(phone, 'Turn on');
  await phone.answerPrompt('Deny');
  await expect(part(phone, 'consent')).toContainText('Contacts');
  await tap(phone, 'Skip');
  await tap(phone, 'Finish later');
  await tap(phone, 'Fix this now');
  for (const [step, ask] of [
    ['Call screening', 'Open settings'],
    ['Contacts', 'Turn on'],
  ]) {
    await expect(part(phone, 'consent')).toContainText(step);
    await tap(phone, ask);
    await phone.answerPrompt('Allow');
  }
  await tap(phone, 'Back');
  await expect(part(phone, 'channel-call')).toContainText(
    'Scam calls are blocked',
  );

  await part(phone, 'channel-web').click();
  await expect(part(phone, 'consent')).toContainText('Web filter');
  await tap(phone, 'Turn on');
  await phone.answerPrompt('Allow');
  await expect(part(phone, 'step-web')).toContainText(/Granted.*needs Premium/);
  await tap(phone, 'Back');

  await part(phone, 'tip').scrollIntoViewIfNeeded();
  await expect(part(phone, 'protection-status')).not.toBeInViewport();
  await openTab(phone, 'Home');
  await expect(part(phone, 'protection-status')).toBeInViewport();
});

test('a lost sign-in shows on Home and in the Inbox, and leads back in', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  await addEmail(phone);
  await tap(phone, 'Back');
  await openTab(phone, 'Home');
  await phone.withServices(({core}) => core.ports.backend.auth().signOut());
  await expect(shown(phone, 'Sign in again')).toBeVisible();
  await openTab(phone, 'Inbox');
  await tap(phone, /^Sign in again/);
  await field(phone, 'Password').fill(PASSWORD);
  await tap(phone, 'Sign in');
  await expect(shown(phone, 'No alerts')).toBeVisible();
  await expect(shown(phone, 'Sign in again')).toBeHidden();
});
