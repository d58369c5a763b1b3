import { Cron } from 'croner';

import { SCHEDULED_JOBS, type ScheduledJobName } from '@/functions/src/scheduledJobs';

import { seedDemoFarm } from '../demo/seedDemoFarm';
import { callDevFunction } from '../emulators/callableClient';
import { createEmulatorServices } from '../emulators/emulatorServices';
import {
  DEV_ENVIRONMENT,
  getFunctionUrl,
  getWebUrl,
  LOOPBACK_ADDRESS,
} from '../emulators/environments';
import { createHttpTransport } from '../simulator/deviceTransport';
import { formatReadyMessage } from './readyMessage';
import { runScript } from './runScript';

/** The emulator never triggers `onSchedule` functions. */
function startScheduledJobs(): Cron[] {
  return (Object.keys(SCHEDULED_JOBS) as ScheduledJobName[]).map((jobName) => {
    const logError = (error: unknown): void => console.error(`${jobName} failed: ${String(error)}`);
    const options = { timezone: 'Etc/UTC', protect: true, catch: logError };
    return new Cron(SCHEDULED_JOBS[jobName].schedule, options, async () => {
      await callDevFunction(DEV_ENVIRONMENT, 'runJobAt', { jobName, now: Date.now() });
    });
  });
}

async function startDemoFarm(): Promise<void> {
  const greenhouses = await seedDemoFarm(createEmulatorServices(DEV_ENVIRONMENT), Date.now());
  const transport = createHttpTransport(getFunctionUrl(DEV_ENVIRONMENT, 'handleDeviceRequest'));
  for (const { isOnline, controllers, climate } of greenhouses) {
    if (isOnline) controllers.startLiveOperation(transport, climate);
  }
  startScheduledJobs();
  console.log('The demo farm is running.');
}

/** Metro bundles on the first request, which would leave the first visitor with a blank page. */
async function requestWebBundle(): Promise<void> {
  const pageUrl = getWebUrl(DEV_ENVIRONMENT);
  try {
    const html = await (await fetch(pageUrl)).text();
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '/';
    await (await fetch(new URL(bundlePath, pageUrl))).arrayBuffer();
  } catch (error) {
    console.warn(`The website will be bundled when it is first opened: ${String(error)}`);
  }
}

runScript(async () => {
  const host = process.argv[2] ?? LOOPBACK_ADDRESS;
  console.log('Seeding the demo farm and bundling the website...');
  await Promise.all([startDemoFarm(), requestWebBundle()]);
  console.log(`\n${formatReadyMessage(host)}\n`);
});
