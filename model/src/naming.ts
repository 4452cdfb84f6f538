const SHORTEST_LEADING_WORD = 5;
const LONGEST_ENDING = 6;

/** Whether a domain is made from a message's words, as `chwy` and `chewyhome` are from "Chewy". */
export function isNamedIn(wording: readonly string[], name: string): boolean {
  const letters = name.replace(/-/g, '');
  const wordCount = letters.length > 4 ? 3 : 1;
  return (
    letters.length >= 3 &&
    wording.some(
      (word, at) =>
        word[0] === letters[0] &&
        (abbreviates(letters, wording.slice(at, at + wordCount).join('')) ||
          lengthens(letters, word)),
    )
  );
}

function abbreviates(short: string, full: string): boolean {
  let at = 0;
  return short
    .split('')
    .every(letter => (at = full.indexOf(letter, at) + 1) > 0);
}

function lengthens(name: string, word: string): boolean {
  return (
    word.length >= SHORTEST_LEADING_WORD &&
    name.length - word.length <= LONGEST_ENDING &&
    name.startsWith(word)
  );
}
