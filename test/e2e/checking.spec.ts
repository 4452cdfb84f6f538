import {randomUUID} from 'node:crypto';
import {DAILY_REPORT_LIMIT} from '@kithbell/contract/community';
import type {Route} from '@playwright/test';
import {GRANDPARENT} from '../../dev/preview/readyFamily';
import {
  BANK_NAME,
  BANK_NUMBER,
  FEW_REPORTS_NUMBER,
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_LINK,
  SCAM_NUMBER,
  UNKNOWN_DOMAIN,
} from '../../dev/samples/records';
import {expect, test} from './support/fixtures';
import {
  button,
  field,
  openTab,
  part,
  scamCheck,
  shown,
  tap,
} from './support/steps';

const BOX = 'Number, link or message';

test('acceptance 3: 12 scam reports and 1 safe give Scam from the community', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const verdict = await scamCheck(phone, '(202) 555-0112');
  await expect(verdict.getByRole('heading')).toHaveText('Scam');
  await expect(verdict).toContainText('Source: community');
  await expect(verdict).toContainText(
    "12 families reported this as a scam, 1 said it's safe",
  );
});

test('acceptance 4: the Blocklist wins over a verified record', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const verdict = await scamCheck(phone, BANK_NUMBER);
  await expect(verdict.getByRole('heading')).toHaveText('Safe');
  await expect(verdict).toContainText(BANK_NAME);

  await tap(phone, 'Block');
  await expect(shown(phone, "It's on your Blocklist")).toBeVisible();
  await tap(phone, 'Check');
  await expect(verdict.getByRole('heading')).toHaveText('Scam');
  await expect(verdict).toContainText('Source: Blocklist');
});

test('acceptance 8: airplane mode gives an "offline check" and no error', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  await phone.setAirplaneMode(true);
  const verdict = await scamCheck(phone, `https://${UNKNOWN_DOMAIN}/events`);
  await expect(verdict.getByRole('heading')).toHaveText('Unknown');
  await expect(verdict).toContainText('offline check');
  await expect(phone.app.getByRole('alert')).toHaveCount(0);
  await expect(phone.app.getByRole('status')).toBeEmpty();
});

test('bad input is named and stays in the box', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  const problem = phone.app.getByRole('alert');
  await scamCheck(phone, '+1 202 555');
  await expect(problem).toContainText('Enter a valid number');

  const atLimit = 'See you soon, Rosa. '.repeat(99).padEnd(2000, 'x');
  const verdict = await scamCheck(phone, `${atLimit}x`);
  await expect(problem).toContainText('2,000 characters');
  await expect(field(phone, BOX)).toHaveValue(`${atLimit}x`);
  await expect(verdict).toBeHidden();

  await scamCheck(phone, atLimit);
  await expect(verdict).toBeVisible();
});

test('a few reports are shown without a Safe verdict, and editing the text takes the verdict away', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  const verdict = await scamCheck(phone, FEW_REPORTS_NUMBER);
  await expect(verdict.getByRole('heading')).toHaveText('Unknown');
  await expect(verdict).toContainText('3 families reported this');
  await field(phone, BOX).fill(SCAM_NUMBER);
  await expect(verdict).toBeHidden();
});

test('a pasted fake bank text lists its parts and offers the real bank', async ({
  stage,
}) => {
  const [phone] = await stage.open({ready: true});
  await phone.clipboard.fill(SAMPLE_TEXTS.impersonation);
  await tap(phone, 'Scam Check');
  await tap(phone, 'Paste');
  await expect(field(phone, BOX)).toHaveValue(SAMPLE_TEXTS.impersonation);
  await tap(phone, 'Check');

  await expect(part(phone, 'verdict-part')).toContainText(['Link', 'Wording']);
  await expect(phone.app.getByRole('link')).toHaveCount(0);
  await tap(phone, 'Call (202) 555-0100');
  await expect(phone.handoff).toContainText(BANK_NUMBER);
});

test('a report counts, and can be taken back', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  const verdict = await scamCheck(phone, `shop-${randomUUID()}.example`);
  await tap(phone, 'Report as scam');
  await expect(shown(phone, 'That helps other families')).toBeVisible();
  await tap(phone, 'Check');
  await expect(verdict).toContainText('1 family reported this as a scam');

  await tap(phone, 'Take back report');
  await expect(button(phone, 'Report as scam')).toBeVisible();
  await expect(async () => {
    await tap(phone, 'Check');
    expect(await verdict.innerText()).not.toContain('1 family reported');
  }).toPass();
});

test("the day's limit on reports is said once", async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  await phone.withServices(async ({reports}, limit) => {
    for (let sent = 0; sent < limit; sent++) {
      await reports.report(
        {kind: 'domain', value: `shop-${sent}.example`},
        'safe',
      );
    }
  }, DAILY_REPORT_LIMIT);
  await scamCheck(phone, 'one-more.example');
  await tap(phone, 'Report as scam');
  await expect(phone.app.getByRole('alert')).toContainText("today's limit");
  expect(await phone.app.getByRole('status').innerText()).toBe('');
});

test('marking a scam safe asks first', async ({stage}) => {
  const [phone] = await stage.open({ready: true});
  const verdict = await scamCheck(phone, SCAM_NUMBER);
  await tap(phone, 'Mark safe');
  await tap(phone, 'Cancel');
  await tap(phone, 'Mark safe');
  await tap(phone, "Yes, I know it's safe");
  await expect(button(phone, 'Remove safe mark')).toBeVisible();
  await tap(phone, 'Check');
  await expect(verdict.getByRole('heading')).toHaveText('Safe');
});

test("Share to family brings a relative's answer back, and shares no live link", async ({
  stage,
  page,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await scamCheck(grandpa, SCAM_LINK);
  const held: Route[] = [];
  await page.route('**/postAlert', route => held.push(route));
  await tap(grandpa, 'Share to family');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await expect(part(grandpa, 'reply')).toContainText('Sending…');
  await Promise.all(held.map(route => route.continue()));
  await page.unrouteAll();
  await expect(part(grandpa, 'reply')).toContainText('Sent to your family');
  await tap(grandpa, 'Send with another app');
  await expect(grandpa.handoff).toContainText('parcel-fees[.]example');
  await expect(grandpa.handoff).not.toContainText(SCAM_DOMAIN);

  await expect(() =>
    mom.withServices(({alerts}) => {
      const question = alerts.state
        .getState()
        .alerts.find(({kind}) => kind === 'question');
      return alerts.resolve(question!.id, 'Delete it, Dad', 'scam');
    }),
  ).toPass();
  await expect(part(grandpa, 'reply')).toContainText(
    /Mom says it's a scam.*Delete it, Dad/,
  );
});

test('a child can check and ask for help, and cannot change lists', async ({
  stage,
}) => {
  const [mom, , junior] = await stage.open({phones: 3, ready: true});
  await junior.text(GRANDPARENT.ownNumber, SAMPLE_TEXTS.scamLink);
  await expect(junior.notifications).toContainText(['tell a grown-up']);
  await expect(await scamCheck(junior, SCAM_NUMBER)).toContainText(
    'Tell a grown-up',
  );
  await expect(button(junior, 'Ask my family')).toBeVisible();
  await expect(button(junior, /Block|Report as scam|Mark safe/)).toHaveCount(0);

  await openTab(junior, 'Home');
  await expect(part(junior, 'kid-banner')).toContainText('Mom set Kid mode');
  await junior.setAirplaneMode(true);
  await tap(junior, /^Ask for help/);
  await expect(part(junior, 'reply')).toContainText(
    /Not sent yet.*call your family/,
  );
  await junior.setAirplaneMode(false);
  await expect(part(junior, 'reply')).toContainText('Sent to your family');
  await expect(
    mom.notifications.filter({hasText: /Junior.*help/}),
  ).toBeVisible();
  await expect(
    mom.app.getByRole('tab', {name: /Inbox, \d+ new alert/}),
  ).toBeVisible();
});
