import { onCall, type HttpsFunction } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/callables';
import { createFunctions } from '@/functions/src/createFunctions';
import { runScheduledJob, SCHEDULED_JOBS } from '@/functions/src/scheduledJobs';

import { createEmulatorServices } from '../emulators/emulatorServices';
import { getEnvironment } from '../emulators/environments';
import { createFirestorePushSender } from '../fakes/firestorePushSender';
import { createHandlerTransport } from '../simulator/handlerTransport';
import type { DevCallableName, DevCallables } from './contract';

const emulatorServices = createEmulatorServices(getEnvironment(process.env.TONKLA_ENVIRONMENT));
const services = {
  ...emulatorServices,
  pushSender: createFirestorePushSender(emulatorServices.firestore),
};

function defineDevCallable<Name extends DevCallableName>(
  handler: (input: DevCallables[Name]['input']) => Promise<DevCallables[Name]['output']>,
): HttpsFunction {
  const { timeoutSeconds } = SCHEDULED_JOBS.runMinuteJob;
  return onCall({ region: FUNCTIONS_REGION, timeoutSeconds }, ({ data }) => handler(data));
}

const devFunctions: Record<DevCallableName, HttpsFunction> = {
  runJobAt: defineDevCallable<'runJobAt'>(async ({ jobName, now }) => {
    await runScheduledJob(jobName, { ...services, now });
    return null;
  }),
  sendDeviceRequestAt: defineDevCallable<'sendDeviceRequestAt'>(({ request, now }) => {
    const sendRequest = createHandlerTransport(() => ({ ...services, now }));
    return sendRequest(request);
  }),
};

module.exports = { ...createFunctions(() => services), ...devFunctions };
