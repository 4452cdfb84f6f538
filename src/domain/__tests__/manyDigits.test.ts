import {textItem} from '../items';
import {text, verdictOn} from './evidence';

const BANK = '+18005550100';
const WORLD = {[BANK]: {owner: 'Harbor Bank'}, '+14155550132': {scam: 12}};

const rows = (count: number, row: (n: number) => string) =>
  Array.from({length: count}, (_, n) => row(n)).join('\n');
const FIGURES = rows(75, n => `${100 + n} 11 12 13 14 15 16 17`);

test.each([150, 1500])('reads all of a list of %i phone numbers', count => {
  const item = text(rows(count, n => `(202) 555 ${1000 + n}`));
  expect(item.numbers).toHaveLength(count);
  expect(item.tooManyDigits).toBe(false);
});

test('says when digits were left unread, and does not call the text Safe', () => {
  expect(verdictOn(text(FIGURES.slice(0, 240), BANK), WORLD).verdict).toBe(
    'safe',
  );
  expect(verdictOn(text(FIGURES, BANK), WORLD)).toMatchObject({
    verdict: 'unknown',
    reasons: ['tooManyDigits'],
  });
});

test.each([[['US']], [['GB', 'US']]])(
  'a table of figures does not hide the scam number after it, with SIMs from %j',
  regions => {
    const item = textItem(`${FIGURES}\nCall 415 555 0132`, null, regions);
    expect(item.tooManyDigits).toBe(true);
    expect(verdictOn(item, WORLD).verdict).toBe('scam');
  },
);
