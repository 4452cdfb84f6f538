import {senderItem} from '../../domain/items';
import {parseSender, type Sender} from '../../domain/senders';
import type {IncomingCall} from '../../ports/Screening';
import {LOOKUP_LIMIT} from './checker';
import type {Outcome} from './outcomes';
import type {Path} from './path';
import {regionsOrSetting} from './regions';

/** Kept back from the call's time, to judge and answer after a lookup gives up. */
const ANSWER_MARGIN_MS = 100;

function callerOf(call: IncomingCall, regions: string[]): Sender {
  const sender = parseSender(call.from, regions);
  if (call.emergency && sender.subject) {
    return {is: 'emergency', subject: sender.subject};
  }
  return sender.is === 'identified'
    ? {...sender, forged: call.forgedCallerId}
    : sender;
}

async function checkCall(path: Path, call: IncomingCall): Promise<Outcome> {
  const {clock} = path.core.ports;
  const answerBy = clock.now() + call.budgetMs;
  const sender = callerOf(call, regionsOrSetting(call.regions, path.settings));
  const timeLeft = Math.max(0, call.budgetMs - ANSWER_MARGIN_MS);
  const result = await path.checker.check(senderItem(sender), {
    timeoutMs: Math.min(LOOKUP_LIMIT, timeLeft),
  });
  return path.outcomes.decide('call', result, {
    sender,
    settled: call.settled ?? (clock.now() > answerBy ? call.ifLate : undefined),
    inEmergencyWindow: path.emergencyWindow.isOpen(),
  });
}

export async function screenCall(
  path: Path,
  call: IncomingCall,
): Promise<'allow' | 'block'> {
  const outcome = await checkCall(path, call).catch(
    (error: unknown): Outcome => ({
      ...path.outcomes.unchecked('call', error),
      action: call.settled === 'block' ? 'blocked' : 'allowed',
    }),
  );
  path.outcomes.recordAfterAnswer(outcome);
  return outcome.action === 'blocked' ? 'block' : 'allow';
}
