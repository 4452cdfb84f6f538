import {MODES, PLATFORMS} from '@kithbell/contract/vocabulary';
import fc from 'fast-check';
import {ALL_GRANTED} from '../../../../dev/standIns/phone/systemState';
import type {PhoneStatus} from '../../../ports/Permissions';
import {coverageOf, type Duty} from '../channels';

function coverage(
  duty: Partial<Duty>,
  permissions: Partial<PhoneStatus['permissions']> = {},
  status: Partial<PhoneStatus> = {},
  hasPush = false,
) {
  return coverageOf(
    {platform: 'android', mode: 'full', planId: 'premium', ...duty},
    {
      permissions: {...ALL_GRANTED, ...permissions},
      webFilter: 'running',
      staysAwake: true,
      ...status,
    },
    [],
    hasPush,
  );
}

test('a missing permission shows before a plan lock', () => {
  expect(coverage({planId: 'free'}, {web: 'notAsked'}).channels.web).toBe(
    'needsPermission',
  );
  expect(coverage({planId: 'free'}).channels.web).toBe('needsPremium');
});

test('Essentials does not ask for a web filter that it would not run', () => {
  expect(coverage({mode: 'essentials'}, {web: 'denied'}).channels.web).toBe(
    'notInMode',
  );
});

test("a child's calls are not on while saved contacts skip the check", () => {
  expect(coverage({}, {contacts: 'denied'}).channels.call).toBe('on');
  expect(coverage({mode: 'kid'}, {contacts: 'denied'}).channels.call).toBe(
    'needsPermission',
  );
});

test('alerts reach a closed app only by push, or on an Android phone that stays awake', () => {
  expect(coverage({}).alertsWhileClosed).toBe(true);
  expect(coverage({}, {}, {staysAwake: false}).alertsWhileClosed).toBe(false);
  expect(coverage({}, {background: 'denied'}).alertsWhileClosed).toBe(false);
  expect(coverage({platform: 'ios'}).alertsWhileClosed).toBe(false);
  expect(coverage({platform: 'ios'}, {}, {}, true).alertsWhileClosed).toBe(
    true,
  );
  expect(coverage({}, {notify: 'denied'}, {}, true).alertsWhileClosed).toBe(
    false,
  );
});

test('no channel is on unless everything that it rests on is', () => {
  const answer = fc.constantFrom(
    'granted',
    'denied',
    'notAsked',
    'unknown',
    'unavailable',
  );
  fc.assert(
    fc.property(
      fc.record({
        platform: fc.constantFrom(...PLATFORMS),
        mode: fc.constantFrom(...MODES),
        planId: fc.constantFrom('free', 'premium'),
      }),
      fc.record({call: answer, sms: answer, web: answer}),
      fc.constantFrom('running', 'stopped', 'privateDns', 'otherVpn'),
      (duty, answers, webFilter) => {
        const {call, sms, web} = coverage(duty, answers, {webFilter}).channels;
        expect(call === 'on').toBe(answers.call === 'granted');
        expect(sms === 'on').toBe(answers.sms === 'granted');
        expect(web === 'on').toBe(
          answers.web === 'granted' &&
            webFilter === 'running' &&
            duty.planId === 'premium' &&
            duty.mode !== 'essentials',
        );
      },
    ),
    {seed: 36, numRuns: 1000},
  );
});
