import type {TestPhone} from '../../support/phone';

export type Ledger = ReturnType<typeof createLedger>;
type Book = 'calls' | 'alerts' | 'blocks' | 'removals';

interface Line {
  book: Book;
  key: string;
  phone: TestPhone;
  /** `inDoubt`: the power was cut while the phone was saying that it could not save. */
  state: 'unsaved' | 'saved' | 'inDoubt';
}

/** What the phones were asked to do, kept apart from anything that they report. */
export function createLedger() {
  const lines: Line[] = [];

  function settle(phone: TestPhone, state: Line['state']) {
    lines
      .filter(line => line.phone === phone && line.state === 'unsaved')
      .forEach(line => (line.state = state));
  }

  function bounds(book: Book, key: string) {
    const all = lines.filter(line => line.book === book && line.key === key);
    return {
      least: all.filter(({state}) => state !== 'inDoubt').length,
      most: all.length,
    };
  }

  return {
    lines,
    note(phone: TestPhone, book: Book, ...key: unknown[]) {
      lines.push({book, key: key.join(' '), phone, state: 'unsaved'});
    },
    saved: (phone: TestPhone) => settle(phone, 'saved'),
    powerCut: (phone: TestPhone) => settle(phone, 'inDoubt'),
    /** Each key that `found` holds too few or too many times. */
    discrepancies(book: Book, found: string[]) {
      const noted = lines
        .filter(line => line.book === book)
        .map(({key}) => key);
      return [...new Set([...noted, ...found])].flatMap(key => {
        const made = bounds(book, key);
        const removed = bounds('removals', key);
        const least = removed.most > 0 ? 0 : made.least;
        const most = removed.least > 0 ? 0 : made.most;
        const times = found.filter(each => each === key).length;
        return times < least || times > most ? [{key, times, least, most}] : [];
      });
    },
  };
}
