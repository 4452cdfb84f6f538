const KEYS = '22233344455566677778889999';
const LOCAL_DIGITS = 7;
/** Only North American toll-free numbers are commonly spelt. */
const SPELT_NUMBER =
  /\b(1[-. ]?8([03-8])\2)([-. ])([a-z\d](?:-?[a-z\d]){6,11})\b/gi;

function keyOf(letter: string): string {
  return KEYS.charAt(parseInt(letter, 36) - 10);
}

/** Puts the digits that a keypad dials in place of words such as 1-800-MEDICARE. */
export function withKeypadDigits(text: string): string {
  return text.replace(
    SPELT_NUMBER,
    (whole: string, start: string, _: string, gap: string, word: string) => {
      // After a space, a word in lower case is prose: 1 800 dollars.
      if (!(gap === ' ' ? /[A-Z]{3}/ : /[a-z]{3}/i).test(word)) {
        return whole;
      }
      const local = word.replace(/-/g, '').slice(0, LOCAL_DIGITS);
      return start + gap + local.replace(/[a-z]/gi, keyOf);
    },
  );
}
