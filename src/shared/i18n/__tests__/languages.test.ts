import {en} from '../en';
import {es} from '../es';
import {languageOf, regionOf} from '../locale';

function flatten(tree: object, path = ''): Array<[string, string]> {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
}

const english = new Map(flatten(en));
const spanish = new Map(flatten(es).filter(([key]) => !key.endsWith('_many')));

// A singular may spell its count out.
const placeholders = (text = '') =>
  [...new Set(text.match(/\{\{\w+/g))]
    .filter(name => name !== '{{count')
    .sort();

test('English and Spanish have the same keys', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('every translation has words and the same placeholders', () => {
  for (const [key, text] of english) {
    expect([key, spanish.get(key)?.trim()]).not.toEqual([key, '']);
    expect([key, placeholders(spanish.get(key))]).toEqual([
      key,
      placeholders(text),
    ]);
  }
});

test('every singular has a plural', () => {
  const singulars = [...english.keys()].filter(key => key.endsWith('_one'));
  expect(singulars.length).toBeGreaterThan(0);
  expect(
    singulars.filter(key => !english.has(key.replace(/_one$/, '_other'))),
  ).toEqual([]);
});

test.each([
  ['en-GB', 'en', 'GB'],
  ['es_MX', 'es', 'MX'],
  ['es-419', 'es', undefined],
  ['zh-Hant-TW', 'en', 'TW'],
])('the locale %s starts in %s with region %s', (locale, language, region) => {
  expect([languageOf(locale), regionOf(locale)]).toEqual([language, region]);
});
