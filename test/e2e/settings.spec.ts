import {
  SAMPLE_TEXTS,
  SCAM_NUMBER,
  UNKNOWN_NUMBER,
} from '../../dev/samples/records';
import {
  addEmail,
  memberCard,
  openMember,
  radio,
  signInAgain,
  tapInSheet,
} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {
  button,
  field,
  openFromMore,
  openTab,
  part,
  shown,
  tap,
} from './support/steps';

test('Spanish reaches the screens and notifications, and outlasts a restart', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  await openFromMore(phone, 'Settings');
  await radio(phone, 'Español').click();
  await expect(phone.app.getByRole('heading', {name: 'Ajustes'})).toBeVisible();

  await phone.restart();
  await expect(shown(phone, 'Consejo del día')).toBeVisible();
  await phone.ring(SCAM_NUMBER);
  await expect(phone.notifications).toContainText([/estafa/]);
});

test('a notification preference silences its own kind only', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await openFromMore(mom, 'Settings');
  await mom.app.getByRole('switch', {name: 'Family alerts'}).click();
  await tap(mom, 'Turn off');
  await tap(mom, 'Back');

  await grandpa.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  await openTab(mom, 'Inbox');
  await expect(part(mom, 'alert')).toContainText('Grandpa');
  await mom.ring(SCAM_NUMBER);
  await mom.withServices(({core}) => core.lifetime.settled());
  await expect(mom.notifications).toHaveText([/blocked/i]);
});

test('the phone region decides how your own number is read, and the family can call it', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await openFromMore(grandpa, 'Settings');
  await tap(grandpa, /^Your phone number/);
  await field(grandpa, 'Phone number').fill('020 7946 0958');
  await tap(grandpa, 'Save');
  await expect(shown(grandpa, 'Enter a valid number')).toBeVisible();
  await tap(grandpa, 'Close');

  await tap(grandpa, /^Phone region/);
  await field(grandpa, 'Search for a country').fill('kingdom');
  await radio(grandpa, 'United Kingdom').click();
  await tap(grandpa, /^Your phone number/);
  await tap(grandpa, 'Save');

  await openMember(mom, 'Grandpa');
  await expect(shown(mom, '+44 20 7946 0958')).toBeVisible();
  await tap(mom, 'Call member');
  await expect(mom.handoff).toHaveText('Dialled: +442079460958');

  await tap(grandpa, /^Your phone number/);
  await tap(grandpa, 'Remove my number');
  await expect(shown(mom, "Grandpa hasn't shared a number")).toBeVisible();
  await tap(mom, 'Call from contacts');
  await mom.answerPrompt('School office');
  await expect(mom.handoff).toHaveText('Dialled: +12025550141');
});

test('signing out warns when there is no way back, and an email makes one', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  for (const [phone, warning, ways] of [
    [mom, 'your family would lose its admin', 0],
    [grandpa, "you can't sign in again", 1],
  ] as const) {
    await openFromMore(phone, 'Settings');
    await tap(phone, 'Sign out');
    await expect(shown(phone, warning)).toBeVisible();
    await expect(button(phone, 'Sign out anyway')).toHaveCount(ways);
    await tap(phone, 'Cancel');
    await tap(phone, 'Back');
  }

  const email = await addEmail(grandpa);
  await tap(grandpa, 'Sign out');
  await tapInSheet(grandpa, 'Sign out');
  await expect(shown(grandpa, 'You are signed out')).toBeVisible();
  await openTab(mom, 'Family');
  await expect(memberCard(mom, 'Grandpa')).toContainText(
    '0 phonesNot protected',
  );

  await signInAgain(grandpa, email);
  await tap(grandpa, /^Add this phone/);
  await expect(memberCard(mom, 'Grandpa')).toContainText('1 phone');
});
