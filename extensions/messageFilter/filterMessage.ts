import {
  checkWithSnapshot,
  type SnapshotTools,
} from '../../src/domain/checkSnapshot';
import type {CheckResult} from '../../src/domain/types';
import {parseSnapshot} from '../parseSnapshot';

export interface Filtered {
  junk: boolean;
  result: CheckResult | null;
}

/** `from` is empty when iOS names no sender. */
export function filterMessage(
  from: string,
  text: string,
  snapshotJson: string,
  tools: SnapshotTools,
): Filtered {
  const decision = checkWithSnapshot(
    {kind: 'text', from, text},
    parseSnapshot(snapshotJson),
    tools,
  );
  return {
    junk: decision?.action === 'blocked',
    result: decision?.result ?? null,
  };
}
