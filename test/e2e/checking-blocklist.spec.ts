import {expect, test} from './support/fixtures';
import type {PreviewPhone} from './support/previewPhone';
import {field, openFromMore, part, shown, tap} from './support/steps';

async function block(
  phone: PreviewPhone,
  typed: string,
  {forFamily = false} = {},
) {
  await tap(phone, 'Add to Blocklist');
  await field(phone, 'Number, site or sender').fill(typed);
  if (forFamily) {
    await phone.app.getByRole('switch').click();
  }
  await tap(phone, 'Block');
}

test('the Blocklist adds, searches, removes and undoes, and keeps it all over a restart', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const entries = part(phone, 'list-entry');
  await openFromMore(phone, 'Blocklist');
  await expect(shown(phone, 'Nothing is blocked')).toBeVisible();
  await block(phone, '202.555.0177');
  await block(phone, 'HTTPS://www.Prize-Draw.example/win');
  await block(phone, 'LOANS4U');
  await expect(entries).toHaveCount(3);
  await expect(shown(phone, 'blocked sites can still open')).toBeHidden();
  await phone.setPermission('Web filter', false);
  await expect(shown(phone, 'blocked sites can still open')).toBeVisible();

  await field(phone, 'Search').fill('(202) 555');
  await expect(entries).toHaveText([/\(202\) 555-0177.*Added by you/]);
  await tap(phone, 'Remove (202) 555-0177');
  await expect(shown(phone, 'No match')).toBeVisible();
  await tap(phone, 'Undo');
  await expect(entries).toHaveCount(1);

  await field(phone, 'Search').clear();
  await tap(phone, 'Remove loans4u');
  await expect(shown(phone, 'Unblocked loans4u')).toBeVisible();
  await phone.restart();
  await openFromMore(phone, 'Blocklist');
  await expect(entries).toHaveCount(2);
  await expect(shown(phone, 'prize-draw.example')).toBeVisible();
});

test('a long swipe removes an entry and a short one does not', async ({
  stage,
  page,
}) => {
  const [phone] = await stage.open({ready: true});
  const entry = part(phone, 'list-entry');
  async function swipe(distance: number) {
    await entry.hover();
    const {x, y, height} = (await entry.boundingBox())!;
    await page.mouse.move(x + 260, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 260 - distance, y + height / 2, {steps: 12});
    await page.mouse.up();
  }
  await openFromMore(phone, 'Blocklist');
  await block(phone, '2025550177');

  await swipe(50);
  await expect(entry).toBeVisible();
  await swipe(220);
  await expect(shown(phone, 'Nothing is blocked')).toBeVisible();
  await tap(phone, 'Undo');
  await expect(entry).toBeVisible();
});

test('a bad number and an emergency number are refused', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  await openFromMore(phone, 'Blocklist');
  await block(phone, '+1 202 555');
  await expect(phone.app.getByRole('alert')).toContainText(
    'Enter a valid number',
  );
  await tap(phone, 'Close');
  await block(phone, '911');
  await expect(phone.app.getByRole('alert')).toContainText(
    "Emergency numbers can't be blocked",
  );
});

test('a block for the whole family is pending until it arrives, and says who made it', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.setAirplaneMode(true);
  await openFromMore(mom, 'Blocklist');
  await block(mom, 'prize-draw.example', {forFamily: true});
  await expect(part(mom, 'list-entry')).toContainText('Pending');

  await grandpa.setAirplaneMode(false);
  await openFromMore(grandpa, 'Blocklist');
  await expect(part(grandpa, 'list-entry')).toContainText(
    /Added by Mom.*Whole family/,
  );
  await expect(part(mom, 'list-entry')).not.toContainText('Pending');
});

test('a failed save is shown until the phone can store it', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  const warning = shown(phone, "Some changes aren't saved yet");
  await openFromMore(phone, 'Blocklist');
  await phone.withServices(({core: {ports}}) => {
    const {setMany} = ports.storage;
    ports.storage.setMany = () => Promise.reject(new Error('The disk is full'));
    addEventListener('space-freed', () => (ports.storage.setMany = setMany));
  });
  await block(phone, '2025550177');
  await expect(warning).toBeVisible();

  await phone.withServices(() => dispatchEvent(new Event('space-freed')));
  await expect(warning).toBeHidden();
  await phone.restart();
  await openFromMore(phone, 'Blocklist');
  await expect(part(phone, 'list-entry')).toContainText('(202) 555-0177');
});
