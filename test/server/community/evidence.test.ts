import {addRecord, addReports, loadSamples} from '../../../dev/samples/load';
import * as samples from '../../../dev/samples/records';
import {revokeRecord} from '../../../functions/src/community/records';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {domain, scamCheck} from './support';

let server: TestServer;
let phone: TestPhone;

beforeAll(async () => {
  server = await startServer();
  // Twice, as a second `npm run dev` may: the totals below must not double.
  await loadSamples(server.context);
  await loadSamples(server.context);
  [phone] = await startFamily(server, ['Ana']);
});
afterAll(() => server.stop());

async function listAsScam(site: string) {
  await addReports(server.context, {subject: domain(site), scam: 12, safe: 0});
  await server.runJobs();
  await phone.services.reputation.sync();
}

test.each([
  [samples.SCAM_NUMBER, 'scam', 12, 1],
  [samples.SUSPICIOUS_NUMBER, 'suspicious', 5, 1],
  [samples.FEW_REPORTS_NUMBER, 'unknown', 3, 0],
  [samples.SCAM_LINK, 'scam', 23, 0],
])(
  '%s is %s, and shows %i scam and %i safe reports',
  async (typed, verdict, scamReports, safeReports) => {
    expect(await scamCheck(phone, typed)).toMatchObject({
      verdict,
      reasons: expect.arrayContaining(['communityReports']),
      parts: [{reputation: {entry: {scamReports, safeReports}}}],
    });
  },
);

test.each([samples.BANK_NUMBER, samples.BANK_DOMAIN])(
  "%s is Safe, with its owner and the record's source and date",
  async typed => {
    const entry = {
      verifiedOrg: samples.BANK_NAME,
      verifiedSource: samples.RECORD_SOURCE,
      verifiedAt: expect.any(Number),
    };
    expect(await scamCheck(phone, typed)).toMatchObject({
      verdict: 'safe',
      sources: ['verified'],
      parts: [{reputation: {entry}}],
    });
  },
);

test.each([
  [
    'fc-22',
    'https://sites.google.com/view/made-up-refund-48213',
    'google.com',
    'anyoneCanPublish',
  ],
  ['fc-23', 'https://bit.ly/made-up-48213-zq', 'bit.ly', 'shortenedLink'],
])(
  '%s: neither a record nor reports for its host decide %s',
  async (_, link, site, reason) => {
    const undecided = {
      verdict: 'unknown',
      reasons: expect.arrayContaining([reason]),
      parts: [{subject: domain(site)}],
      target: null,
    };
    await addRecord(server.context, domain(site), 'The host');
    expect(await scamCheck(phone, link)).toMatchObject(undecided);

    await revokeRecord(server.db, site);
    await listAsScam(site);
    expect(await scamCheck(phone, link)).toMatchObject(undecided);
    expect(await phone.openPage(link)).toBe('opened');
  },
);

test('fc-24: a verified redirector does not excuse the scam link that it carries', async () => {
  await addRecord(server.context, domain('example.org'), 'Example Society');
  await listAsScam('example.net');
  expect(
    await scamCheck(
      phone,
      'https://links.example.org/out?to=https%3A%2F%2Fpay.example.net%2Fnow',
    ),
  ).toMatchObject({
    verdict: 'scam',
    target: domain('example.net'),
    parts: [
      {subject: domain('example.org')},
      {subject: domain('example.net'), verdict: 'scam'},
    ],
  });
});
