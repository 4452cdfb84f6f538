import {decide, type Situation} from '../actions';
import {call, verdictOn} from './evidence';

const CALLER = '+14155550132';
const FACTS = {
  scam: {scam: 9},
  suspicious: {scam: 5},
  unknown: {},
  verified: {owner: 'Harbor Bank'},
  blocklisted: {blocked: true},
};
const USUAL: Situation = {
  channel: 'call',
  mode: 'full',
  platform: 'android',
  senderAllowed: false,
  inEmergencyWindow: false,
};

test.each<
  [keyof typeof FACTS, Partial<Situation>, string, string | null, boolean]
>([
  ['scam', {mode: 'essentials'}, 'blocked', null, false],
  ['scam', {}, 'blocked', 'scam', false],
  ['suspicious', {}, 'warned', null, false],
  ['unknown', {}, 'allowed', null, false],
  ['scam', {settled: 'allow'}, 'warned', 'scam', false],
  ['scam', {inEmergencyWindow: true}, 'warned', 'scam', false],
  ['blocklisted', {inEmergencyWindow: true}, 'blocked', 'scam', false],
  ['blocklisted', {channel: 'sms'}, 'warned', 'scam', false],
  ['suspicious', {channel: 'sms', platform: 'ios'}, 'blocked', null, false],
  ['scam', {channel: 'web'}, 'blocked', 'scam', false],
  ['scam', {channel: 'web', mode: 'essentials'}, 'allowed', null, false],
  ['suspicious', {channel: 'web'}, 'allowed', null, false],
  ['scam', {channel: 'manual'}, 'warned', 'scam', false],
  ['verified', {mode: 'kid'}, 'blocked', 'kidBlock', true],
  ['unknown', {mode: 'kid', senderAllowed: true}, 'allowed', null, false],
  ['unknown', {mode: 'kid', inEmergencyWindow: true}, 'allowed', null, false],
  ['unknown', {mode: 'kid', platform: 'ios'}, 'allowed', null, false],
  ['unknown', {mode: 'kid', channel: 'sms'}, 'warned', 'kidBlock', true],
  [
    'scam',
    {mode: 'kid', channel: 'sms', senderAllowed: true},
    'warned',
    'scam',
    false,
  ],
  ['scam', {mode: 'kid', channel: 'web'}, 'blocked', 'scam', true],
])('%s in %j is %s, with alert %s', (kind, changes, action, alert, silent) => {
  const result = verdictOn(call(CALLER), {[CALLER]: FACTS[kind]});
  expect(decide(result, {...USUAL, ...changes})).toMatchObject({
    action,
    alert,
    silent,
  });
});
