import {MINUTE} from '@kithbell/contract/time';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {basename, join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {LOOPBACK} from '../../dev/emulatorAddress';
import {createEmulatorCatchUp} from '../../dev/emulatorCatchUp';
import {createLocalPush} from '../../dev/standIns/localPush';
import {createTestPurchaseVerifier} from '../../dev/standIns/testPurchaseVerifier';
import {handlers, jobs} from '../../functions/src/catalogue';
import {
  createDispatcher,
  type Dispatcher,
} from '../../functions/src/core/dispatcher';
import type {ServerOptions} from '../../functions/src/core/types';
import {openAdminContext} from '../emulator/adminContext';
import {chosenPorts} from '../emulator/ports';
import {createTestClock} from './testClock';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

async function loadRules(projectUrl: string) {
  const content = await readFile(
    join(__dirname, '../../functions/firestore.rules'),
    'utf8',
  );
  const reply = await fetch(`${projectUrl}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({rules: {files: [{content}]}}),
  });
  if (!reply.ok) {
    throw new Error(await reply.text());
  }
}

async function listen(dispatch: Dispatcher) {
  const http = createServer((request, response) => {
    const {url = '', method, headers} = request;
    buffer(request).then(
      async body => {
        const {status, envelope} = await dispatch({
          name: basename(url),
          method,
          headers,
          body,
        });
        response.writeHead(status).end(JSON.stringify(envelope));
      },
      () => response.destroy(),
    );
  });
  http.keepAliveTimeout = 10 * MINUTE;
  await once(http.listen(0, LOOPBACK), 'listening');
  return http;
}

/** The real handlers and jobs, on a Firestore project of their own and a clock that can be moved. */
export async function startServer(options: ServerOptions = {}) {
  const ports = chosenPorts();
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const projectUrl = `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${projectId}`;
  const clock = createTestClock();
  const context = {
    ...openAdminContext(ports, projectId),
    now: clock.now,
    purchaseVerifier: createTestPurchaseVerifier(clock.now),
    ...options,
  };
  await loadRules(projectUrl);
  const dispatch = createDispatcher(handlers, context);
  const catchUp = createEmulatorCatchUp();
  const underWay = new Set<Promise<unknown>>();
  const http = await listen(call => {
    const reply = dispatch(call).finally(() => underWay.delete(reply));
    underWay.add(reply);
    catchUp.noteCall();
    return reply;
  });
  const phones = new Set<{settled(): Promise<void>; stop(): Promise<void>}>();
  const settled = () => Promise.all([...phones].map(phone => phone.settled()));

  let jobsCheckedAt = clock.now();

  async function runJobs(chosen = Object.values(jobs)) {
    for (const job of chosen) {
      await job.run(context);
    }
    catchUp.noteCall();
  }

  return {
    ports,
    projectId,
    url: `http://${LOOPBACK}:${(http.address() as AddressInfo).port}`,
    context,
    db: context.db,
    clock,
    push: createLocalPush(),
    catchUp,
    phones,
    runJobs,
    /** Lives through `ms`: jobs run on their schedules and phones on their timers. */
    async pass(ms: number, stepMs = MINUTE) {
      for (let passed = 0; passed < ms; passed += stepMs) {
        await settled();
        clock.advance(stepMs);
        await settled();
        const round = (time: number, minutes: number) =>
          Math.floor(time / (minutes * MINUTE));
        const since = jobsCheckedAt;
        jobsCheckedAt = clock.now();
        await runJobs(
          Object.values(jobs).filter(
            ({everyMinutes}) =>
              round(jobsCheckedAt, everyMinutes) > round(since, everyMinutes),
          ),
        );
      }
    },
    async stop() {
      await Promise.all([...phones].map(phone => phone.stop()));
      http.close();
      http.closeAllConnections();
      await Promise.all(underWay);
      catchUp.stop();
      await context.close();
      await fetch(`${projectUrl}/databases/(default)/documents`, {
        method: 'DELETE',
      });
    },
  };
}
