import {DAY, HOUR} from '@kithbell/contract/time';
import {en} from '../../i18n/en';
import {es} from '../../i18n/es';
import {tipForTopic, tipOfTheDay, tipsFor} from '../catalogue';

const NOON = new Date(2027, 0, 9, 12).getTime();

test('an adult has at least 24 tips, and every tip is one to three sentences', () => {
  expect(tipsFor('adult').length).toBeGreaterThanOrEqual(24);
  const tips = [en, es].flatMap(language => Object.values(language.tips.tip));
  for (const {text} of tips) {
    expect(text).toMatch(/^(?:[^.]+\.){1,3}$/);
  }
});

test("a child is never sent to an adult's tip", () => {
  expect(tipForTopic('bank', 'adult')).toBe('safeAccount');
  expect(tipsFor('child')).not.toContain('safeAccount');
  expect(tipsFor('child')).toContain(tipForTopic('bank', 'child'));
});

test('the tip of the day stays all day, even once it is read', () => {
  const id = tipOfTheDay('adult', {}, NOON - 11 * HOUR);
  expect(tipOfTheDay('adult', {[id]: NOON}, NOON + 11 * HOUR)).toBe(id);
});

test.each(['adult', 'child'] as const)(
  'reading one a day takes the %s through every tip, and then they go round again',
  reader => {
    const all = tipsFor(reader);
    const doneAt: Record<string, number> = {};
    all.forEach((_, day) => {
      const now = NOON + day * DAY;
      doneAt[tipOfTheDay(reader, doneAt, now)] = now;
    });
    expect(Object.keys(doneAt).sort()).toEqual([...all].sort());
    expect(tipOfTheDay(reader, doneAt, NOON + 40 * DAY)).not.toBe(
      tipOfTheDay(reader, doneAt, NOON + 41 * DAY),
    );
  },
);
