import fc from 'fast-check';
import {readListings} from '../import/readListings';

const HEADER = 'Organization name,Domain name,Phone';
const ROWS = [
  ['Organization name', 'Suborganization name', 'Domain name', 'Phone'],
  ['"Harbor Bank, Inc."', 'Cards', 'harborbank.example', '202-555-0100'],
  ['Clínica Sol', '', 'clinicasol.example', ''],
  ['Town Hall', '', '', '(202) 555-0142'],
];
const saved = (separator = ',', lineEnd = '\n', rows = ROWS) =>
  rows.map(cells => cells.join(separator)).join(lineEnd);
const read = (...lines: string[]) => readListings(lines.join('\n'), 'US');

test.each([
  ['commas', saved()],
  ['semicolons', saved(';')],
  ['semicolons and a bare comma', saved(';').replaceAll('"', '')],
  ['tabs', saved('\t')],
  ['spaces after commas', saved(', ')],
  ['CRLF', saved(',', '\r\n')],
  ['CR', saved(',', '\r')],
  ['blank rows', `${saved(',', '\n\n,,,\n  \n')}\n\n`],
  ['a title', `sep=;\nOur "best" contacts, by phone\n\n${saved(';')}`],
  [
    'other letter case',
    saved().replace(/^.*|\w+\.example/g, text => text.toUpperCase()),
  ],
  [
    'other headings',
    saved().replace(/^.*/, 'Organisation,Unit,Website,Telephone'),
  ],
  [
    'reversed columns',
    saved(
      ',',
      '\n',
      ROWS.map(cells => [...cells].reverse()),
    ),
  ],
  ['separate accents', saved().normalize('NFD')],
  [
    'whole addresses',
    saved().replace(/\w+\.example/g, 'https://www.$&/contact'),
  ],
  ['a line break in a name', saved().replace('Bank, Inc', 'Bank,\nInc')],
])('a file with %s gives the same records', (_, text) => {
  expect(read(text)).toEqual({
    accepted: 3,
    rejected: 0,
    remarks: [],
    listings: [
      {
        kind: 'domain',
        value: 'harborbank.example',
        organisation: 'Harbor Bank, Inc.',
      },
      {
        kind: 'number',
        value: '+12025550100',
        organisation: 'Harbor Bank, Inc.',
      },
      {
        kind: 'domain',
        value: 'clinicasol.example',
        organisation: 'Clínica Sol',
      },
      {kind: 'number', value: '+12025550142', organisation: 'Town Hall'},
    ],
  });
});

test.each([
  ['Shop,,555-0162', 'has no area code'],
  ['Shop,,2.02556E+09', 'is not a valid phone number in US'],
  ['Shop,shop.example,none', 'is not a valid phone number'],
  ['Shop,bit.ly,', 'shared host'],
  ['Shop,https://sites.google.com/view/shop,', 'shared host'],
  ['Shop,facebook.com/shop,', 'shared host'],
  ['Shop,"a.example,b.example",', 'is not one web address'],
  ['Shop,info@shop.example,', 'is not one web address'],
  ['Shop,n.a.,', 'is not one web address'],
  [',shop.example,', 'the organisation is empty'],
  [`${'x'.repeat(201)},shop.example,`, 'over 200 characters'],
  ['Shop', 'no domain or phone number'],
  ['"Shop,shop.example,', 'a quotation mark is not closed'],
])(
  'bad row %# is named by line and cause, and its neighbours go in',
  (row, cause) => {
    const result = read(
      'Title',
      HEADER,
      '"A\nCo",a.example,',
      '',
      row,
      'B,b.example,',
      '"C, Inc",c.example,',
    );
    expect(result).toMatchObject({accepted: 3, rejected: 1});
    expect(result.remarks).toEqual([
      expect.stringMatching(`^Line 6 rejected: .*${cause}`),
    ]);
    expect(result.listings.map(each => each.organisation)).toEqual([
      'A Co',
      'B',
      'C, Inc',
    ]);
  },
);

test('a second owner and a widened subdomain are pointed out', () => {
  const result = read(
    HEADER,
    'A,a.example,',
    'A,a.example,',
    'B,a.example,',
    'C,shop.mall.example,',
  );
  expect(result.remarks).toEqual([
    'Line 4 accepted, but a.example keeps its first owner, "A"',
    'Line 5 accepted, but shop.mall.example verifies the whole of mall.example',
  ]);
  expect(result.listings).toHaveLength(2);
});

test('other headings and another region can be named', () => {
  const text = 'Who,Ring\nLibrary,020 7946 0958';
  expect(() => read(text)).toThrow('--organisation-column');
  expect(
    readListings(text, 'GB', {organisation: 'who', phone: 'RING'}).listings,
  ).toEqual([
    {kind: 'number', value: '+442079460958', organisation: 'Library'},
  ]);
  expect(() => readListings(saved(), 'US', {phone: 'Mobile'})).toThrow(
    '"Mobile"',
  );
});

test('no junk line stops the file or costs the row above it', () => {
  const junk = fc.string({
    unit: fc.constantFrom('"', ',', ' ', 'é', '\0', '\t', '\n'),
  });
  fc.assert(
    fc.property(junk, line => {
      expect(read(HEADER, 'A,a.example,', line).accepted).toBe(1);
    }),
    {seed: 4, numRuns: 500},
  );
});
