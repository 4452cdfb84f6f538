import {readFileSync} from 'node:fs';
import {alertsPath} from '@kithbell/contract/alerts';
import {
  SAMPLE_TEXTS,
  SCAM_DOMAIN,
  SCAM_NUMBER,
  UNKNOWN_NUMBER,
} from '../../dev/samples/records';
import {chosenPorts} from '../emulator/ports';
import {emulatorLog} from '../emulator/workFolder';
import {dumpFirestore} from '../support/dumpFirestore';
import {memberOn, openAlert} from './support/familySteps';
import {expect, test} from './support/fixtures';
import {field, openFromMore, openTab, part, shown, tap} from './support/steps';

/** Encoding is not hiding, so base64 is searched decoded as well. */
function leaks(text: string, secrets: string[]) {
  const decoded = (text.match(/[\w+/-]{16,}/g) ?? []).map(run =>
    Buffer.from(run, 'base64').toString('latin1'),
  );
  const searched = [text, ...decoded].join('\n').toLowerCase();
  return secrets.filter(secret => searched.includes(secret.toLowerCase()));
}

test('acceptance 11: a stored alert is ciphertext that only a family phone opens', async ({
  stage,
  server,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  await grandpa.text(UNKNOWN_NUMBER, SAMPLE_TEXTS.scamLink);
  await grandpa.ring(SCAM_NUMBER);
  await expect(mom.notifications).toHaveCount(2);
  await openAlert(mom, 'A scam text to Grandpa');
  await expect(part(mom, 'evidence')).toContainText(
    `(202) 555-0199Site${SCAM_DOMAIN}`,
  );
  await tap(mom, 'Block for the whole family');
  await tap(mom, 'Block');
  await tap(mom, 'Resolve with a note');
  await field(mom, 'Note (optional)').fill('Called Dad about the marmalade');
  await tap(mom, 'Resolve');
  await expect(part(mom, 'blocked-entry')).toContainText('Applied');
  await openAlert(grandpa, 'Called Dad about the marmalade');

  const {familyId} = await memberOn(mom);
  const documents = await dumpFirestore(server.db);
  const sealed = expect.stringMatching(/^[A-Za-z\d+/]{256,}=*$/);
  expect(Object.entries(documents)).toContainEqual([
    expect.stringContaining(alertsPath(familyId)),
    expect.objectContaining({channel: 'sms', ciphertext: sealed, note: sealed}),
  ]);

  const numbers = [UNKNOWN_NUMBER, SCAM_NUMBER, '+12025550131', '+12025550132'];
  const secrets = [
    ...numbers.map(number => number.slice(2)),
    ') 555-01',
    'parcel-fees',
    'on hold',
    'redelivery',
    'Called Dad',
    'marmalade',
  ];
  // Each search also looks for something that is there, to show that it can find.
  expect(leaks(JSON.stringify(documents), [...secrets, familyId])).toEqual([
    familyId,
  ]);
  const log = readFileSync(emulatorLog(chosenPorts()), 'utf8');
  expect(leaks(log, [...secrets, 'Beginning execution'])).toEqual([
    'Beginning execution',
  ]);
});

test('a deletion wipes the phone, and leaves nothing of the user in Auth or Firestore', async ({
  stage,
  server,
}) => {
  const [mom, grandpa] = await stage.open({phones: 2, ready: true});
  const {id, userId} = await memberOn(grandpa);
  const stored = () =>
    grandpa.withServices(async ({core: {ports}}) =>
      JSON.stringify(
        await ports.storage.getMany(await ports.storage.getAllKeys()),
      ),
    );
  const traces = [id, userId, 'Grandpa', SCAM_NUMBER];
  await grandpa.ring(SCAM_NUMBER);
  await openTab(mom, 'Inbox');
  await expect(part(mom, 'alert')).toHaveCount(1);
  expect(leaks(await stored(), traces)).toEqual(traces);

  await openFromMore(grandpa, 'Settings');
  await tap(grandpa, /^Delete my data/);
  await tap(grandpa, 'Delete for good');
  await expect(shown(grandpa, 'This phone is wiped')).toBeVisible();
  expect(leaks(await stored(), traces)).toEqual([]);
  await expect(shown(mom, 'No alerts')).toBeVisible();
  await expect
    .poll(async () => (await server.auth.getUsers([{uid: userId}])).users)
    .toEqual([]);
  await expect
    .poll(
      async () =>
        leaks(JSON.stringify(await dumpFirestore(server.db)), [id, userId]),
      {timeout: 120_000},
    )
    .toEqual([]);
});
