import {UNKNOWN_NUMBER} from '../../dev/samples/records';
import {
  compareDigits,
  invite,
  join,
  memberCard,
  openAlert,
  openMember,
  radio,
  tapInSheet,
} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {
  createFamily,
  field,
  openFromMore,
  openTab,
  part,
  shown,
  tap,
} from './support/steps';

test('acceptance 6: Kid mode lets a trusted number ring, and blocks another and tells the admin', async ({
  stage,
}) => {
  const [mom, , junior] = await stage.open({phones: 3, ready: true});
  await openMember(mom, 'Junior');
  await tap(mom, 'Add a trusted number');
  await field(mom, 'Phone number').fill('12');
  await tap(mom, 'Trust this number');
  await expect(shown(mom, 'Enter a valid number')).toBeVisible();
  await tap(mom, 'Choose from contacts');
  await mom.answerPrompt('School office');
  await tap(mom, 'Trust this number');
  await expect(part(mom, 'trusted-entry').first()).toHaveText(
    /School officeApplied.*555-0141/,
  );
  await tap(mom, 'Back');

  expect(await junior.ring(UNKNOWN_NUMBER)).toBe('The call was blocked.');
  expect(await junior.ring('+12025550141')).toBe('The phone rang.');
  await openAlert(mom, 'Kid mode blocked a call to Junior');
  await expect(part(mom, 'evidence')).toContainText('(202) 555-0199');
  await expect(junior.notifications).toHaveCount(0);
  await openTab(junior, 'Inbox');
  await expect(shown(junior, 'No questions yet')).toBeVisible();

  await test.step('"Trust this number" lets it ring', async () => {
    await tap(mom, 'Trust this number');
    await field(mom, 'Name (optional)').fill('Coach');
    await tapInSheet(mom, 'Trust this number');
    await expect(part(mom, 'trusted-entry')).toContainText('CoachApplied');
    expect(await junior.ring(UNKNOWN_NUMBER)).toBe('The phone rang.');
  });
});

test('a child asks for help, reads the answer and can change no setting', async ({
  stage,
}) => {
  const [mom, , junior] = await stage.open({phones: 3, ready: true});
  await tap(junior, /^Ask for help/);
  await mom.notifications.getByText('Junior is asking for help').click();
  await tap(mom, 'Resolve with a note');
  await field(mom, 'Note (optional)').fill('On my way');
  await tap(mom, 'Resolve');
  await openAlert(junior, 'You asked for help');
  await expect(part(junior, 'resolution')).toContainText('On my way');
  await tap(junior, 'Back');

  await expect(junior.app.getByRole('tab')).toHaveText([
    'Home',
    'Check',
    'Inbox',
    'Tips',
    'More',
  ]);
  await openTab(junior, 'Tips');
  await expect(shown(junior, 'Free game coins are bait')).toBeVisible();
  await expect(shown(junior, 'Only call numbers you know')).toBeHidden();
  await openFromMore(junior, 'Settings');
  await expect(
    shown(junior, 'A grown-up looks after the settings'),
  ).toBeVisible();
  await expect(junior.app.getByRole('button')).toHaveAccessibleName('Back');
  await expect(junior.app.getByRole('switch')).toHaveCount(0);
});

test("Kid mode chosen while linking needs a trusted number, and Family says what an iPhone can't do", async ({
  stage,
}) => {
  const [mom, junior] = await stage.open({phones: 2});
  await junior.replaceWith('New iPhone');
  await createFamily(mom, {number: '202 555 0131'});
  await tap(mom, 'Finish later');
  await join(junior, await invite(mom), 'Junior');
  await radio(mom, 'Kid').click();
  await tap(mom, /^Trust Mom/);
  await expect(radio(mom, 'Kid')).toContainText('Pending');
  await compareDigits(mom, junior);
  await expect(memberCard(mom, 'Junior')).toContainText(
    /Kid mode can't limit iPhone calls.*Screen Time/,
  );

  await openMember(mom, 'Junior');
  await expect(radio(mom, 'Kid')).toContainText('Applied');
  await tap(mom, 'Remove Mom');
  await expect(
    shown(mom, 'Kid mode needs at least one trusted number'),
  ).toBeVisible();
  await radio(mom, 'Full').click();
  await tap(mom, 'End Kid mode');
  await expect(radio(mom, 'Full')).toContainText('Applied');
});
