import {ADULTS, FAMILY, OWNER} from './expectations';
import {about, isAllowed, startRules, type Rules} from './startRules';

const ALERTS = 'families/home/alerts';
const GRANTS = 'families/home/keyGrants';

let rules: Rules;
beforeAll(async () => {
  rules = await startRules();
  const batch = rules.db.batch();
  for (const caller of [...FAMILY, 'removed'] as const) {
    for (const path of [
      `users/${caller}`,
      `families/home/members/${caller}-member`,
      `families/home/devices/${caller}-phone`,
      `${ALERTS}/${caller}`,
      `${GRANTS}/${caller}`,
    ]) {
      batch.set(rules.db.doc(path), about(caller));
    }
  }
  await batch.commit();
});
afterAll(() => rules.stop());

test.each([
  ['families', 'id', 'home', FAMILY],
  ['subscriptions', 'familyId', 'home', FAMILY],
  [ALERTS, 'memberId', 'child-member', ['child', ...ADULTS]],
  [ALERTS, 'memberId', 'unlinked-member', ['unlinked', ...ADULTS]],
  [ALERTS, 'memberId', 'owner-member', ADULTS],
  [ALERTS, 'memberId', 'removed-member', ADULTS],
  [GRANTS, 'userId', 'owner', OWNER],
  [GRANTS, 'userId', 'removed', []],
  ['users', 'userId', 'owner', []],
  ['memberships', 'familyId', 'home', []],
  ['invites', 'familyId', 'home', []],
  ['purchases', 'familyId', 'home', []],
])(
  '%s where %s is %s can be read by %j',
  async (path, field, value, readers) => {
    expect(
      await rules.whoMay(db =>
        db.collection(path).where(field, '==', value).get({source: 'server'}),
      ),
    ).toEqual(readers);
  },
);

test.each([
  ['unlinked-member', ['unlinked', ...ADULTS]],
  ['child-member', ADULTS],
  ['admin-member', ADULTS],
])('alerts sent to %s can be read by %j', async (recipientId, readers) => {
  expect(
    await rules.whoMay(db =>
      db
        .collection(ALERTS)
        .where('recipientIds', 'array-contains', recipientId)
        .get({source: 'server'}),
    ),
  ).toEqual(readers);
});

test('a query cannot reach a second family beside the caller’s own', async () => {
  expect(
    await rules.whoMay(db =>
      db
        .collection('families')
        .where('id', 'in', ['home', 'elsewhere'])
        .get({source: 'server'}),
    ),
  ).toEqual([]);
});

test.each([ALERTS, GRANTS])(
  'everyone reads their own of %s, until they are removed',
  async path => {
    expect(
      await rules.whoMay((db, me) =>
        db.doc(`${path}/${me}`).get({source: 'server'}),
      ),
    ).toEqual(FAMILY);
  },
);

test.each([
  ['memberships/ME', {role: 'admin'}],
  ['memberships/ME', {mode: 'full'}],
  ['memberships/ME', {vouched: true}],
  ['memberships/ME', {signIns: [0]}],
  ['memberships/ME', {familyId: 'home'}],
  ['families/home/members/ME-member', {role: 'admin'}],
  ['families/home/members/ME-member', {mode: 'full'}],
  ['families/home/members/ME-member', {trustedRecipientIds: ['one', 'two']}],
  ['families/home/devices/ME-phone', {appliedMode: 'full'}],
  ['families/home/devices/ME-tablet', {model: 'One too many'}],
  ['families/home', {adminUserId: 'member'}],
  ['families/home', {planId: 'premium'}],
  ['families/home', {deviceLimit: 10}],
  ['families/ME', {planId: 'premium'}],
  ['subscriptions/home', {status: 'active'}],
  ['purchases/grant-home', {status: 'active'}],
  ['users/ME', {locale: 'es', role: 'admin'}],
  ['users/ME', {displayName: 'Ana'}],
])('nobody writes to %s the fields %j', async (path, fields) => {
  expect(
    await rules.whoMay((db, me) =>
      db.doc(path.replace('ME', me)).set(fields, {merge: true}),
    ),
  ).toEqual([]);
});

test.each([
  ['es-419', true],
  ['', false],
  ['x'.repeat(36), false],
  [7, false],
  [null, false],
])('a user may set their locale to %j: %s', async (locale, allowed) => {
  const own = rules.as('child').doc('users/child');
  expect(await isAllowed(own.update({locale}))).toBe(allowed);
});
