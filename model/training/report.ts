import type {Row} from './rows';

/** Prints the share of each group's rows that is flagged, and that is rated Scam. */
export function report<Subject>(
  title: string,
  rows: readonly Row<Subject>[],
  scoreOf: (row: Row<Subject>) => number,
  groupOf: (row: Row<Subject>) => string | undefined = row => row.source,
): void {
  const scores = new Map<string, number[]>();
  for (const row of rows) {
    const label = row.isScam ? 'scam' : 'genuine';
    const score = scoreOf(row);
    for (const name of [`${label}, ${groupOf(row)}`, `${label}: all`]) {
      const group = scores.get(name) ?? [];
      group.push(score);
      scores.set(name, group);
    }
  }
  printLine(`\n${title}\n`.padEnd(title.length + 30), [
    'rows',
    'flagged',
    'Scam',
  ]);
  for (const name of [...scores.keys()].sort()) {
    const group = scores.get(name) ?? [];
    printLine(name, [
      String(group.length),
      shareFrom(0.5, group),
      shareFrom(0.8, group),
    ]);
  }
}

function shareFrom(lowest: number, scores: readonly number[]): string {
  const count = scores.filter(score => score >= lowest).length;
  return `${((100 * count) / scores.length).toFixed(2)}%`;
}

function printLine(name: string, cells: readonly string[]): void {
  console.log(name.padEnd(28) + cells.map(cell => cell.padStart(9)).join(''));
}
