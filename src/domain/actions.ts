import type {Channel, Mode, Platform} from '@kithbell/contract/vocabulary';
import {CAPABILITIES} from './capabilities';
import {codesWhere, type Evidence} from './judgeSubject';
import {identitiesOf, type Sender} from './senders';
import type {Action, CheckResult, ReasonCode} from './types';
import {warns} from './verdicts';

export interface Situation {
  channel: Channel;
  mode: Mode;
  platform: Platform;
  /** See `mayReachChild`. */
  senderAllowed: boolean;
  /** This phone called an emergency number in the last day. */
  inEmergencyWindow: boolean;
  /** The platform has already dealt with the call, in this way. */
  settled?: 'allow' | 'block';
}

export interface Decision {
  /** With the reasons that come from the mode added. */
  result: CheckResult;
  /** What really happens on this platform. */
  action: Action;
  /** Kid mode keeps it from the child, and nothing shows on their phone. */
  silent: boolean;
  alert: 'scam' | 'kidBlock' | null;
}

/** An emergency or trusted number. One trusted reading is enough, so a parent is never blocked on a guess. */
export function mayReachChild(
  sender: Sender | null,
  {standing}: Pick<Evidence, 'standing'>,
): boolean {
  return (
    sender?.is === 'emergency' ||
    identitiesOf(sender).some(each => standing(each).trusted)
  );
}

function isStrangerToChild(situation: Situation): boolean {
  const {channel, mode, platform, senderAllowed} = situation;
  return (
    mode === 'kid' &&
    !senderAllowed &&
    (channel === 'call' || channel === 'sms') &&
    CAPABILITIES[platform].kid[channel].possible
  );
}

function deservesBlock(result: CheckResult, situation: Situation): boolean {
  const {channel, mode, platform} = situation;
  if (channel === 'manual' || (channel === 'web' && mode === 'essentials')) {
    return false;
  }
  // Where texts can be filtered, moving one to Junk is the only way to flag it.
  const isBad = channel === 'sms' ? warns(result) : result.verdict === 'scam';
  return (
    CAPABILITIES[platform].channels[channel].canBlock &&
    (isBad || isStrangerToChild(situation))
  );
}

function withReasons(result: CheckResult, added: ReasonCode[]): CheckResult {
  return added.length === 0
    ? result
    : {...result, reasons: [...added, ...result.reasons]};
}

export function decide(result: CheckResult, situation: Situation): Decision {
  const {channel, mode, settled} = situation;
  const isScam = result.verdict === 'scam';
  const deserved = deservesBlock(result, situation);
  // Emergency services may call back from any number.
  const spared =
    deserved &&
    channel === 'call' &&
    situation.inEmergencyWindow &&
    !(isScam && result.sources.includes('blocklist'));
  const blocked = settled ? settled === 'block' : deserved && !spared;
  const keptFromChild =
    isStrangerToChild(situation) && (blocked || channel === 'sms');
  const warned = keptFromChild || (warns(result) && channel !== 'web');
  const [action = 'allowed'] = codesWhere<Action>({blocked, warned});
  const [alert = null] = codesWhere<'scam' | 'kidBlock'>({
    kidBlock: keptFromChild,
    scam: isScam && mode !== 'essentials',
  });
  const added = codesWhere<ReasonCode>({
    notTrusted: keptFromChild,
    emergencyWindow: spared && !blocked,
  });
  return {
    result: withReasons(result, added),
    action,
    silent: mode === 'kid' && (blocked || keptFromChild),
    alert,
  };
}
