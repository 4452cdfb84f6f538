import type {AlertKind} from '@kithbell/contract/alerts';
import type {Member} from '@kithbell/contract/family';
import type {PlanId} from '@kithbell/contract/vocabulary';
import {chooseRecipients} from '../recipients';

const PEOPLE = [
  {id: 'child', role: 'member', mode: 'kid'},
  {id: 'unlinked', role: 'member', mode: 'full', vouched: false},
  {id: 'gran', role: 'member', mode: 'essentials'},
  {id: 'admin', role: 'admin', mode: 'full'},
  {id: 'uncle', role: 'member', mode: 'full'},
];

describe('the recipients of an alert', () => {
  it.each<[AlertKind, string, string[], PlanId, string[]]>([
    ['scam', 'gran', ['uncle', 'admin'], 'premium', ['uncle', 'admin']],
    ['scam', 'gran', ['uncle', 'admin'], 'free', ['uncle']],
    ['scam', 'gran', ['gone', 'child', 'gran', 'uncle'], 'free', ['uncle']],
    ['scam', 'admin', [], 'premium', []],
    ['test', 'admin', [], 'premium', []],
    ['kidBlock', 'child', ['gran'], 'free', ['gran', 'admin']],
    ['channelOff', 'child', ['gran'], 'free', ['gran', 'admin']],
    ['help', 'gran', ['uncle'], 'free', ['uncle', 'admin']],
    ['emergencyCall', 'gran', ['admin'], 'free', ['admin']],
    ['question', 'admin', [], 'free', ['gran']],
    ['question', 'admin', ['unlinked'], 'free', ['unlinked']],
    ['flagged', 'uncle', [], 'free', ['admin']],
  ])(
    '%s from %s, who trusts %j, on %s: %j',
    (kind, from, trustedRecipientIds, planId, expected) => {
      const members = PEOPLE.map(
        (person, joinedAt) =>
          ({vouched: true, ...person, joinedAt, trustedRecipientIds}) as Member,
      );
      expect(
        chooseRecipients({family: {id: 'home', planId}, members}, from, kind),
      ).toEqual(expected);
    },
  );
});
