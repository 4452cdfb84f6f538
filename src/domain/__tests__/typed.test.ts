import {MAX_CHECK_LENGTH, parseBlocklistEntry, parseTyped} from '../typed';

describe("Scam Check's box", () => {
  test.each([
    [' (415) 555-0132\n', 'number'],
    ['tel:+14155550132', 'number'],
    ['415.555.0132', 'number'],
    ['911', 'number'],
    ['72468', 'sender'],
    ['Courier365', 'sender'],
    ['refunds@example.com', 'sender'],
    ['example.com', 'link'],
    ['parcel.it', 'link'],
    ['example [.] com', 'link'],
    ['203.0.113.9', 'link'],
    ['https://example.org/?u=https://example.com', 'link'],
    ['example.org,example.com', 'text'],
    ['Tap:example.com', 'text'],
    ['example.org, example.com', 'text'],
    ['Hello, Amazon', 'text'],
    ['thanks, mom', 'text'],
    ['415 555 0132\n(202) 555-0150', 'text'],
    ['4155550132, 2025550150', 'text'],
    ['Note: ring 415 555 0132', 'text'],
    ['a '.repeat(MAX_CHECK_LENGTH / 2), 'text'],
  ])('reads case %# as a kind of its own', (typed, kind) => {
    expect(parseTyped(typed, 'US')).toMatchObject({value: {kind}});
  });

  test.each([
    ['www.parcel-fees,com', 'www.parcel-fees.com'],
    ['parcel-fees. Com', 'parcel-fees.com'],
    ['www.amazon. com', 'www.amazon.com'],
    ['www. example. co. uk/pay', 'www.example.co.uk/pay'],
    ['https://example. org/pay', 'example.org/pay'],
    ['1-800-MEDICARE', '800 633 4227'],
    ['+1 800 FLOWERS', '800 356 9377'],
    ['1-877-ftc-help', '877 382 4357'],
  ])('reads %j as %j', (typed, clean) => {
    expect(parseTyped(typed, 'US')).toEqual(parseTyped(clean, 'US'));
  });

  test.each([
    ['Call 1-800-MEDICARE today', [{value: '+18006334227'}]],
    ['It costs 1 800 dollars today', []],
  ])('finds the spelt numbers in %j', (typed, numbers) => {
    expect(parseTyped(typed, 'US')).toMatchObject({value: {numbers}});
  });

  test.each([
    ['empty', ' \u200b\n'],
    ['invalidNumber', '00000'],
    ['invalidNumber', '+1 415 555'],
    ['invalidNumber', '415-555-O132'],
    ['invalidNumber', '1-800-555-O132'],
    ['missingAreaCode', '555-0132'],
    ['invalidLink', 'https://'],
    ['unsupportedScheme', 'ftp://example.com/a'],
    ['tooLong', 'a'.repeat(MAX_CHECK_LENGTH + 1)],
  ])('says %s', (problem, typed) => {
    expect(parseTyped(typed, 'US')).toEqual({problem});
  });
});

describe("the Blocklist's box", () => {
  test.each([
    ['415 555 0132', 'number', '+14155550132'],
    ['Ring 415 555 0132', 'number', '+14155550132'],
    ['https://pay.Example.com/a', 'domain', 'example.com'],
    [
      'https://example.org/r?u=https%3A%2F%2Fexample.com',
      'domain',
      'example.com',
    ],
    ['bit.ly', 'domain', 'bit.ly'],
    ['724 68', 'sender', '72468'],
    ['Prize  Desk', 'sender', 'prize desk'],
    ['Refunds@example.com', 'sender', 'refunds@example.com'],
  ])('reads %j', (typed, kind, value) => {
    expect(parseBlocklistEntry(typed, 'US')).toEqual({value: {kind, value}});
  });

  test.each([
    ['911', 'emergencyNumber'],
    ['sites.google.com', 'sharedHost'],
    ['bit.ly/a1', 'sharedHost'],
    ['example.org example.com', 'invalidEntry'],
    ['4155550132, 2025550150', 'invalidEntry'],
    ['???', 'invalidEntry'],
    ['', 'invalidEntry'],
    ['555-0132', 'missingAreaCode'],
  ])('refuses %j', (typed, problem) => {
    expect(parseBlocklistEntry(typed, 'US')).toEqual({problem});
  });
});
