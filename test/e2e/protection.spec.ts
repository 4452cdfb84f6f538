import {createHash} from 'node:crypto';
import {
  BANK_NUMBER,
  LOOKALIKE_DOMAIN,
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_LINK,
  SCAM_NUMBER,
  UNKNOWN_NUMBER,
} from '../../dev/samples/records';
import {expect, test} from './support/fixtures';
import {
  button,
  openFromMore,
  part,
  scamCheck,
  shown,
  tap,
} from './support/steps';

const sha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

test('a blocked call, a flagged text and a stopped page show on Home and in Activity, also after a restart', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const events = part(phone, 'event');
  async function expectAllThree() {
    for (const channel of ['call', 'sms', 'web']) {
      await expect(part(phone, `count-${channel}`)).toHaveText(/^1\D/);
    }
    await openFromMore(phone, 'Activity');
    await expect(events).toHaveText([
      /parcel-fees.example.*Page stopped.*Scam/,
      /555-0199.*Text flagged.*Scam/,
      /555-0112.*Call blocked.*Scam/,
    ]);
  }
  await expect(shown(phone, "You're protected")).toBeVisible();

  expect(await phone.ring(SCAM_NUMBER)).toBe('The call was blocked.');
  await phone.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  expect(await phone.openPage(SCAM_LINK)).toBe('The page was stopped.');
  await expectAllThree();
  await phone.restart();
  await expectAllThree();

  await phone.app.getByRole('radio', {name: 'Texts'}).click();
  await expect(events).toHaveText([/Text flagged/]);
});

test("a warning's notification opens its event, where the sender can be blocked", async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  await phone.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  await phone.notifications.getByRole('button').click();
  await expect(part(phone, 'verdict')).toContainText(
    '23 families reported this',
  );

  await tap(phone, 'Block the sender');
  await expect(button(phone, 'Unblock the sender')).toBeVisible();
  expect(await phone.ring(UNKNOWN_NUMBER)).toBe('The call was blocked.');
});

test('Unblock on a blocked call lets that number ring', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  expect(await phone.ring(SCAM_NUMBER)).toBe('The call was blocked.');
  await part(phone, 'count-call').click();
  await part(phone, 'event').click();
  await tap(phone, 'Unblock');
  await tap(phone, "Yes, I know it's safe");
  await expect(shown(phone, 'You marked it safe')).toBeVisible();
  expect(await phone.ring(SCAM_NUMBER)).toBe('The phone rang.');
});

test('an event can be flagged for the family, or called a false alarm', async ({
  stage,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.ring('+12025550166');
  await part(grandpa, 'count-call').click();
  await part(grandpa, 'event').click();
  await tap(grandpa, 'Flag as scam');
  await expect(shown(grandpa, 'That helps other families')).toBeVisible();
  await expect(mom.notifications).toContainText(['Grandpa']);
  await tap(grandpa, 'Take back report');

  await grandpa.text('+12025550167', SAMPLE_TEXTS.impersonation);
  await grandpa.notifications.getByRole('button').click();
  await tap(grandpa, 'Report false alarm');
  await tap(grandpa, "Yes, I know it's safe");
  await expect(shown(grandpa, 'You marked it safe')).toBeVisible();
});

test('checks send only 5-hex prefixes: no number, link or words', async ({
  stage,
  page,
}) => {
  const [mom, phone] = await stage.open({phones: 2, ready: true});
  const sent: string[] = [];
  const lookups: unknown[] = [];
  page.on('request', request => {
    const body = request.postData() ?? '';
    sent.push(
      request.url(),
      JSON.stringify(request.headers()),
      body,
      ...[...new URLSearchParams(body)].flat(),
    );
    if (request.url().endsWith('/lookup')) {
      lookups.push(request.postDataJSON());
    }
  });

  await phone.ring(SCAM_NUMBER);
  await phone.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  await phone.openPage(SCAM_LINK);
  await expect(
    await scamCheck(phone, SAMPLE_TEXTS.impersonation),
  ).toBeVisible();
  await scamCheck(phone, BANK_NUMBER);
  await tap(phone, 'Block');
  await tap(phone, 'Share to family');
  await expect(part(phone, 'reply')).toContainText('Sent to your family');
  await expect(mom.notifications.first()).toBeVisible();
  await phone.withServices(({core}) => core.lifetime.settled());

  const numbers = [SCAM_NUMBER, UNKNOWN_NUMBER, BANK_NUMBER];
  const hashes = [...numbers, SCAM_DOMAIN, LOOKALIKE_DOMAIN].map(sha256);
  const asked = new Set(lookups.map(body => JSON.stringify(body)));
  expect(asked).toEqual(
    new Set(hashes.map(hash => JSON.stringify({prefix: hash.slice(0, 5)}))),
  );

  const traffic = sent.join('\n').toLowerCase();
  const secrets = [
    ...numbers.map(number => number.slice(-7)),
    '555-01',
    'parcel',
    'harbor',
    'redelivery',
    'account is',
    ...hashes.map(hash => hash.slice(0, 10)),
  ];
  expect(secrets.filter(secret => traffic.includes(secret))).toEqual([]);
});
