import fc from 'fast-check';
import type {Household} from '../../family/types';
import {
  adopted,
  freshKeyring,
  merged,
  withAdmin,
  withLinkedPhone,
  withNewKey,
  type Keyring,
} from '../keyring';
import {isNewKeyDue, withGrant} from '../trust';

/** `ana2` is Ana's second phone. */
const phone = (deviceId: string) => ({
  deviceId,
  memberId: deviceId.replace(/\d+$/, ''),
  publicKey: `key of ${deviceId}`,
});
const key = (version: number) => ({
  key: `secret ${version}`,
  version,
  departures: 0,
});
const link = (ring: Keyring, ...ids: string[]) =>
  ids.map(phone).reduce(withLinkedPhone, ring);
const pinned = (ring: Keyring) => ring.pins.map(pin => pin.deviceId).sort();

const listing = (...ids: string[]) =>
  ({
    family: {departures: 0},
    members: ['ana', 'rosa', 'kid'].map(id => ({
      id,
      mode: id === 'kid' ? 'kid' : 'full',
    })),
    devices: ids.map(id => ({id, memberId: phone(id).memberId})),
  }) as Household;

const ring = link(
  freshKeyring('first', phone('ana1'), key(1), null),
  'rosa1',
  'kid1',
);
const everyone = listing('ana1', 'rosa1', 'kid1');
const hear = (
  offered: Keyring,
  senderId: string,
  receiverId: string,
  household = everyone,
) => withGrant(ring, offered, {senderId, receiverId}, household);

test('keys, removals and transfers come only from the admin', () => {
  const offered = withAdmin(withNewKey(ring, key(2), ['kid1']), 'rosa');
  expect(hear(offered, 'ana1', 'rosa1')).toEqual(offered);
  expect(hear(offered, 'rosa1', 'ana1')).toEqual(ring);
  expect(hear(offered, 'stranger1', 'rosa1')).toEqual(ring);
  expect(hear({...offered, lineage: 'other'}, 'ana1', 'rosa1')).toEqual(ring);
});

test('a former admin can change nothing', () => {
  const transferred = withAdmin(ring, 'rosa');
  const offered = withAdmin(withNewKey(transferred, key(2), []), 'ana');
  expect(
    withGrant(
      transferred,
      offered,
      {senderId: 'ana1', receiverId: 'kid1'},
      everyone,
    ),
  ).toEqual(transferred);
});

test('a phone cannot issue the key that is meant to shut it out', () => {
  expect(hear(withNewKey(ring, key(2), ['ana1']), 'ana1', 'rosa1')).toEqual(
    ring,
  );
});

test('an adult adds only their own phones, and a child none', () => {
  const offered = link(ring, 'rosa2', 'kid2', 'ana2');
  expect(pinned(hear(offered, 'rosa1', 'ana1'))).toEqual([
    ...pinned(ring),
    'rosa2',
  ]);
  expect(hear(offered, 'kid1', 'ana1')).toEqual(ring);
  const takeover = withLinkedPhone(ring, {...phone('kid1'), memberId: 'rosa'});
  expect(hear(takeover, 'rosa1', 'ana1')).toEqual(ring);
});

test('an adult vouches for the admin’s new phone only when the old ones have gone', () => {
  const offered = link(ring, 'ana2');
  const replaced = listing('ana2', 'rosa1', 'kid1');
  expect(hear(offered, 'rosa1', 'kid1')).toEqual(ring);
  expect(hear(offered, 'rosa1', 'kid1', replaced)).toEqual(offered);
  expect(hear(offered, 'kid1', 'rosa1', replaced)).toEqual(ring);
});

test('an adult cannot pass a phone of their own off as the admin’s', () => {
  const offered = withLinkedPhone(ring, {...phone('rosa2'), memberId: 'ana'});
  for (const household of [
    listing('rosa1', 'rosa2', 'kid1'),
    listing('rosa1', 'kid1'),
  ]) {
    expect(hear(offered, 'rosa1', 'kid1', household)).toEqual(ring);
  }
});

test('an adult cannot claim a relative’s unlinked phone, which no key could then shut out', () => {
  const offered = withLinkedPhone(ring, {...phone('kid2'), memberId: 'rosa'});
  const household = listing('ana1', 'rosa1', 'kid1', 'kid2');
  expect(hear(offered, 'rosa1', 'ana1', household)).toEqual(ring);
});

test('a lost phone that the admin’s next one never heard of leaves no key due', () => {
  const household = listing('ana3', 'rosa1', 'kid1');
  const renewed = withGrant(
    link(ring, 'ana2', 'ana3'),
    withNewKey(link(ring, 'ana3'), key(2), ['ana1']),
    {senderId: 'ana3', receiverId: 'rosa1'},
    household,
  );
  expect(isNewKeyDue(renewed, household)).toBe(false);
});

test('a key slipped in ahead of its version never replaces the real one', () => {
  const slipped = {...ring, keys: {...ring.keys, 2: 'known to Rosa'}};
  for (const before of [null, ring]) {
    const held = adopted(before, slipped);
    expect(adopted(held, withNewKey(held, key(2), ['rosa1'])).keys).toEqual({
      1: 'secret 1',
      2: 'secret 2',
    });
  }
});

test('two keys of one version that shut out different phones are both unfit', () => {
  const both = merged(
    withNewKey(ring, key(2), ['rosa1']),
    withNewKey(ring, key(2), ['kid1']),
  );
  expect(isNewKeyDue(both, listing('ana1'))).toBe(true);
  expect(isNewKeyDue(withNewKey(both, key(3), []), listing('ana1'))).toBe(
    false,
  );
});

test('keyrings merged in any order, with repeats, end at the latest', () => {
  const steps = fc.array(fc.constantFrom('link', 'remove', 'transfer'), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      steps,
      fc.array(fc.nat()),
      fc.array(fc.nat()),
      (changes, early, late) => {
        let latest = ring;
        const history = [ring];
        changes.forEach((change, index) => {
          latest = {
            link: link(latest, `rosa${index + 2}`),
            remove: withNewKey(
              latest,
              key(latest.newest.version + 1),
              pinned(latest).slice(1, 2),
            ),
            transfer: withAdmin(latest, `member${index}`),
          }[change];
          history.push(latest);
        });
        const replay = (places: number[]) =>
          places.map(place => history[place % history.length]!);
        const end = [...replay(early), latest, ...replay(late)].reduce(
          merged,
          ring,
        );
        expect({...end, pins: pinned(end)}).toEqual({
          ...latest,
          pins: pinned(latest),
        });
      },
    ),
    {seed: 7},
  );
});
