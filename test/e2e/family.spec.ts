import {familyPaths} from '@kithbell/contract/family';
import {DAY} from '@kithbell/contract/time';
import {UNKNOWN_NUMBER} from '../../dev/samples/records';
import {memberCard, openMember, radio, tapInSheet} from './support/familySteps';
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

test('Family shows a channel going off and what to do, and a test alert arrives', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  const card = memberCard(mom, 'Grandpa');
  await openTab(mom, 'Family');
  await expect(card).toContainText(/Protected.*Calls: On/);
  await tap(mom, /^What the phones can't do/);
  await expect(shown(mom, 'Hidden numbers may ring')).toBeVisible();
  await tap(mom, 'Close');

  await tap(mom, 'Send a test alert');
  await grandpa.notifications.getByText('Mom sent a test alert').click();
  await tap(grandpa, 'Mark seen');
  await expect(shown(mom, 'Your family has seen the test')).toBeVisible();

  await grandpa.setPermission('Call screening', false);
  await expect(card).toContainText(
    /Needs attention.*Calls: Needs permission.*Ask Grandpa to open Kithbell/,
  );
  await expect(mom.notifications).toContainText([
    'Call protection has stopped for Grandpa',
  ]);

  await grandpa.setPermission('Notifications', false);
  await openMember(mom, 'Mom');
  await expect(mom.app.getByRole('checkbox', {name: 'Grandpa'})).toContainText(
    'Alerts can be late',
  );
});

test("a mode and a block made from afar are pending until the member's phone has them", async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.setAirplaneMode(true);
  await openMember(mom, 'Grandpa');
  await radio(mom, 'Essentials').click();
  await tap(mom, 'Block something for Grandpa');
  await field(mom, 'Number, site or sender').fill(UNKNOWN_NUMBER);
  await tap(mom, 'Block');
  const changes = radio(mom, 'Essentials').or(part(mom, 'blocked-entry'));
  await expect(changes).toContainText(['Pending', 'Pending']);

  await grandpa.setAirplaneMode(false);
  await expect(changes).toContainText(['Applied', 'Applied']);
  expect(await grandpa.ring(UNKNOWN_NUMBER)).toBe('The call was blocked.');
  expect(await mom.ring(UNKNOWN_NUMBER)).toBe('The phone rang.');
  await openFromMore(grandpa, 'Blocklist');
  await expect(part(grandpa, 'list-entry')).toContainText('Added by Mom');

  await mom.setAirplaneMode(true);
  await expect(shown(mom, 'This phone is offline')).toBeVisible();
  await radio(mom, 'Full').click();
  await expect(shown(mom, "We can't reach Kithbell")).toBeVisible();
  await expect(radio(mom, 'Essentials')).toBeChecked();
});

test('the admin removes a phone and a member, and can leave only after handing over', async ({
  stage,
}) => {
  const [mom, grandpa, junior] = await stage.open({phones: 3, ready: true});
  await openMember(mom, 'Junior');
  await tap(mom, 'Remove phone');
  await tap(mom, 'Remove');
  await expect(shown(mom, 'No phone is signed in')).toBeVisible();
  await expect(shown(junior, 'This phone was removed')).toBeVisible();
  await tap(mom, 'Remove member');
  await tap(mom, 'Remove');
  await expect(part(mom, 'member')).toHaveCount(2);

  await openMember(mom, 'Mom');
  await expect(shown(mom, 'First make another adult the admin')).toBeVisible();
  await expect(button(mom, /^Leave family/)).toBeHidden();
  await tap(mom, 'Back');
  await openMember(mom, 'Grandpa');
  // The second tap must neither answer the question nor close it.
  await button(mom, 'Make Grandpa the admin').dblclick();
  await tap(mom, 'Make admin');
  await expect(shown(mom, 'Grandpa is now the admin')).toBeVisible();
  await expect(button(mom, 'Remove member')).toBeHidden();
  await tap(mom, 'Back');
  await openMember(mom, 'Mom');
  await tap(mom, 'Leave family');
  await tap(mom, 'Leave');
  await expect(shown(mom, 'You have left the family')).toBeVisible();
  await openTab(grandpa, 'Family');
  await expect(part(grandpa, 'member')).toHaveText([/Grandpa.*Admin/]);
});

test("another adult takes over once the admin's phone has been silent for 30 days", async ({
  stage,
  server,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await openTab(grandpa, 'Family');
  await expect(memberCard(grandpa, 'Mom')).toContainText('Protected');
  await expect(button(grandpa, 'Become the admin')).toBeHidden();

  await mom.withServices(({core}) => core.lifetime.settled());
  const {me, deviceId} = await mom.withServices(({core, family}) => ({
    me: family.state.getState().household!.me,
    deviceId: core.identity.deviceId(),
  }));
  await mom.replaceWith('New Android');
  const longAgo = Date.now() - 31 * DAY;
  await server.db
    .doc(`${familyPaths.members(me.familyId)}/${me.id}`)
    .update({joinedAt: longAgo});
  await server.db
    .doc(`${familyPaths.devices(me.familyId)}/${deviceId}`)
    .update({lastSeenAt: longAgo});
  await expect(memberCard(grandpa, 'Mom')).toContainText(
    /Calls: Not confirmed.*Silent for two days/,
  );

  await tap(grandpa, 'Become the admin');
  await tapInSheet(grandpa, 'Become the admin');
  await expect(button(grandpa, 'Invite')).toBeVisible();
  await expect(button(grandpa, 'Start afresh')).toBeVisible();
});
