import {call, text, verdictOn, type World} from './evidence';

const ADDRESS = 'support@mail.parcel-fees.example';
const LISTED_SITE: World = {'parcel-fees.example': {watchListed: true}};

test.each([
  ['alone', call(ADDRESS)],
  ['as the sender', text('See you at six', ADDRESS)],
  ['in the words', text(`Write to ${ADDRESS}`)],
])('an address at a scam site is Suspicious %s', (_, item) => {
  expect(verdictOn(item).verdict).toBe('unknown');
  expect(verdictOn(item, LISTED_SITE)).toMatchObject({
    verdict: 'suspicious',
    reasons: ['addressAtScamSite'],
    sources: ['community'],
    target: {value: ADDRESS},
  });
});

test("what is known of an address outweighs its site's name", () => {
  const world = {...LISTED_SITE, [ADDRESS]: {markedSafe: true}};
  expect(verdictOn(call(ADDRESS), world).verdict).toBe('safe');
});

test('a verified site does not vouch for an address, which can be forged', () => {
  const world = {'parcel-fees.example': {owner: 'Parcels'}};
  expect(verdictOn(call(ADDRESS), world).verdict).toBe('unknown');
});
