import {randomUUID} from 'node:crypto';
import {setKidMode} from '../../../dev/familySteps';
import {newAccount} from '../../support/account';
import {startFamily} from '../../support/family';
import type {TestPhone} from '../../support/phone';
import {startServer, type TestServer} from '../../support/server';
import {raiseScam, seeAlert} from './helpers';

let server: TestServer;
let ana: TestPhone, dad: TestPhone, mia: TestPhone, neighbour: TestPhone;
let id: string;

const sealed = {ciphertext: 'c2VhbGVk', keyVersion: 1};
const scam = () =>
  ({id: randomUUID(), kind: 'scam', channel: 'call', verdict: 'scam'}) as const;
const callAs = (phone: TestPhone) => phone.services.core.server.call;

beforeAll(async () => {
  server = await startServer();
  [ana, dad, mia] = await startFamily(server, ['Ana', 'Dad', 'Mia']);
  [neighbour] = await startFamily(server, ['Noor']);
  await setKidMode(ana.services, mia.services, {Mum: '+12025550100'});
  id = await raiseScam(dad, 1);
  await seeAlert(ana, id);
});
afterAll(() => server.stop());

describe('the alert functions', () => {
  const changes = () =>
    [
      ['addAlertDetails', {id, details: sealed}],
      ['markAlertSeen', {id}],
      ['resolveAlert', {id}],
    ] as const;

  it('refuse someone in no family', async () => {
    const stranger = await newAccount(server);
    for (const [name, input] of [
      ...changes(),
      ['postAlert', scam()],
      ['listAlerts', {}],
    ] as const) {
      await expect(stranger.call(name, input)).rejects.toThrow('notMember');
    }
  });

  it('show and change nothing for another family', async () => {
    for (const [name, input] of changes()) {
      await expect(callAs(neighbour)(name, input)).rejects.toThrow('notFound');
    }
    expect((await callAs(neighbour)('listAlerts', {})).alerts).toEqual([]);
  });

  it('let a child neither read nor close the family’s alerts', async () => {
    await expect(callAs(mia)('markAlertSeen', {id})).rejects.toThrow(
      'adultsOnly',
    );
    await expect(callAs(mia)('resolveAlert', {id})).rejects.toThrow(
      'adultsOnly',
    );
    expect(await callAs(mia)('listAlerts', {})).toEqual({
      alerts: [],
      next: null,
      unreadIds: [],
    });
  });

  it('let only the phone that raised an alert add to it', async () => {
    await expect(
      callAs(ana)('addAlertDetails', {id, details: sealed}),
    ).rejects.toThrow('notAllowed');
    await expect(callAs(ana)('postAlert', {...scam(), id})).rejects.toThrow(
      'notAllowed',
    );
    const repeat = {...scam(), repeatOf: id};
    expect(await callAs(ana)('postAlert', repeat)).toMatchObject({
      id: repeat.id,
      count: 1,
    });
  });

  it('count a repeat once, whichever alert its retry names', async () => {
    const repeat = scam();
    for (const repeatOf of [id, id, null]) {
      expect(
        await callAs(dad)('postAlert', {...repeat, repeatOf}),
      ).toMatchObject({id, count: 2});
    }
  });

  it('never replace details', async () => {
    const {ciphertext} = await callAs(dad)('addAlertDetails', {
      id,
      details: sealed,
    });
    expect(ciphertext).not.toBe(sealed.ciphertext);
  });

  it('refuse what is sealed under any key but the current one', async () => {
    const wrong = {...sealed, keyVersion: 7};
    await expect(
      callAs(dad)('postAlert', {...scam(), details: wrong}),
    ).rejects.toThrow('conflict');
    await expect(
      callAs(dad)('resolveAlert', {id, note: wrong}),
    ).rejects.toThrow('conflict');
  });

  it.each<[string, object, string]>([
    [
      'a kind that only the server raises',
      {kind: 'phoneSilent'},
      'invalidInput',
    ],
    ['chosen recipients', {recipientIds: []}, 'invalidInput'],
    ['an id that is a path', {id: 'a/b/c'}, 'invalidInput'],
    ['a time in the future', {ageMs: -1}, 'invalidInput'],
    [
      'details in the clear',
      {details: {...sealed, ciphertext: '+1 202'}},
      'invalidInput',
    ],
    [
      'oversized details',
      {details: {...sealed, ciphertext: 'A'.repeat(20_000)}},
      'tooLarge',
    ],
  ])('refuse %s', async (_, change, code) => {
    await expect(
      callAs(dad)('postAlert', {...scam(), ...change}),
    ).rejects.toThrow(code);
  });
});
