import {DAY} from '@kithbell/contract/time';
import {call, text, verdictOn} from '../../../domain/__tests__/evidence';
import {dateWords} from '../../format/dateWords';
import {createI18n} from '../createI18n';
import {
  describeFreshness,
  describeReasons,
  describeSources,
} from '../describeVerdict';

const CALLER = '+14155550132';
const {t} = createI18n('en');
const dates = dateWords(t, 'en', 9 * DAY);

test.each([
  [
    {scam: 12, safe: 1},
    "12 families reported this as a scam, 1 said it's safe.",
  ],
  [{scam: 1}, '1 family reported this as a scam.'],
  [{safe: 2}, "2 families said it's safe, and none reported a scam."],
  [{}, "No warning signs found, but we can't confirm who this is."],
])('%j reads as %j', (facts, sentence) => {
  expect(
    describeReasons(t, verdictOn(call(CALLER), {[CALLER]: facts}), dates),
  ).toEqual([sentence]);
});

test("a text's reasons name the part that each is about", () => {
  const result = verdictOn(text('Ring 415 555 0132'), {[CALLER]: {scam: 9}});
  expect(describeReasons(t, result, dates, 'US')).toEqual([
    '(415) 555-0132: 9 families reported this as a scam.',
  ]);
  expect(describeSources(t, result)).toBe('Source: community');
});

test('a record gives its owner, source and date, and an old answer its age', () => {
  const result = verdictOn(call(CALLER), {[CALLER]: {owner: 'Harbor Bank'}});
  const reputation = result.parts[0].reputation!;
  expect(describeFreshness(t, result, dates)).toBeNull();

  Object.assign(reputation, {stale: true});
  Object.assign(reputation.entry!, {
    verifiedSource: 'the bank register',
    verifiedAt: new Date(2026, 11, 3).getTime(),
  });
  expect(describeReasons(t, result, dates)[0]).toBe(
    'It belongs to Harbor Bank, verified on December 3, 2026 from the bank register.',
  );
  expect(describeFreshness(t, result, dates)).toMatch(/^Stale: .* 9 days ago/);
});

test('an offline check with no saved answer says what it could not look at', () => {
  const result = verdictOn(call(CALLER), {[CALLER]: {}});
  result.parts[0].reputation = null;
  expect(describeFreshness(t, {...result, offline: true}, dates)).toMatch(
    /records couldn't be reached/,
  );
});
