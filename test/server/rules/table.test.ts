import {ALLOWED, COLLECTIONS} from './expectations';
import {about, isAllowed, startRules, type Rules} from './startRules';

const NOBODY = {get: [], list: [], create: [], update: [], delete: []};

let rules: Rules;
beforeAll(async () => {
  rules = await startRules();
});
afterAll(() => rules.stop());

/** A write counts as a creation only while the document is missing. */
async function whoMayCreate(path: string) {
  const stored = await rules.db.doc(path).get();
  await stored.ref.delete();
  const creators = await rules.whoMay((db, caller) =>
    db.doc(path).set(about(caller)),
  );
  await stored.ref.set(stored.data()!);
  return creators;
}

test.each(Object.entries(ALLOWED))('%s', async (path, allowed) => {
  expect({
    get: await rules.whoMay(db => db.doc(path).get({source: 'server'})),
    list: await rules.whoMay(db => db.doc(path).parent.get({source: 'server'})),
    create: await whoMayCreate(path),
    update: await rules.whoMay(db => db.doc(path).update({locale: 'es'})),
    delete: await rules.whoMay(db => db.doc(path).delete()),
  }).toEqual({...NOBODY, ...allowed});
});

test("without a sign-in, all that can be learnt is that a phone's record is missing", async () => {
  const admitted: string[] = [];
  for (const path of Object.keys(ALLOWED)) {
    const {parent} = rules.as('signedOut').doc(path);
    if (await isAllowed(parent.doc('missing').get({source: 'server'}))) {
      admitted.push(parent.id);
    }
  }
  expect(admitted).toEqual(['devices']);
});

test.each(COLLECTIONS)('nobody queries the collection group %s', async name => {
  expect(
    await rules.whoMay(db => db.collectionGroup(name).get({source: 'server'})),
  ).toEqual([]);
  expect(
    await rules.whoMay((db, caller) =>
      db
        .collectionGroup(name)
        .where('familyId', '==', 'home')
        .where('userId', '==', caller)
        .get({source: 'server'}),
    ),
  ).toEqual([]);
});
