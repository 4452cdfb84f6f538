import {hostLink, parseLink} from '../links';
import {domainsOf, link, text} from './evidence';

describe('a link', () => {
  test.each([
    ['HTTPS://Pay.EXAMPLE.com./a', 'example.com'],
    ['example.com:8443/a', 'example.com'],
    [' <https://example.com>. ', 'example.com'],
    ['hxxps[://]pay[.]example(dot)com/a', 'example.com'],
    ['https://exa\u200bmple。com', 'example.com'],
    ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'example.com'],
    ['https://bank.example@example.com/', 'example.com'],
    ['https://bank.example\u2044login@example.com/', 'example.com'],
    ['https://bank.example\uff0f@example.com/', 'example.com'],
    ['https://example.com\\@bank.example/', 'example.com'],
    ['https://example.com/@bank.example', 'example.com'],
    ['http://0xC6336404/', '198.51.100.4'],
    ['http://3325256708/', '198.51.100.4'],
    ['http://[2001:DB8::1]/', '[2001:db8::1]'],
    ['https://b\u0430nk.example', 'xn--bnk-6cd.example'],
    ['https://a.shop.co.uk', 'shop.co.uk'],
    ['https://www.gov.uk/tax', 'gov.uk'],
    ['gov.uk', 'gov.uk'],
    ['https://a.tenant-77.pages.dev', 'tenant-77.pages.dev'],
    ['https://www.tenant-77.weebly.com', 'tenant-77.weebly.com'],
    ['https://www.weebly.com', 'weebly.com'],
  ])('%j is about %s', (written, domain) => {
    expect(domainsOf(link(written))).toEqual([domain]);
    expect(domainsOf(text(`Look at ${written} today`))).toEqual([domain]);
  });

  test.each([
    ['ftp://example.com', 'unsupportedScheme'],
    ['data:text/html,hello', 'unsupportedScheme'],
    ['mailto:a@example.com', 'unsupportedScheme'],
    ['a@example.com', 'invalidLink'],
    ['https://', 'invalidLink'],
    ['hello', 'invalidLink'],
    ['12345', 'invalidLink'],
    ['https://exa mple.com', 'invalidLink'],
  ])('%j is refused', (written, problem) => {
    expect(parseLink(written)).toEqual({problem});
  });

  test.each([
    ['tinyurl.com/a1', 'shortener'],
    ['https://WWW.bit.ly./a1', 'shortener'],
    ['docs.google.com/forms/a1', 'publisher'],
    ['m.facebook.com/someone', 'publisher'],
    ['facebook.com', null],
    ['www.google.com/maps', null],
  ])('%s is shared as %s', (written, shared) => {
    expect(link(written).links[0].shared).toBe(shared);
  });

  test('a name from the web filter may end in a dot or hold underscores', () => {
    expect(hostLink('_dns.Pay.example.com.')?.domain).toBe('example.com');
  });
});

describe('a link inside a link', () => {
  const INNER = 'https://pay.example.com/a?b=1&c=2';
  const wrap = (inner: string) =>
    `https://go.example.org/r?u=${encodeURIComponent(inner)}`;
  const encodeTimes = (times: number) =>
    Array.from({length: times}).reduce<string>(encodeURIComponent, INNER);

  test.each([
    wrap(INNER),
    wrap(wrap(wrap(wrap(wrap(wrap(wrap(INNER))))))),
    `https://go.example.org/r?u=${encodeTimes(2)}`,
    `https://go.example.org/r?u=${encodeTimes(40)}`,
    `https://go.example.org/r?u=${INNER}`,
    `https://go.example.org/r#${INNER}`,
    `https://go.example.org/web/2027/${INNER}`,
    'https://go.example.org/r?u=https://example.com&mail=a@elsewhere.example',
    'https://go.example.org/r?bad=%E0%A4%A&u=HTTPS%3a%2f%2fEXAMPLE.com%2f%ff',
    'https://go.example.org/r?redirect=example.com',
    'https://go.example.org/r?x=//example.com/a',
  ])('is found in %s', written => {
    expect(domainsOf(link(written))).toEqual(['example.org', 'example.com']);
  });

  test('a campaign tag or a file name is none', () => {
    const written =
      'https://example.org/?utm_source=example.com&next=index.php';
    expect(domainsOf(link(written))).toEqual(['example.org']);
  });
});

describe('links in a text', () => {
  test.each([
    'Pay at fees.example.com/t/3 by noon',
    'Pay at EXAMPLE.COM by noon',
    '(see https://example.com/a).',
    '[pay here](https://example.com)',
    'Pay at “example.com”!',
    'Taphttps://example.com/a',
    'Tap:www.example.com',
    'Last chance...example.com',
    'Last chance—example.com—hurry',
    'Tap https://example.com.Thanks',
    'Tap https://example.comThanks',
    'Tap example.com.Call us after',
    '👉example.com👈',
    '👉https://example.com👈',
    '请访问example.com领取',
    '请访问https://example.com。谢谢',
    'Tap example。com',
    'Tap ⓔⓧⓐⓜⓟⓛⓔ.com',
    'Tap example [.] com',
    'Tap https//example.com',
    'Tap bank.example@example.com/login',
  ])('finds the site in %j', words => {
    expect(domainsOf(text(words))).toEqual(['example.com']);
  });

  test.each([
    'parcel.top',
    'parcel.shop',
    'parcel.cyou',
    'parcel-fee.help',
    'parcel.it/a',
    'www.parcel.me',
    'parcel.co.in',
    'pay.parcel.me',
    '203.0.113.9',
  ])('takes %s for a link', written => {
    expect(text(`Go to ${written} now`).links).toHaveLength(1);
  });

  test('finds a site in another script', () => {
    expect(domainsOf(text('Сайт пример.рф'))).toEqual([
      'xn--e1afmkfd.xn--p1ai',
    ]);
  });

  test('separates links that touch', () => {
    const words = 'https://example.org,https://example.com;example.net';
    expect(domainsOf(text(words))).toEqual([
      'example.org',
      'example.com',
      'example.net',
    ]);
  });

  test.each([
    'He has an M.Sc. in maths.It took years',
    'got home.call me',
    'Open 9 a.m/p.m, e.g. Monday',
    'Sent photo.jpg and notes.zip',
    'Update to 1.2.3.4 for 4.99',
    '1.Buy milk 2.Pay rent',
    'Write to first.name@example.com',
    '你好。中国',
  ])('finds none in %j', words => {
    expect(text(words).links).toEqual([]);
  });

  test('finds the last of a thousand', () => {
    const many = Array.from({length: 1000}, (_, n) => `site${n}.example/a`);
    expect(domainsOf(text(many.join(' ')))).toHaveLength(1000);
  });
});
