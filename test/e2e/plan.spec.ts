import {SCAM_LINK} from '../../dev/samples/records';
import {setPlanByOperator} from '../../functions/src/membership';
import {invite, join, memberOn, openMember} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {createFamily, openFromMore, part, shown, tap} from './support/steps';

test('acceptance 7: a third phone is refused on the free plan, and joins once a purchase succeeds', async ({
  stage,
}) => {
  const [mom, grandpa, aunt] = await stage.open({phones: 3});
  await createFamily(mom);
  await tap(mom, 'Finish later');
  await join(grandpa, await invite(mom), 'Grandpa');
  await expect(part(mom, 'digits')).toBeVisible();
  await tap(mom, 'Back');
  await expect(shown(mom, '2 of 2 phones in use')).toBeVisible();

  await join(aunt, await invite(mom), 'Aunt');
  for (const [outcome, words] of [
    ['Fails', "The purchase didn't go through"],
    ['Is cancelled', 'Purchase cancelled'],
  ] as const) {
    await expect(aunt.app.getByRole('dialog')).toContainText(
      'The free plan covers 2 phones',
    );
    await stage.setPurchase(outcome);
    await tap(aunt, 'Upgrade to Premium');
    await expect(shown(aunt, words)).toBeVisible();
    for (const phone of [aunt, mom]) {
      await expect(shown(phone, 'no room for another phone')).toBeVisible();
    }
    await aunt.app.getByRole('button', {name: 'Join family'}).press('Enter');
  }

  await stage.setPurchase('Succeeds');
  await tap(aunt, 'Upgrade to Premium');
  await expect(part(mom, 'digits')).toBeVisible();
  await tap(mom, 'Back');
  await expect(shown(mom, '3 of 10 phones in use')).toBeVisible();

  await test.step('Premium also allows a second recipient', async () => {
    await openMember(mom, 'Grandpa');
    await mom.app.getByRole('checkbox', {name: 'Aunt'}).click();
    await expect(mom.app.getByRole('checkbox', {checked: true})).toContainText([
      'Mom',
      'Aunt',
    ]);
  });
});

test('on the free plan a recipient can be swapped, and a second is saved after the upgrade', async ({
  stage,
}) => {
  const [mom, other] = await stage.open({phones: 2});
  await createFamily(mom);
  await tap(mom, 'Finish later');
  for (const name of ['Grandpa', 'Aunt']) {
    await join(other, await invite(mom), name);
    await expect(part(mom, 'digits')).toBeVisible();
    await tap(mom, 'Back');
    await other.withServices(({session}) => session.signOut());
  }
  const chosen = mom.app.getByRole('checkbox', {checked: true});
  await openMember(mom, 'Grandpa');
  await tap(mom, 'Alert Aunt instead');
  await expect(chosen).toHaveText([/Aunt/]);

  await mom.app.getByRole('checkbox', {name: 'Mom'}).click();
  await tap(mom, 'Upgrade to Premium');
  await expect(chosen).toHaveText([/Mom/, /Aunt/]);
});

test('restoring finds nothing until the store holds a purchase', async ({
  stage,
}) => {
  const [mom] = await stage.open();
  await createFamily(mom);
  await tap(mom, 'Finish later');
  await openFromMore(mom, 'Plan');
  await tap(mom, 'Restore a purchase');
  await expect(shown(mom, 'We found no purchase to restore')).toBeVisible();
  await expect(part(mom, 'current-plan')).toContainText(/Free.*1 of 2/);

  await mom.withServices(({core}) => core.ports.billing!.purchase('premium'));
  await mom.restart();
  await openFromMore(mom, 'Plan');
  await tap(mom, 'Restore a purchase');
  await expect(part(mom, 'current-plan')).toContainText(/Premium.*1 of 10/);
});

test('a lapse keeps every phone, stops the web filter and says so until dismissed', async ({
  stage,
  server,
}) => {
  const [mom, grandpa, junior] = await stage.open({phones: 3, ready: true});
  await expect
    .poll(() =>
      mom.withServices(({plan}) => plan.state.getState().subscription.status),
    )
    .toBe('active');
  await setPlanByOperator(server, (await memberOn(mom)).familyId, 'free');

  await expect(part(grandpa, 'channel-web')).toContainText(
    /Off.*needs Premium/,
  );
  expect(await grandpa.openPage(SCAM_LINK)).toBe('The page opened.');
  await expect(shown(grandpa, 'Premium has ended')).toBeVisible();
  await mom.notifications.getByText('Premium has ended').click();
  await expect(junior.notifications).toHaveCount(0);
  await expect(part(mom, 'current-plan')).toContainText(
    /Free.*3 phones in use on a plan for 2/,
  );

  await tap(grandpa, /^Premium has ended/);
  await tap(grandpa, 'Carry on with Free');
  await grandpa.restart();
  await expect(part(grandpa, 'channel-web')).toContainText(
    /Off.*needs Premium/,
  );
  await expect(shown(grandpa, 'Premium has ended')).toBeHidden();
  await expect(shown(mom, 'Premium has ended')).toBeVisible();
});
