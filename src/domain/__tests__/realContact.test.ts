import fc from 'fast-check';
import {domainOf} from '../hosts';
import {findImpersonated} from '../realContact';

const BANK_NUMBER = '+12025550100';
const organisation = (
  name: string,
  domain: string,
  aliases: string[] = [],
) => ({name, aliases, domains: [domain], phone: null});
const DIRECTORY = [
  {...organisation('Harbor Bank', 'harborbank.example'), phone: BANK_NUMBER},
  organisation('UPS', 'ups.com'),
  organisation('Postal Service', 'usps.com', ['USPS']),
  organisation('IRS', 'irs.gov'),
  organisation('Chase', 'chase.com'),
  organisation('PayPal', 'paypal.com'),
  organisation('Crédito Unión', 'cu.example'),
  organisation('Top', 'top.example'),
];

const named = (wording: string, hosts: string[], numbers: string[] = []) =>
  findImpersonated(DIRECTORY, {
    wording,
    links: hosts.map(host => ({host, domain: domainOf(host)})),
    numbers,
  })?.name;

test.each([
  ['harborbank-secure.example', 'Harbor Bank'],
  ['xharbor-bankx.example', 'Harbor Bank'],
  ['harborbank.example.signin.test', 'Harbor Bank'],
  ['ups-tracking.example', 'UPS'],
  ['ups.com-parcel.example', 'UPS'],
  ['myupsdelivery24.example', 'UPS'],
  ['usps-xkqz.example', 'Postal Service'],
  ['irs2027.example', 'IRS'],
  ['secure-chase.example', 'Chase'],
  ['paypa1.example', 'PayPal'],
  ['creditounion.example', 'Crédito Unión'],
])('%s borrows the name of %s', (host, name) => {
  expect(named('', [host])).toBe(name);
});

test.each([
  'groups.com',
  'upstairs.example',
  'sit-ups.example',
  'firstchairs.example',
  'purchase-online.example',
  'chase-family-photos.example',
  'flowers.top',
  'tools.usps.com',
  'www.harborbank.example',
  '203.0.113.7',
])('%s borrows no name', host => {
  expect(named('', [host])).toBeUndefined();
});

test.each([
  ['UPS: your parcel is held', 'UPS'],
  ['[usps] address incomplete', 'Postal Service'],
  ['U.S.P.S. notice', 'Postal Service'],
  ['your harbor  bank card is locked', 'Harbor Bank'],
  ["Chase's fraud team needs you", 'Chase'],
  ['Aviso de CREDITO UNION', 'Crédito Unión'],
  ['ＰａｙＰａｌ alert', 'PayPal'],
])('"%s" with a stray link names %s', (wording, name) => {
  expect(named(wording, ['other.example'])).toBe(name);
});

test.each([
  'Life has its ups and downs',
  'Ups and downs of gardening',
  'Watch the dog chase a ball',
  'Your purchase of chairs for two groups',
])('"%s" names nobody', wording => {
  expect(named(wording, ['other.example'])).toBeUndefined();
});

test('a text must lead somewhere else', () => {
  const wording = 'Harbor Bank: your card is coming by UPS';
  expect(named(wording, [])).toBeUndefined();
  expect(named(wording, ['www.ups.com'], [BANK_NUMBER])).toBeUndefined();
  expect(named(wording, [], ['+12025550199'])).toBe('Harbor Bank');
  expect(named(wording, ['harborbank.example', 'other.example'])).toBe(
    'Harbor Bank',
  );
});

test("no wording makes an organisation's own link an impostor", () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), wording => {
      expect(named(`${wording} UPS`, ['ups.com'])).toBeUndefined();
      expect(named(`UPS ${wording}`, ['other.example'])).toBe('UPS');
    }),
    {seed: 4},
  );
});
