import {textItem} from '../items';
import {formatNumber, parseNumber} from '../numbers';
import {parseSender} from '../senders';

const NUMBER = '+14155550132';

describe('a number field', () => {
  test.each([
    '4155550132',
    '14155550132',
    '(415) 555-0132',
    '415.555.0132',
    '415/555/0132',
    '415,555,0132',
    '415·555·0132',
    '(+1) 415 555 0132',
    '+1 415\u2013555\u22120132',
    '\u2066+1\u00a0415\u202f555\u200b0132\u2069',
    '\ufeff415-555-0132\r\n',
    '＋１ ４１５ ５５５ ０１３２',
    '٤١٥٥٥٥٠١٣٢',
    '४१५५५५०१३२',
    '𝟒𝟏𝟓 𝟓𝟓𝟓 𝟎𝟏𝟑𝟐',
    '"415 555 0132"',
    "'+14155550132",
    'tel:+1-415-555-0132;ext=9',
    'TEL://%2B1%20415%205550132',
    '415-555-0132 x204',
    '415-555-0132 Ext. 204',
    '4155550132,,3#',
    '001 415 555 0132',
    '011 1 415 555 0132',
  ])('reads %j', written => {
    expect(parseNumber(written, 'US')).toEqual({value: NUMBER});
  });

  test.each([
    ['0161 496 0204', 'GB', '+441614960204'],
    ['0044 161 496 0204', 'gb', '+441614960204'],
    ['+44 (0)161 496 0204', 'US', '+441614960204'],
    ['0491 570 110', 'AU', '+61491570110'],
    ['+52 1 55 1234 5678', 'US', '+525512345678'],
    ['+1 415 555 0132', 'nowhere', NUMBER],
  ])('reads %s on a phone in %s', (written, region, value) => {
    expect(parseNumber(written, region)).toEqual({value});
  });

  test.each([
    '',
    '0000000',
    '12',
    '+',
    '415 555 01322',
    '4155550132@mail.example.org',
    'ring 4155550132',
    '9'.repeat(500),
  ])('refuses %j', written => {
    expect(parseNumber(written, 'US')).toEqual({problem: 'invalidNumber'});
  });

  test('asks for a missing area code', () => {
    expect(parseNumber('555 0132', 'US')).toEqual({problem: 'missingAreaCode'});
  });

  test('shows a country code only for a foreign number', () => {
    expect(formatNumber(NUMBER, 'US')).toBe('(415) 555-0132');
    expect(formatNumber(NUMBER, 'ES')).toBe('+1 415 555 0132');
  });
});

describe('a sender', () => {
  test.each([
    ['Courier365', 'US', 'courier365'],
    [' HARBOR\u200e  Bank ', 'US', 'harbor bank'],
    ['724-680', 'US', '724680'],
    ['+72468', 'US', '72468'],
    ['89123', 'DE', '89123'],
    ['4155550132@Mail.Example.org', 'US', '4155550132@mail.example.org'],
    ['Mum <stranger@example.org>', 'US', 'stranger@example.org'],
    ['+1 000 000 0000', 'US', '+10000000000'],
  ])('%j in %s is kept as a sender', (from, region, value) => {
    expect(parseSender(from, [region]).subject).toEqual({
      kind: 'sender',
      value,
    });
  });

  test.each([
    null,
    '',
    ' ',
    'Anonymous',
    'Private Number',
    'No Caller ID',
    '-2',
    'Número oculto',
  ])('%j is hidden', from => {
    expect(parseSender(from, ['US'])).toEqual({is: 'hidden', subject: null});
  });

  test('six digits are a number where numbers are that short', () => {
    expect(parseSender('312345', ['AD']).subject?.value).toBe('+376312345');
  });

  test('emergency numbers depend on the region', () => {
    expect(parseSender('9-1-1', ['US']).is).toBe('emergency');
    expect(parseSender('999', ['GB']).is).toBe('emergency');
    expect(parseSender('999', ['US']).is).toBe('identified');
  });

  test('two SIMs make digits ambiguous only when they read differently', () => {
    expect(parseSender('0491570110', ['FR', 'AU'])).toMatchObject({
      is: 'ambiguous',
      readings: [{value: '+33491570110'}, {value: '+61491570110'}],
    });
    expect(parseSender('4155550132', ['US', 'CA', 'GB']).subject?.value).toBe(
      NUMBER,
    );
  });
});

describe('numbers in a text', () => {
  const found = (words: string, ...regions: string[]) =>
    textItem(words, null, regions).numbers.map(({value}) => value);

  test.each([
    'Ring (415) 555-0132.',
    'call4155550132now',
    'CALL4155550132',
    'Tel:+1 415 555 0132, open 9-5',
    'Ring ４１５－５５５－０１３２',
    'Ring 415\u200b555\u20110132',
    'After 5 415 555 0132 24 hours',
    'About your account. 415.555.0132',
    'Sent 01/09/2027 415-555-0132',
    'Ref 88213, ring 1-415-555-0132',
  ])('finds the number in %j', words => {
    expect(found(words, 'US')).toEqual([NUMBER]);
  });

  test.each([
    '415-555-0132 415-555-0133',
    '415 555 0132 415 555 0133',
    '4155550132/4155550133',
  ])('finds both of %j', words => {
    expect(found(words, 'US')).toEqual([NUMBER, '+14155550133']);
  });

  test.each([
    ['Order #4155550132 is on its way', 'US'],
    ['Tracking number: 4155550132', 'US'],
    ['Parcel 1Z4155550132', 'US'],
    ['Card 4155 5501 3200 0001', 'US'],
    ['You owe $4155550132', 'US'],
    ['See example.org/4155550132', 'US'],
    ['Write to 4155550132@example.org', 'US'],
    ['Your code is 32123456', 'DK'],
    ['32123456 is your sign-in code', 'DK'],
    ['See you on 20.12.2027', 'DK'],
    ['Use 30123456 to sign in', 'DE'],
  ])('finds none in %j', (words, region) => {
    expect(found(words, region)).toEqual([]);
  });

  test('takes no guess between two SIMs', () => {
    expect(found('Ring 0491 570 110', 'AU')).toEqual(['+61491570110']);
    expect(found('Ring 0491 570 110', 'FR', 'AU')).toEqual([]);
  });
});

test.each([', ', '; ', ' / '])(
  'two numbers joined by %j are refused, not read as the first',
  separator => {
    expect(parseNumber(`4155550132${separator}4155550133`, 'US')).toEqual({
      problem: 'invalidNumber',
    });
  },
);
