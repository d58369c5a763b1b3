import {
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsFunction,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/callables';
import { SECOND_MS } from '@/domain/time';

import { CALLABLE_HANDLERS } from './callables';
import type { Caller, RequestContext, ServerServices } from './core/context';
import { readDeviceRequest } from './deviceApi/readDeviceRequest';
import { routeDeviceRequest } from './deviceApi/routeDeviceRequest';
import { runScheduledJob, SCHEDULED_JOBS, type ScheduledJobName } from './scheduledJobs';

function getCaller({ auth }: CallableRequest<unknown>): Caller | null {
  if (auth?.token.email === undefined) return null;

  const isPasswordSession = auth.token.firebase.sign_in_provider === 'password';
  return {
    userId: auth.uid,
    email: auth.token.email,
    isEmailVerified: auth.token.email_verified === true,
    authenticatedAt: isPasswordSession ? auth.token.auth_time * SECOND_MS : null,
  };
}

/**
 * Builds every Cloud Function, keyed by its deployed name. `getServices` is first called by a
 * request, because settings and secrets have no value while the Firebase CLI loads the module.
 */
export function createFunctions(
  getServices: () => ServerServices,
  secrets: GlobalOptions['secrets'] = [],
): Record<string, HttpsFunction> {
  const options = { region: FUNCTIONS_REGION, secrets };
  const createContext = (): RequestContext => ({ ...getServices(), now: Date.now() });
  const functions: Record<string, HttpsFunction> = {};

  functions.handleDeviceRequest = onRequest(
    { ...options, memory: '512MiB', timeoutSeconds: 30, maxInstances: 20, invoker: 'public' },
    async (request, response) => {
      const deviceRequest = await readDeviceRequest(request);
      const { status, body } = await routeDeviceRequest(deviceRequest, createContext());
      response.status(status).json(body);
    },
  );

  for (const [callableName, handler] of Object.entries(CALLABLE_HANDLERS)) {
    // An instance has the memory for one export page, not for the default of 80 at once.
    const scaling =
      callableName === 'exportReadings'
        ? { concurrency: 1, maxInstances: 20 }
        : { maxInstances: 5 };
    functions[callableName] = onCall(
      { ...options, ...scaling, memory: '256MiB', timeoutSeconds: 60 },
      (request: CallableRequest<unknown>) =>
        handler(request.data, { ...createContext(), caller: getCaller(request) }),
    );
  }

  for (const jobName of Object.keys(SCHEDULED_JOBS) as ScheduledJobName[]) {
    const { schedule, timeoutSeconds } = SCHEDULED_JOBS[jobName];
    functions[jobName] = onSchedule(
      {
        ...options,
        schedule,
        timeZone: 'Etc/UTC',
        timeoutSeconds,
        memory: '512MiB',
        maxInstances: 2,
      },
      () => runScheduledJob(jobName, createContext()),
    );
  }

  return functions;
}
