import {
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_NUMBER,
  UNKNOWN_NUMBER,
} from '../../dev/samples/records';
import {openAlert, radio} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {field, openTab, part, scamCheck, shown, tap} from './support/steps';

test("acceptance 5: a text with a scam link is flagged, and the admin's Family Inbox shows a New alert", async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  const unread = mom.app.getByRole('tab', {name: /1 new alert/});
  await openTab(mom, 'Inbox');
  await expect(shown(mom, 'No alerts')).toBeVisible();

  await grandpa.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  await expect(grandpa.notifications).toContainText([/scam/i]);
  await expect(part(mom, 'alert')).toHaveText([
    /A scam text to Grandpa was flaggedText · .*NewScam/,
  ]);
  await expect(unread).toBeVisible();
  await grandpa.text(UNKNOWN_NUMBER, `${SAMPLE_TEXTS.scamLink} Last chance.`);
  await expect(part(mom, 'alert')).toHaveText([/2 times/]);

  await mom.notifications.getByRole('button').click();
  await part(mom, 'evidence').getByText(SCAM_DOMAIN).click();
  await expect(mom.app.getByRole('link')).toHaveCount(0);
  await expect(mom.handoff).toBeHidden();
  await tap(mom, 'Call member');
  await expect(mom.handoff).toHaveText('Dialled: +12025550132');
  await tap(mom, 'Mark seen');
  await tap(mom, 'Back');
  await expect(part(mom, 'alert')).toContainText('Seen');
  await expect(unread).toBeHidden();
});

test('acceptance 9: an alert resolved with a note is Resolved on every phone', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.ring(SCAM_NUMBER);
  await openTab(grandpa, 'Inbox');
  await openAlert(mom, 'A scam call to Grandpa');
  await tap(mom, 'Resolve with a note');
  await field(mom, 'Note (optional)').fill('a'.repeat(281));
  await tap(mom, 'Resolve');
  await expect(shown(mom, 'Use 280 characters or fewer')).toBeVisible();

  await field(mom, 'Note (optional)').fill('Called Dad');
  await tap(mom, 'Close');
  await tap(mom, 'Back');
  await tap(mom, 'Keep typing');
  await tap(mom, 'Resolve with a note');
  await tap(mom, 'Resolve');
  await expect(part(mom, 'resolution')).toHaveText('Resolved by MomCalled Dad');
  await tap(mom, 'Back');
  for (const phone of [mom, grandpa]) {
    await expect(part(phone, 'alert')).toHaveText([
      /Resolved.*Mom: “Called Dad”/,
    ]);
  }
});

test('a shared check gets its answer, and a block for the whole family is pending, then applied', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await scamCheck(grandpa, UNKNOWN_NUMBER);
  await tap(grandpa, 'Share to family');
  await openAlert(grandpa, 'You asked if this is a scam');
  await expect(part(grandpa, 'reply')).toContainText('Sent to your family');
  await tap(grandpa, 'Back');
  await openTab(grandpa, 'Check');
  await openAlert(mom, 'Grandpa asks if this is a scam');
  await tap(mom, 'Answer Grandpa');
  await tap(mom, 'Send answer');
  await expect(shown(mom, 'Choose an answer, or write a note')).toBeVisible();
  await radio(mom, "It's a scam").click();
  await field(mom, 'Note (optional)').fill('<b>Hang up</b> $t(common.back)');
  await tap(mom, 'Send answer');
  await expect(part(grandpa, 'reply')).toContainText(
    "Mom says it's a scam<b>Hang up</b> $t(common.back)",
  );

  await grandpa.setAirplaneMode(true);
  await openTab(grandpa, 'Inbox');
  await expect(shown(grandpa, 'This phone is offline')).toBeVisible();
  await tap(mom, 'Block for the whole family');
  await tap(mom, 'Block');
  await expect(part(mom, 'blocked-entry')).toContainText('Pending');
  await grandpa.setAirplaneMode(false);
  await expect(part(mom, 'blocked-entry')).toContainText('Applied');
  expect(await grandpa.ring(UNKNOWN_NUMBER)).toBe('The call was blocked.');
});

test('an alert beyond the first page is reached by scrolling, and by its notification', async ({
  stage,
  page,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.ring(SCAM_NUMBER);
  await expect(mom.notifications).toHaveCount(1);
  await mom.withServices(async ({alerts, core}) => {
    for (let sent = 0; sent < 35; sent++) {
      await alerts.signal('test');
    }
    await core.lifetime.settled();
  });

  await mom.restart();
  await openTab(mom, 'Inbox');
  await mom.frame.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await shown(mom, 'A scam call to Grandpa').count()).toBe(1);
  }).toPass({intervals: [200], timeout: 30_000});

  await mom.restart();
  await mom.notifications.getByRole('button').click();
  await expect(part(mom, 'evidence')).toContainText('(202) 555-0112');
});
