import {setTimeout as pause} from 'node:timers/promises';
import {webCryptography} from '../../../dev/standIns/webCryptography';
import {startFamily} from '../../support/family';
import {startServer, type TestServer} from '../../support/server';
import {fictionalNumber, seeAlert} from '../alerts/helpers';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test('a call that woke the app is answered before Firebase is asked for, and the listeners follow', async () => {
  const [ana, ben] = await startFamily(server, ['Ana', 'Ben'], {
    ports: {push: undefined},
  });
  const caller = fictionalNumber(1);
  await ana.services.lists.block(caller);
  await ana.settled();

  let ringing: Promise<unknown> | undefined;
  await ana.restart(() => {
    // A phone hashes on another thread, which is busy at start-up.
    const {sha256} = webCryptography;
    jest
      .spyOn(webCryptography, 'sha256')
      .mockImplementationOnce(text => pause(300, text).then(sha256));
    const usesBefore = ana.firebaseUses();
    ringing = ana
      .ring(caller.value)
      .then(answer => [answer, ana.firebaseUses() - usesBefore]);
  });

  expect(await ringing).toEqual(['blocked', 0]);
  await seeAlert(ana, await ben.services.alerts.signal('help'));
  expect(await ana.services.activity.history()).toMatchObject([
    {displaySubject: caller.value},
  ]);
});
