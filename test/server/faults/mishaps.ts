import {DAY, HOUR} from '@kithbell/contract/time';
import type {NetworkFault} from '../../support/faultyPorts';
import type {TestPhone} from '../../support/phone';
import {createDice, type Dice} from './dice';

const NETWORK_FAULTS: NetworkFault[] = [
  'loseRequest',
  'loseRequest',
  'loseReply',
  'loseReply',
  'loseReply',
  'expiredToken',
  'hang',
];
const CLOCK_ERRORS = [-400 * DAY, -3 * HOUR, 3 * HOUR, 400 * DAY];

/** Breaks a phone's network, storage and clock, and counts each kind of fault that struck. */
export function createMishaps(dice: Dice) {
  const struck = new Map<string, number>();
  // Requests come in an order that depends on timing, so they must not use up the script's throws.
  const wire = createDice('wire');

  function count<Name extends string>(name: Name): Name {
    struck.set(name, (struck.get(name) ?? 0) + 1);
    return name;
  }

  function networkFault(callName: string, serverIsDown: boolean) {
    if (serverIsDown) {
      count('outage');
      return 'loseRequest';
    }
    if (callName === 'lookup' && wire.chance(0.3)) {
      count('slowLookup');
      return 'hang';
    }
    return wire.chance(0.15) ? count(wire.pick(NETWORK_FAULTS)) : undefined;
  }

  return {
    struck,
    count,
    afflict(phone: TestPhone, serverIsDown: boolean) {
      const writeFailureRate = dice.pick([0, 0, 0, 0, 0, 0, 0.5, 0.5, 0.8, 1]);
      phone.faults.network = name => networkFault(name, serverIsDown);
      phone.faults.storageWriteFails = () =>
        wire.chance(writeFailureRate) && Boolean(count('failedWrite'));
      if (dice.chance(0.1)) {
        count('wrongClock');
        phone.faults.clockErrorMs = dice.pick(CLOCK_ERRORS);
      }
      phone.setAirplaneMode(dice.chance(0.1) && Boolean(count('airplaneMode')));
    },
    /** Clocks stay wrong. */
    relieve(phone: TestPhone) {
      phone.faults.network = undefined;
      phone.faults.storageWriteFails = undefined;
      phone.setAirplaneMode(false);
    },
  };
}
