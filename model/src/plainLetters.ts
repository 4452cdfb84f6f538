import {lazy} from './lexicon/lists';

/** Cyrillic, Greek, Armenian and phonetic letters that pass for each Latin one. */
const LOOK_ALIKES = {
  a: 'аАαΑɑᴀ',
  b: 'вВЬьβΒʙ',
  c: 'сСςᴄ',
  d: 'ԁԀᴅđĐ',
  e: 'еЕεΕᴇєҽ',
  f: 'ꜰƒϜ',
  g: 'ɡɢԌց',
  h: 'һҺнНΗʜհ',
  i: 'іІιΙıɪɩӀ',
  j: 'јЈϳͿᴊȷ',
  k: 'кКκΚᴋ',
  l: 'ӏʟłŁ',
  m: 'мМΜᴍ',
  n: 'пηΝɴո',
  o: 'оОοΟσᴏօՕøØ',
  p: 'рРρΡᴘ',
  q: 'ԛԚ',
  r: 'гʀ',
  s: 'ѕЅꜱ',
  t: 'тТτΤᴛ',
  u: 'υμսᴜ',
  v: 'νѵѴᴠ',
  w: 'ԝԜѡωᴡ',
  x: 'хХχΧ',
  y: 'уУүҮγΥʏ',
  z: 'Ζᴢ',
};

const NOT_ASCII = /[\u0080-\uffff]/;
const MAYBE_LOOK_ALIKE = /[\u00d8-\u0587\u1d00-\u1d22\ua730\ua731]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/g;
// Normalising would turn these c shapes into an ordinary sigma.
const LUNATE_SIGMA = /[\u03f2\u03f9]/g;
const CAPITAL_I_FOR_L = /([a-z])I(?![A-Z])/g;
const DISGUISE =
  /[a-z][\u0370-\u052f]|[\u0370-\u052f][a-z]|[a-z][\u200b-\u200d\u2060\ufeff][a-z]/;

const latinFor = lazy(
  () =>
    new Map(
      Object.entries(LOOK_ALIKES).flatMap(([latin, others]) =>
        others.split('').map(other => [other, latin] as const),
      ),
    ),
);

/** The text in lower case, with every disguised letter in its plain form. */
export function plainLetters(text: string): string {
  const latin = NOT_ASCII.test(text) ? latinLetters(text) : text;
  return latin.replace(CAPITAL_I_FOR_L, '$1l').toLowerCase();
}

function latinLetters(text: string): string {
  const latin = latinFor();
  return text
    .replace(LUNATE_SIGMA, 'c')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replace(INVISIBLE, '')
    .replace(MAYBE_LOOK_ALIKE, letter => latin.get(letter) ?? letter);
}

/** Whether a word mixes alphabets or hides a mark, which honest writing doesn't. */
export function isDisguised(text: string): boolean {
  return DISGUISE.test(text);
}
