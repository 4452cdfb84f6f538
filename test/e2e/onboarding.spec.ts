import {SAMPLE_TEXTS} from '../../dev/samples/records';
import {expect, test} from './support/fixtures';
import {
  allowEverything,
  button,
  createFamily,
  field,
  part,
  shown,
  tap,
} from './support/steps';

const CHANNELS = ['call', 'sms', 'web'];

test('acceptance 1: a fresh install shows "Needs permission" and empty counts', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await createFamily(phone, {family: 'Home'});
  await tap(phone, 'Finish later');

  await expect(part(phone, 'protection-status')).toContainText(
    'Protection is off',
  );
  for (const channel of CHANNELS) {
    await expect(part(phone, `channel-${channel}`)).toContainText(
      'Needs permission',
    );
    await expect(part(phone, `count-${channel}`)).toHaveText(/^0/);
  }
});

test('Welcome stays, with a retry message, until sign-in can be reached', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await phone.setAirplaneMode(true);
  await tap(phone, 'Sign in');
  await expect(phone.app.getByRole('alert')).toContainText(
    'Check your connection and try again',
  );
  await expect(shown(phone, 'Stop scams together')).toBeVisible();

  await phone.setAirplaneMode(false);
  await tap(phone, 'Try again');
  await expect(button(phone, /^Create a family/)).toBeVisible();
});

test('a wrong password is refused, and a reset can be asked for', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await tap(phone, 'I already have an account');
  await field(phone, 'Email').fill(' Nobody@Example.com ');
  await field(phone, 'Password').fill('not the password');
  await tap(phone, 'Sign in');
  await expect(phone.app.getByRole('alert')).toContainText(
    "don't match an account",
  );
  await field(phone, 'Password').fill('another guess');
  await expect(phone.app.getByRole('alert')).toBeHidden();

  await tap(phone, 'I forgot my password');
  await expect(
    shown(phone, 'If nobody@example.com has an account'),
  ).toBeVisible();
});

test('Create family names each fault and asks before losing what was typed', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await tap(phone, 'Sign in');
  await tap(phone, /^Create a family/);
  await field(phone, 'Family name').fill('x'.repeat(41));
  await field(phone, 'Your phone number (optional)').fill('12');
  await tap(phone, 'Create family');
  await expect(phone.app.getByRole('alert')).toContainText([
    'Use 40 characters or fewer',
    'Fill this in to continue',
    'Enter a valid number',
  ]);
  await expect(field(phone, 'Family name')).toBeFocused();
  await field(phone, 'Family name').press('Enter');
  await expect(field(phone, 'Your name')).toBeFocused();

  await tap(phone, 'Back');
  await tap(phone, 'Keep typing');
  await expect(field(phone, 'Family name')).toHaveValue('x'.repeat(41));
  await tap(phone, 'Back');
  await tap(phone, 'Leave');
  await tap(phone, 'Use another account');
  await expect(shown(phone, 'You are signed out')).toBeVisible();
});

test('a denied or skipped step says what is lost', async ({stage}) => {
  const [phone] = await stage.open();
  await createFamily(phone);
  await tap(phone, 'Turn on');
  await phone.answerPrompt('Deny');
  await expect(part(phone, 'step-call')).toContainText(
    /Denied.*Scam calls can ring/,
  );
  await tap(phone, 'Skip');
  await expect(part(phone, 'step-contacts')).toContainText(
    /Skipped.*always ring/,
  );

  await tap(phone, 'Open settings: Call screening');
  await phone.answerPrompt('Allow');
  await expect(part(phone, 'step-call')).toContainText('Granted');
});

test('Home follows the permissions and the plan', async ({stage}) => {
  const [phone] = await stage.open();
  const status = part(phone, 'protection-status');
  await createFamily(phone);
  await allowEverything(phone);
  await expect(status).toContainText('Calls and texts are protected');

  await stage.setPurchase('Fails');
  await part(phone, 'channel-web').click();
  await tap(phone, 'Upgrade to Premium');
  await expect(shown(phone, "The purchase didn't go through")).toBeVisible();
  await expect(part(phone, 'channel-web')).toContainText(/Off.*needs Premium/);

  await stage.setPurchase('Succeeds');
  await part(phone, 'channel-web').click();
  await tap(phone, 'Upgrade to Premium');
  await expect(status).toContainText("You're protected");

  await phone.setPermission('Call screening', false);
  await expect(status).toContainText('Protection is partly off');
  await expect(part(phone, 'channel-call')).toContainText('Needs permission');
});

test('an iPhone says what it cannot confirm or count', async ({stage}) => {
  const [phone] = await stage.open();
  await phone.replaceWith('New iPhone');
  await createFamily(phone);
  await expect(shown(phone, "iMessage isn't checked")).toBeVisible();
  await tap(phone, 'Finish later');

  await expect(part(phone, 'channel-sms')).toContainText('Not confirmed');
  await expect(part(phone, 'count-call')).toHaveText(/^–/);
  await expect(part(phone, 'count-web')).toHaveText(/^0/);
});

test('text shared before setting up is checked once Home is reached', async ({
  stage,
}) => {
  const [phone] = await stage.open();
  await phone.shareToApp(SAMPLE_TEXTS.scamLink);
  await createFamily(phone);
  await tap(phone, 'Finish later');
  await expect(part(phone, 'verdict').getByRole('heading')).toHaveText('Scam');
});
