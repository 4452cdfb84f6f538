import {
  DEDICATED_FUNCTIONS,
  SHARED_FUNCTION,
} from '@kithbell/contract/transport';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onRequest, type HttpsFunction} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {handlers, jobs} from './catalogue';
import {createDispatcher} from './core/dispatcher';
import {logFailure} from './core/logFailure';
import type {Job, ServerContext, ServerOptions} from './core/types';

/** A cold start would use up a lookup's three seconds and an alert's one. */
const KEPT_WARM = ['lookup', 'postAlert'];

export function createFunctions(
  options: ServerOptions,
): Record<string, HttpsFunction | ScheduleFunction> {
  const app = initializeApp();
  const reportSecret = defineSecret('REPORT_SECRET');
  const secrets = [reportSecret];
  const context: ServerContext = {
    ...options,
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    reportSecret: () => reportSecret.value(),
  };
  const dispatch = createDispatcher(handlers, context);

  function serve(functionName: string): HttpsFunction {
    const minInstances = KEPT_WARM.includes(functionName) ? 1 : 0;
    return onRequest(
      {secrets, minInstances, maxInstances: 20, invoker: 'public'},
      async ({path, method, headers, rawBody}, response) => {
        const name =
          functionName === SHARED_FUNCTION
            ? path.slice(path.lastIndexOf('/') + 1)
            : functionName;
        const {status, envelope} = await dispatch({
          name,
          method,
          headers,
          body: rawBody,
        });
        response.status(status).json(envelope);
      },
    );
  }

  function schedule(name: string, job: Job): ScheduleFunction {
    return onSchedule(
      {
        secrets,
        schedule: `every ${job.everyMinutes} minutes`,
        timeoutSeconds: 540,
        memory: '512MiB',
      },
      () =>
        job.run(context).catch((failure: unknown) => {
          logFailure(name, failure);
          throw new Error(`${name} failed`);
        }),
    );
  }

  return Object.fromEntries([
    ...[...DEDICATED_FUNCTIONS, SHARED_FUNCTION].map(name => [
      name,
      serve(name),
    ]),
    ...Object.entries(jobs).map(([name, job]) => [name, schedule(name, job)]),
  ]);
}
