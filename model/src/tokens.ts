import {plainLetters} from './plainLetters';
import type {Text} from './subjects';

const PLAIN_WORD = /^[a-z]+$/;
const LINK_START = /https?:\/\/|www\./;
const BARE_LINK =
  /[a-z\d]\.([a-z]{2,10}\/[\w?#]|(com|net|org|gov|edu|info|co\.uk|xyz|top)\b)/;
const NAME_BREAK = /[^\w.-]|\.(?!\w)/;
const SPACED_PHONE = /\b(\d{3,5})\)? (\d{3,4})[ -]?(\d{3,4})\b/g;
const EMAIL = /\w@[\w-]+\./;
const PIECES =
  /[$£€₹₱]\d[\d,.]*|\d[\d,.:/-]*\d[a-z]*[$£€]?|call(?=\d)|[a-z\d]+|[!?%]/g;
const CURRENCY = /[$£€₹₱]|^(rs|inr|usd|gbp|eur|aud|php|aed|npr)\d*$|^p\d+$/;
const PENCE_RATE = /^\d{2,3}p(p?m|pw)?$|^ppm\d+$/;
const DIGIT_FOR_LETTER = /^(?=.{4,16}$)[a-z]*([01][a-z]+){1,3}$/;

export function mentionsLink(text: string): boolean {
  return [LINK_START, BARE_LINK].some(link => link.test(text.toLowerCase()));
}

function isBareLink(chunk: string, hosts: ReadonlySet<string>): boolean {
  return (
    BARE_LINK.test(chunk) ||
    (chunk.includes('.') &&
      chunk.split(NAME_BREAK).some(name => hosts.has(name)))
  );
}

/** A message's words in plain letters, without its links, and with numbers reduced to their kind. */
export function tokensOf({text, links}: Text): string[] {
  const hosts = new Set(links.map(link => link.host));
  const tokens: string[] = [];
  for (const chunk of plainLetters(text)
    .replace(/['’`]/g, '')
    .replace(SPACED_PHONE, '$1$2$3')
    .split(/\s+/)) {
    if (PLAIN_WORD.test(chunk)) {
      tokens.push(CURRENCY.test(chunk) ? '_money' : chunk);
      continue;
    }
    const linkAt = chunk.search(LINK_START);
    if (linkAt < 0 && EMAIL.test(chunk)) {
      tokens.push('_email');
    } else if (linkAt >= 0 || !isBareLink(chunk, hosts)) {
      const wording = linkAt < 0 ? chunk : chunk.slice(0, linkAt);
      wording.match(PIECES)?.forEach(piece => tokens.push(kindOf(piece)));
    }
  }
  return tokens;
}

function kindOf(piece: string): string {
  if (CURRENCY.test(piece)) {
    return '_money';
  }
  const digits = piece.replace(/\D/g, '');
  if (!digits) {
    return piece;
  }
  if (/^\d*x+\d+$/.test(piece)) {
    return '_masked';
  }
  if (PENCE_RATE.test(piece)) {
    return '_rate';
  }
  if (DIGIT_FOR_LETTER.test(piece)) {
    return piece.replace(/0/g, 'o').replace(/1/g, 'i');
  }
  if (/[a-z]/.test(piece)) {
    return /\d[ap]m$/.test(piece) ? '_time' : '_reference';
  }
  if (digits.length >= 10 && digits.length <= 13) {
    return /^0(9|87|70)\d{8,9}$/.test(digits) ? '_premium' : '_phone';
  }
  return piece.includes(':') ? '_time' : '_number';
}

/** Drops common English endings, so that "expires" and "expired" are one word. */
export function stemOf(token: string): string {
  return token.length > 4 ? token.replace(/(ing|ed|es|e|s)$/, '') : token;
}
