import {
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsFunction,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION, type CallableName } from '@/domain/callables';
import { SECOND_MS } from '@/domain/time';

import { CALLABLE_HANDLERS } from './callables';
import type { Caller, RequestContext, ServerServices } from './core/context';
import { enforceInputLimits } from './core/enforceInputLimits';
import { readDeviceRequest } from './deviceApi/readDeviceRequest';
import { routeDeviceRequest } from './deviceApi/routeDeviceRequest';
import { runScheduledJob, SCHEDULED_JOBS, type ScheduledJobName } from './scheduledJobs';

const DEFAULT_OPTIONS = {
  region: FUNCTIONS_REGION,
  // A cold start is CPU-bound, and less than one vCPU also limits an instance to one request.
  cpu: 1,
  // An idle instance uses half of the default 256 MiB, and a busy one serves 80 requests.
  memory: '512MiB',
  timeoutSeconds: 60,
  // A project with the lowest Cloud Run quota cannot deploy a function with a higher cap.
  maxInstances: 10,
} satisfies GlobalOptions;

/** Below `timeoutSeconds`, at which Cloud Run answers 504 and leaves the handler running. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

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
  const options = { ...DEFAULT_OPTIONS, secrets };
  const createJobContext = (): RequestContext => ({ ...getServices(), now: Date.now() });
  const createRequestContext = (): RequestContext => ({
    ...createJobContext(),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const functions: Record<string, HttpsFunction> = {};

  functions.handleDeviceRequest = onRequest(
    { ...options, invoker: 'public' },
    async (request, response) => {
      const deviceRequest = await readDeviceRequest(request);
      const { status, body } = await routeDeviceRequest(deviceRequest, createRequestContext());
      response.status(status).json(body);
    },
  );

  for (const callableName of Object.keys(CALLABLE_HANDLERS) as CallableName[]) {
    const handler = CALLABLE_HANDLERS[callableName];
    // An instance has the memory for one export page, not for the default of 80 at once.
    const scaling = callableName === 'exportReadings' ? { concurrency: 1 } : {};
    const callable = onCall({ ...options, ...scaling }, (request: CallableRequest<unknown>) =>
      handler(request.data, { ...createRequestContext(), caller: getCaller(request) }),
    );
    functions[callableName] = enforceInputLimits(callable);
  }

  for (const jobName of Object.keys(SCHEDULED_JOBS) as ScheduledJobName[]) {
    const { steps, ...jobOptions } = SCHEDULED_JOBS[jobName];
    functions[jobName] = onSchedule(
      { ...options, ...jobOptions, timeZone: 'Etc/UTC', maxInstances: 2 },
      async () => {
        const failedStepNames = await runScheduledJob(jobName, createJobContext());
        // Cloud Scheduler records and retries a failure only if the function fails.
        if (failedStepNames.length > 0) {
          throw new Error(`${jobName} had failed steps: ${failedStepNames.join(', ')}`);
        }
      },
    );
  }

  return functions;
}
