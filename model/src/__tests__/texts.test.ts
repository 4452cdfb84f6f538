import fc from 'fast-check';
import {findLinks} from '../../training/findLinks';
import {isNamedIn} from '../naming';
import {plainLetters} from '../plainLetters';
import {tokensOf} from '../tokens';
import {scoreText} from './subjects';

const SEEDED = {seed: 6, numRuns: 100};

const SCAMS = [
  'Your account is locked. Verify your password now: https://example.net/u',
  'We could not deliver your parcel, the address is invalid. Update your details at https://parcel-desk.example/a',
  'Unpaid toll on your record. Pay immediately to avoid a penalty: https://roadbill.example/t/81',
  'Congratulations, you have won £5,000! Call 0909 879 0123 to claim your prize',
  'Hi mum, I broke my phone so this is my new number. I need to pay a bill urgently, can you transfer £400?',
  'Su tarjeta ha sido suspendida. Verifique sus datos en https://clientes-aviso.example/es',
  'Hi, I recruit for a remote part time job that pays $400 daily, no experience needed. Message me on WhatsApp +1 202 555 0143',
  'Mamá, perdí mi móvil y este es mi número nuevo. Tengo que pagar algo urgente, ¿me puedes transferir 600?',
];
const GENUINE = [
  '905517 is your Harbor Bank sign-in code. Do not share it with anyone.',
  'Harbor Bank: did you spend $61.20 at Corner Fuel with card ending 4410? Reply YES or NO.',
  'Your UPS parcel arrives today by 7pm. Follow it at https://www.ups.com/track?n=1Z55',
  'Oak Clinic: your appointment is on Monday at 9:30am. Reply C to confirm.',
  'Mum, the train is late. Start dinner without me x',
  'Try https://example.org, or else (https://example.net).',
  'Tu pedido está en reparto y llegará hoy antes de las 14:00.',
  'Hola abuela, llegamos el sábado a mediodía.',
  'Привет, я буду дома в семь.',
  '',
];
const FILLER =
  'We walked along the river after lunch and the children fed the ducks. ';

const LOOK_ALIKES: Record<string, string> = {
  a: '\u0430',
  c: '\u0441',
  e: '\u0435',
  o: '\u03bf',
  p: '\u0440',
};
const DISGUISES: ((letter: string) => string)[] = [
  letter => letter,
  letter => LOOK_ALIKES[letter] ?? letter,
  letter => String.fromCodePoint(letter.charCodeAt(0) + 0xfee0),
  letter => String.fromCodePoint(letter.charCodeAt(0) - 97 + 0x1d41a),
  letter => `${letter}\u0301`.normalize(),
  letter => `${letter}\u200b`,
];

test.each(SCAMS)('flags %j', text => {
  expect(scoreText(text)).toBeGreaterThanOrEqual(0.5);
});

test.each(GENUINE)('passes %j', text => {
  expect(scoreText(text)).toBeLessThan(0.5);
});

test('a brand’s notice is worse when its link leads elsewhere', () => {
  const notice = 'PayPal: we noticed a new sign-in. Review it at';
  expect(scoreText(`${notice} https://paypal.com/activity`)).toBeLessThan(0.5);
  expect(
    scoreText(`${notice} https://paypal-review.example/activity`),
  ).toBeGreaterThanOrEqual(0.5);
});

test.each([
  [
    'Your protection plan renewed for $419.99. If you did not authorize this, call 1-888-555-0140 immediately for a refund.',
    'Your protection plan renewed for $41.99. Thanks for staying with us. Your receipt is in the app.',
  ],
  [
    'Norma, something is waiting for you: https://x7qk2.example/Lp81xTq',
    'Norma, your table is waiting for you at the Fig Tree: https://figtree.example/Lp81xTq',
  ],
  [
    'Your bank profile is restricted. Complete the form to restore it: https://bit.ly/made-up-1',
    'Birch Surgery: please complete the form before your appointment: https://bit.ly/made-up-1',
  ],
])('tells %j from its genuine twin', (scam, genuine) => {
  expect(scoreText(scam)).toBeGreaterThanOrEqual(0.5);
  expect(scoreText(genuine)).toBeLessThan(0.5);
});

test.each(['', 'This is the bike I told you about', 'Look what I found'])(
  'passes an unfamiliar but ordinary site shared with %j',
  words => {
    for (const address of [
      'shop.green-cycles.example/item.php?id=41',
      'radio24.example',
      'townnews.example/2026/05/bridge-reopens',
    ]) {
      expect(scoreText(`${words} https://${address}`)).toBeLessThan(0.5);
    }
  },
);

test('a flood of ordinary links does not hide an imitation', () => {
  const notice = 'PayPal: we noticed a new sign-in. Review it at';
  const imitation = 'https://paypal-review.example/activity';
  const flood = 'https://townnews.example/sport '.repeat(60);
  expect(scoreText(`${notice} ${flood}${imitation}`)).toBe(
    scoreText(`${notice} ${imitation}`),
  );
});

test('adding a link never lowers a score', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SCAMS, ...GENUINE),
      fc.stringMatching(/^[a-z][a-z0-9]{2,12}\.(com|top|de)\/[a-z0-9]{0,8}$/),
      (text, address) => {
        expect(scoreText(`${text} https://${address}`)).toBeGreaterThanOrEqual(
          scoreText(text),
        );
      },
    ),
    SEEDED,
  );
});

test.each([
  ['harborbank', true],
  ['hrbr', true],
  ['harborhome', true],
  ['harboraccountcentre', false],
  ['lakeside', false],
])('whether "Harbor Bank" names %s is %s', (name, isNamed) => {
  expect(isNamedIn(['from', 'harbor', 'bank'], name)).toBe(isNamed);
});

test('disguised letters read as plain ones and never lower a score', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SCAMS, ...GENUINE),
      fc.array(fc.constantFrom(...DISGUISES), {minLength: 1}),
      (text, disguises) => {
        const disguised = text.replace(/[a-z]/g, (letter, at) =>
          disguises[at % disguises.length](letter),
        );
        expect(plainLetters(disguised)).toBe(plainLetters(text));
        expect(scoreText(disguised, findLinks(text))).toBeGreaterThanOrEqual(
          scoreText(text),
        );
      },
    ),
    SEEDED,
  );
});

test('a capital I inside a word reads as the l that it imitates', () => {
  expect(plainLetters('PayPaI: I faiIed, eBAY myID')).toBe(
    'paypal: i failed, ebay myid',
  );
});

test('an advert is read with its small print', () => {
  expect(
    scoreText(
      'Congratulations, you are eligible for a cash loan of up to $9,000! Claim it today and receive your funds in minutes. ' +
        'Open the app, choose Loans and pick your monthly instalments, or ask at your nearest branch. Interest from 9% APR, subject to status. Terms apply. Reply STOP to opt out.',
    ),
  ).toBeLessThan(0.5);
});

test('filler on either side does not hide a scam', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SCAMS),
      fc.nat(140),
      fc.nat(140),
      (scam, before, after) => {
        const padded = `${FILLER.repeat(before)}${scam} ${FILLER.repeat(after)}`;
        expect(scoreText(padded)).toBeGreaterThanOrEqual(0.5);
      },
    ),
    SEEDED,
  );
});

test('length alone raises no alarm', () => {
  expect(scoreText(FILLER.repeat(280))).toBeLessThan(0.5);
});

test('any text scores from 0 to 1', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', size: 'large'}), text => {
      expect(scoreText(text)).toBeGreaterThanOrEqual(0);
      expect(scoreText(text)).toBeLessThanOrEqual(1);
    }),
    SEEDED,
  );
});

test.each(['2025550143', '202-555-0143', '(202) 555-0143', '202 555 0143'])(
  'reads %s as one phone number',
  number => {
    expect(
      tokensOf({kind: 'text', text: `Call ${number}.`, links: []}),
    ).toEqual(['call', '_phone']);
  },
);
