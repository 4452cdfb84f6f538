import type {CheckResult, Subject} from '../../domain/types';
import {warns} from '../../domain/verdicts';

/** Who sent a risky text, where Block acts on a link or number inside it. */
export function senderToBlock(result: CheckResult): Subject | null {
  const sender = result.parts.find(
    ({role, reportable, verdict}) =>
      role === 'sender' && reportable && verdict !== 'safe',
  )?.subject;
  return sender && warns(result) && sender.value !== result.target?.value
    ? sender
    : null;
}
