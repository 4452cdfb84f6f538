import {entriesOf, lazy} from './lexicon/lists';

/** Shorter words count only alone: "groups" doesn't name UPS, nor "purchase" Chase. */
const SHORTEST_EMBEDDED = 6;

/** Finds a list's words in run-together text such as a host name. */
export function wordFinder(list: string): (text: string) => string[] {
  const index = lazy(() => {
    const byStart = new Map<string, string[]>();
    for (const word of entriesOf(list)) {
      const start = word.slice(0, SHORTEST_EMBEDDED);
      byStart.set(start, [...(byStart.get(start) ?? []), word]);
    }
    return byStart;
  });

  return text => {
    if (!text) {
      return [];
    }
    const byStart = index();
    const found = (text.match(/[a-z]+/g) ?? []).filter(
      run => run.length < SHORTEST_EMBEDDED && byStart.has(run),
    );
    for (let at = 0; at + SHORTEST_EMBEDDED <= text.length; at++) {
      const word = byStart
        .get(text.slice(at, at + SHORTEST_EMBEDDED))
        ?.find(candidate => text.startsWith(candidate, at));
      if (word) {
        found.push(word);
      }
    }
    return found;
  };
}
