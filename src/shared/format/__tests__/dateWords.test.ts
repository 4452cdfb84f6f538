import {createI18n} from '../../i18n/createI18n';
import {dateWords} from '../dateWords';

const MINUTE = 60_000;
const now = new Date(2027, 2, 15, 0, 30).getTime();
const words = (language: 'en' | 'es') =>
  dateWords(createI18n(language).t, language, now);

it.each([
  [-5, 'just now', 'hace un momento'],
  [1, '1 minute ago', 'hace 1 minuto'],
  [150, '2 hours ago', 'hace 2 horas'],
  [9 * 24 * 60, '9 days ago', 'hace 9 días'],
  [39.5 * 24 * 60, 'on February 3, 2027', 'el 3 de febrero de 2027'],
])('words a time %d minutes back', (minutes, english, spanish) => {
  expect(words('en').ago(now - minutes * MINUTE)).toBe(english);
  expect(words('es').ago(now - minutes * MINUTE)).toBe(spanish);
});

it('counts days by the calendar, not by 24 hours', () => {
  expect(words('en').day(now + 24 * 60 * MINUTE)).toBe('Tomorrow');
  expect(words('en').day(now - 10 * MINUTE)).toBe('Today');
  expect(words('en').day(now - 40 * MINUTE)).toBe('Yesterday');
  expect(words('en').day(now - 26 * 60 * MINUTE)).toBe('March 13, 2027');
});
