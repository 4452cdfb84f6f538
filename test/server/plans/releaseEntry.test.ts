import {familyPaths} from '@kithbell/contract/family';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {deleteApp, getApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {LOOPBACK, PROJECT_ID} from '../../../dev/emulatorAddress';
import {createLocalBilling} from '../../../dev/standIns/localBilling';
import {emulatorEnvironment} from '../../emulator/adminContext';
import {chosenPorts} from '../../emulator/ports';
import {newAccount} from '../../support/account';
import {newcomer, outcomeOf} from '../membership/accounts';

const ports = chosenPorts();

/** Serves what an entry exports, handing each function what Cloud Functions would. */
async function serveEntry(entry: string) {
  Object.assign(process.env, emulatorEnvironment(ports), {
    FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
  });
  const functions = require(`../../../${entry}`);
  const http = createServer(async (request, response) => {
    const {url: path = '', method, headers} = request;
    functions[path.split('/')[1]!](
      {path, method, headers, rawBody: await buffer(request)},
      {
        status: (status: number) => ({
          json: (body: unknown) =>
            response.writeHead(status).end(JSON.stringify(body)),
        }),
      },
    );
  });
  await once(http.listen(0, LOOPBACK), 'listening');
  return http;
}

let http: Awaited<ReturnType<typeof serveEntry>>;
afterEach(async () => {
  http.close();
  http.closeAllConnections();
  await getFirestore().terminate();
  await deleteApp(getApp());
});

test.each([
  ['functions/src/index.ts', 'notOnSale', 'free'],
  ['dev/functions.ts', 'done', 'premium'],
])(
  '%s answers a test purchase with "%s", and the plan is %s',
  async (entry, outcome, planId) => {
    http = await serveEntry(entry);
    const url = `http://${LOOPBACK}:${(http.address() as AddressInfo).port}`;
    const admin = await newAccount({url, ports});
    const {family} = await admin.call('createFamily', {
      name: 'Home',
      ...newcomer(),
    });
    const {receipt = ''} = await createLocalBilling(Date.now).purchase(
      'premium',
    );

    expect(await outcomeOf(admin.call('redeemPurchase', {receipt}))).toBe(
      outcome,
    );
    const stored = await getFirestore()
      .doc(familyPaths.family(family.id))
      .get();
    expect(stored.get('planId')).toBe(planId);
  },
);
