import fc from 'fast-check';
import {toLink} from '../../training/findLinks';
import {standingOf} from '../standing';
import {LINK_MODEL} from '../weightsForLinks';
import {TEXT_MODEL} from '../weightsForTexts';
import {scoreLink} from './subjects';

const SEEDED = {seed: 6, numRuns: 200};

test.each([
  'paypal-secure-login.account-verify-4821.top',
  'appleid-verify-support-4821.duckdns.org/signin.php',
])('rates %s Scam', address => {
  expect(scoreLink(address)).toBeGreaterThanOrEqual(0.8);
});

test.each([
  'example.org',
  'login.harborbank.example/account',
  'telemetry.eu-west-2.example.com',
  'login.microsoftonline.com/common/oauth2/authorize',
  'docs.google.com/document/d/1made0up4Zq8/edit',
  'bit.ly/made-up-4821',
  'amazon.nl',
  '192.168.1.1/login',
])('passes %s', address => {
  expect(scoreLink(address)).toBeLessThan(0.5);
});

test.each([
  ['secure.chase.com', 'established'],
  ['www.tax.service.gov.uk', 'established'],
  ['chase.com.example.net', 'unknown'],
  ['notchase.com', 'unknown'],
  ['refund-gov.uk', 'unknown'],
  ['bucket.storage.googleapis.com', 'open'],
  ['sites.google.com', 'open'],
  ['chat.whatsapp.com', 'chat'],
])('%s is %s', (host, standing) => {
  expect(standingOf(toLink(`https://${host}`)!)).toBe(standing);
});

test('odd spelling alone never blocks a site', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[qxzjk][qxzjk0-9]{3,30}\.(top|xyz|com)$/),
      host => {
        expect(scoreLink(host)).toBeLessThan(0.8);
      },
    ),
    SEEDED,
  );
});

test('the scheme and a leading www change nothing', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{3,20}\.(com|top|de)$/),
      fc.webPath(),
      (host, path) => {
        const score = scoreLink(`https://${host}${path}`);
        expect(scoreLink(`http://www.${host}${path}`)).toBe(score);
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(1);
      },
    ),
    SEEDED,
  );
});

test('the weights fit in 512 KB', () => {
  expect(JSON.stringify([LINK_MODEL, TEXT_MODEL]).length).toBeLessThan(512_000);
});
