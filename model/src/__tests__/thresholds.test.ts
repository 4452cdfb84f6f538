import {textThresholds} from '../../training/textThresholds';

const spread = (source: string, length: number, highest: number) =>
  Array.from({length}, (_, at) => ({source, margin: highest - at / length}));
const inbox = (hardest: string) =>
  ['uci', 'chua-ads', 'pennywise', 'written'].flatMap(source =>
    spread(source, 400, source === hardest ? 3 : 0),
  );

test.each(['chua-ads', 'pennywise', 'written'])(
  'a flood of easy chat does not excuse false alarms on %s',
  source => {
    const rows = [...inbox(source), ...spread('uci', 100_000, -5)];
    const {suspicious, scam} = textThresholds(rows);
    const flagged = rows.filter(row => row.margin >= suspicious);
    expect(flagged.length).toBeGreaterThan(0);
    expect(flagged.length).toBeLessThanOrEqual(0.03 * 800);
    expect(scam).toBeGreaterThan(suspicious);
  },
);
