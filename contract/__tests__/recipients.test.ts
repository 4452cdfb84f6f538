import type {AlertKind} from '../alerts';
import type {Member} from '../family';
import type {PlanId} from '../vocabulary';
import {chooseRecipients} from '../recipients';

const PEOPLE = [
  {id: 'child', role: 'member', mode: 'kid'},
  {id: 'gran', role: 'member', mode: 'essentials'},
  {id: 'admin', role: 'admin', mode: 'full'},
  {id: 'uncle', role: 'member', mode: 'full'},
];

describe('the recipients of an alert', () => {
  it.each<[AlertKind, string, string[], PlanId, string[]]>([
    ['scam', 'gran', ['uncle', 'admin'], 'premium', ['uncle', 'admin']],
    ['scam', 'gran', ['uncle', 'admin'], 'free', ['uncle']],
    ['scam', 'admin', [], 'premium', []],
    ['kidBlock', 'child', ['gran'], 'free', ['gran', 'admin']],
    ['channelOff', 'child', ['gran'], 'free', ['gran', 'admin']],
    ['help', 'gran', ['uncle'], 'free', ['uncle', 'admin']],
    ['emergencyCall', 'gran', ['admin'], 'free', ['admin']],
    ['help', 'admin', ['gran'], 'free', ['gran']],
    ['question', 'gran', ['uncle'], 'free', ['uncle']],
  ])(
    '%s from %s, who trusts %j, on %s: %j',
    (kind, from, trustedRecipientIds, planId, expected) => {
      const members = PEOPLE.map(
        person => ({...person, trustedRecipientIds}) as Member,
      );
      expect(
        chooseRecipients({family: {id: 'home', planId}, members}, from, kind),
      ).toEqual(expected);
    },
  );
});
