import {SAMPLE_TEXTS} from '../../dev/samples/records';
import {expect, test} from './support/fixtures';
import {openFromMore, part, scamCheck, shown, tap} from './support/steps';

test('acceptance 10: "Got it" fills the ring, and the tip stays done after a restart', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const ring = phone.app.getByRole('progressbar', {name: 'Tips'});
  const tip = part(phone, 'tip').filter({hasText: 'Hurry is the trick'});
  await openFromMore(phone, 'Tips');
  await expect(ring).toHaveAttribute('aria-valuenow', '0');
  const emptyRing = await ring.innerHTML();

  await tip.getByRole('button', {name: 'Got it'}).click();
  await expect(ring).toHaveAttribute('aria-valuenow', '1');
  expect(await ring.innerHTML()).not.toBe(emptyRing);

  await phone.restart();
  await openFromMore(phone, 'Tips');
  await expect(tip).toContainText('Done');
  await expect(ring).toHaveAttribute('aria-valuenow', '1');
});

test('a Scam verdict leads to its tip, and to help for someone who already paid', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await scamCheck(grandpa, SAMPLE_TEXTS.scamLink);
  await tap(grandpa, /^The tiny parcel fee/);
  await expect(part(grandpa, 'tip')).toContainText('your card number');
  await tap(grandpa, 'Back');

  await tap(grandpa, /^I already paid or shared a code/);
  await expect(shown(grandpa, 'Call your bank')).toBeVisible();
  await tap(grandpa, 'Ask my family for help');
  await expect(mom.notifications).toContainText(['Grandpa is asking for help']);
});
