import {VERDICTS} from '@kithbell/contract/vocabulary';
import {createModelScorer} from '@kithbell/model';
import fc from 'fast-check';
import {linkItem, senderItem, textItem} from '../items';
import {hostLink, parseLink} from '../links';
import {REGIONS, parseNumber} from '../numbers';
import {parseSender} from '../senders';
import {parseBlocklistEntry, parseTyped} from '../typed';
import {warns} from '../verdicts';
import {call, link, scoring, text, verdictOn} from './evidence';

fc.configureGlobal({seed: 20270109, numRuns: 200});

const model = createModelScorer();
const SENDER = '+14155550132';
const SITES = [
  'example.com',
  'example.org',
  'bank.example',
  'bit.ly',
  'usps-parcel-fee.top',
];

const facts = fc.record(
  {
    scam: fc.nat(20),
    safe: fc.nat(20),
    owner: fc.constant('Harbor Bank'),
    markedSafe: fc.boolean(),
    watchListed: fc.boolean(),
  },
  {requiredKeys: []},
);
const worlds = fc.dictionary(fc.constantFrom(SENDER, ...SITES), facts);
const score = fc.nat(100).map(percent => percent / 100);
const scorers = fc.oneof(
  fc.constant(model),
  fc.record({link: score, text: score}).map(scoring),
);
const site = fc.constantFrom(...SITES);
const sentences = fc
  .array(
    fc.oneof(
      site,
      fc.lorem({maxCount: 6}),
      fc.constantFrom(
        'Your account has been suspended.',
        'Confirm your card details today.',
        'Your parcel is held until you pay the fee.',
        'You have won a gift card, claim it now!',
        'See you at dinner.',
      ),
    ),
    {maxLength: 5},
  )
  .map(parts => parts.join(' '));

test('the Blocklist always wins', () => {
  fc.assert(
    fc.property(
      worlds,
      scorers,
      site,
      sentences,
      (world, scorer, domain, words) => {
        const blocking = (value: string) => ({
          ...world,
          [value]: {...world[value], blocked: true},
        });
        const verdicts = [
          verdictOn(call(SENDER), blocking(SENDER), scorer),
          verdictOn(text(words, SENDER), blocking(SENDER), scorer),
          verdictOn(link(`www.${domain}/a`), blocking(domain), scorer),
          verdictOn(
            text(`${words} ${domain}`, SENDER),
            blocking(domain),
            scorer,
          ),
        ].map(({verdict}) => verdict);
        expect(verdicts).toEqual(['scam', 'scam', 'scam', 'scam']);
      },
    ),
  );
});

test('adding a link never makes a Scam or Suspicious text milder', () => {
  const from = fc.constantFrom(SENDER, undefined);
  fc.assert(
    fc.property(
      worlds,
      scorers,
      site,
      sentences,
      from,
      (world, scorer, domain, words, sender) => {
        const before = verdictOn(text(words, sender), world, scorer);
        fc.pre(warns(before));
        const added = `https://${domain}/help`;
        for (const longer of [
          `${words} ${added}`,
          `${added} ${words}`,
          words.replace('. ', `. ${domain} `),
        ]) {
          const after = verdictOn(text(longer, sender), world, scorer);
          expect(VERDICTS.indexOf(after.verdict)).toBeGreaterThanOrEqual(
            VERDICTS.indexOf(before.verdict),
          );
        }
      },
    ),
    {numRuns: 500},
  );
});

test('no input throws', () => {
  const pieces = fc.constantFrom(
    ...'https:// http: www. .com xn-- @ . 。 / \\ ? & = % %25 %ff [ ] : + 00 415 555 0132 ( ) - tel: __proto__ \ud800 \u202e'.split(
      ' ',
    ),
    ' ',
  );
  const inputs = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: pieces, maxLength: 30}),
    fc.webUrl({withQueryParameters: true}),
  );
  fc.assert(
    fc.property(
      inputs,
      fc.constantFrom('', 'ZZ', ...REGIONS),
      (input, region) => {
        const sender = parseSender(input, [region]);
        const typed = parseTyped(input, region);
        const host = hostLink(input);
        const items = [
          senderItem(sender),
          textItem(input, sender, [region]),
          ...('value' in typed ? [typed.value] : []),
          ...(host ? [linkItem(host)] : []),
        ];
        for (const parsed of [
          parseNumber(input, region),
          parseLink(input),
          parseBlocklistEntry(input, region),
        ]) {
          expect(Object.keys(parsed)).toHaveLength(1);
        }
        for (const item of items) {
          const {score: given} = verdictOn(item, {}, model);
          expect(given >= 0 && given <= 1).toBe(true);
        }
      },
    ),
    {numRuns: 800},
  );
});

describe('with the release model', () => {
  test.each([
    'Leo passed his M.Sc. exams.It means we can all celebrate',
    'Your Harbor Bank verification code is 771204. Do not share it with anyone.',
  ])('%j gives no warning', words => {
    expect(verdictOn(text(words), {}, model)).toMatchObject({
      verdict: 'unknown',
      target: null,
    });
  });

  test('look-alike letters never lower a score', () => {
    const plain =
      'Your card is suspended. Confirm your passcode at https://example.com/c';
    const disguised = plain.replace(/^.* at/, words =>
      words.replaceAll('o', '\u043e').replaceAll('a', '\u0430'),
    );
    expect(verdictOn(text(disguised), {}, model).score).toBeGreaterThanOrEqual(
      verdictOn(text(plain), {}, model).score,
    );
  });
});
