import {isRefusal} from '@kithbell/contract/errors';
import {otherAdults, type Roster} from '@kithbell/contract/roster';
import fc from 'fast-check';
import {withNewcomer} from '../newcomers';
import {
  settle,
  withMemberChanged,
  withoutMember,
  withoutPhones,
} from '../rosterRules';

const EMPTY: Roster = {
  family: {
    id: 'home',
    name: 'Home',
    adminUserId: 'user-0',
    planId: 'premium',
    deviceLimit: 4,
    departures: 0,
    revision: 0,
    createdAt: 0,
  },
  members: [],
  devices: [],
};

const joined = (roster: Roster, turn: number) =>
  withNewcomer(
    roster,
    {
      displayName: 'Sam',
      locale: 'en',
      phone: {platform: 'ios', model: 'iPhone'},
    },
    {userId: `user-${turn}`, deviceId: `phone-${turn}`},
    turn,
  );

const steps = fc.array(
  fc.tuple(
    fc.constantFrom(
      'join',
      'join',
      'leave',
      'signOut',
      'kid',
      'adult',
      'choose',
      'vouch',
    ),
    fc.nat(),
    fc.nat(),
  ),
  {maxLength: 60, size: 'max'},
);

test('after any changes, recipients are real adults, phones fit the plan and each departure is counted', () => {
  fc.assert(
    fc.property(steps, changes => {
      let roster = settle(EMPTY, joined(EMPTY, 0));
      const phonesEver = new Set(['phone-0']);
      changes.forEach(([change, first, second], turn) => {
        const {id, role} = roster.members[first % roster.members.length];
        const other = roster.members[second % roster.members.length].id;
        const proposals = {
          join: joined(roster, turn + 1),
          leave: role === 'admin' ? roster : withoutMember(roster, id),
          signOut: withoutPhones(roster, phone => phone.memberId === id),
          kid:
            role === 'admin'
              ? roster
              : withMemberChanged(roster, id, {mode: 'kid'}),
          adult: withMemberChanged(roster, id, {mode: 'full'}),
          vouch: withMemberChanged(roster, id, {vouched: true}),
          choose: withMemberChanged(roster, id, {trustedRecipientIds: [other]}),
        };
        try {
          roster = settle(roster, proposals[change]);
        } catch (error) {
          expect([change, isRefusal(error, 'familyFull')]).toEqual([
            'join',
            true,
          ]);
        }

        roster.devices.forEach(phone => phonesEver.add(phone.id));
        expect(roster.devices.length).toBeLessThanOrEqual(4);
        expect(roster.family.departures).toBe(
          phonesEver.size - roster.devices.length,
        );
        for (const member of roster.members) {
          const adultIds = otherAdults(roster, member.id).map(
            adult => adult.id,
          );
          expect(adultIds).toEqual(
            expect.arrayContaining(member.trustedRecipientIds),
          );
          if (otherAdults(roster, member.id).some(({vouched}) => vouched)) {
            expect(member.trustedRecipientIds).not.toEqual([]);
          }
        }
      });
    }),
    {seed: 10, numRuns: 50},
  );
});
