import {tipsFor} from '../../tips/catalogue';
import {createI18n, translatorFor} from '../createI18n';
import {en} from '../en';
import enChild from '../en/child.json';
import {es} from '../es';
import esChild from '../es/child.json';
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

describe("a child's words", () => {
  const SHOWN_TO_A_CHILD = [
    /^(activity|coverage|phoneNotices|protectionNotices)\./,
    /^alertNotices\.(own|answer)\./,
    /^check\.(?!sure|standing|realContact)/,
    /^common\.(?!field)/,
    /^errors\.(unexpected|unauthenticated|unavailable|rateLimited|saveFailed|alreadyInFamily)/,
    /^home\.(kid|emergency|signInLost|unlinked|status\.(off|partlyOff))\./,
    /^settings\.(kid\.|signOut\.(effect|canReturn|needsInvite))/,
    /^verdict\.(?!problem\.invalidEntry)/,
    new RegExp(`^tips\\.tip\\.(${tipsFor('child').join('|')})\\.`),
  ];
  const FORMAL =
    /\b(usted|sus? (familia|cuenta|conexión|sesión|banco|listas|datos)|inténtelo)\b|(^|[.,:] |\b(no|y|ni|nunca|primero|después) )(abra|active|añada|cierre|comparta|conteste|cuelgue|elija|envíe|escriba|espere|libere|llame|permita|pida|ponga|responda|revise|tenga|toque|trate|use)\b/i;

  function formalKeys(mode: 'full' | 'kid') {
    const t = translatorFor(createI18n('es'), mode);
    return [...spanish.keys()].filter(
      key =>
        SHOWN_TO_A_CHILD.some(area => area.test(key)) && FORMAL.test(t(key)),
    );
  }

  test('each rewords a string that exists, with its placeholders', () => {
    for (const [key, text] of [...flatten(enChild), ...flatten(esChild)]) {
      expect([key, english.has(key), placeholders(text)]).toEqual([
        key,
        true,
        placeholders(english.get(key)),
      ]);
    }
  });

  test('what English rewords, Spanish does too', () => {
    for (const [key] of flatten(enChild)) {
      expect(esChild).toHaveProperty(key);
    }
  });

  test('Spanish says "usted" to an adult and never to a child', () => {
    expect(formalKeys('full')).toContain('verdict.nextStep.dontOpen');
    expect(formalKeys('kid')).toEqual([]);
  });

  test('the rest is what an adult reads, plurals included', () => {
    const t = translatorFor(createI18n('es'), 'kid');
    expect(t('common.time.daysAgo', {count: 2})).toBe('hace 2 días');
  });
});

test.each([
  ['en-GB', 'en', 'GB'],
  ['es_MX', 'es', 'MX'],
  ['es-419', 'es', undefined],
  ['zh-Hant-TW', 'en', 'TW'],
])('the locale %s starts in %s with region %s', (locale, language, region) => {
  expect([languageOf(locale), regionOf(locale)]).toEqual([language, region]);
});
