import { Cron } from 'croner';

import { SCHEDULED_JOBS, type ScheduledJobName } from '@/functions/src/scheduledJobs';

import { seedDemoFarm } from '../demo/seedDemoFarm';
import { callDevFunction } from '../emulators/callableClient';
import { createEmulatorServices } from '../emulators/emulatorServices';
import { DEV_ENVIRONMENT, getFunctionUrl, LOOPBACK_ADDRESS } from '../emulators/environments';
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

runScript(async () => {
  const host = process.argv[2] ?? LOOPBACK_ADDRESS;
  console.log('Seeding the demo farm...');
  const greenhouses = await seedDemoFarm(createEmulatorServices(DEV_ENVIRONMENT), Date.now());
  const transport = createHttpTransport(getFunctionUrl(DEV_ENVIRONMENT, 'handleDeviceRequest'));
  for (const { controllers, climate } of greenhouses) {
    controllers.startLiveOperation(transport, climate);
  }
  startScheduledJobs();
  console.log(`\n${formatReadyMessage(host)}\n`);
});
