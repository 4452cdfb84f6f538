const NOT_ASCII = /[^\0-~]/;
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const DASHES = /[\p{Pd}\u2212\u2043]/gu;

export function isAscii(text: string): boolean {
  return !NOT_ASCII.test(text);
}

export function withoutInvisibles(text: string): string {
  return isAscii(text) ? text : text.replace(INVISIBLE, '');
}

/** Unicode encodes every script's digits as a run from zero to nine. */
function latinDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero -= 1;
  }
  return String((code - zero) % 10);
}

/** Wide and styled characters, other scripts' digits and every dash in their ASCII forms. */
export function plainForms(text: string): string {
  return isAscii(text)
    ? text
    : withoutInvisibles(text)
        .normalize('NFKC')
        .replace(FOREIGN_DIGITS, latinDigit)
        .replace(DASHES, '-');
}

/** A loop, because a pattern anchored at the end takes quadratic time. */
export function trimEnd(text: string, characters: string): string {
  let end = text.length;
  while (end > 0 && characters.includes(text.charAt(end - 1))) {
    end -= 1;
  }
  return text.slice(0, end);
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}
