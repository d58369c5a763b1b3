import { DateTime } from 'luxon';

import { OFFLINE_TIMEOUT_MS, READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { DAY_MS, HOUR_MS, SECOND_MS, type EpochMs, type TimeRange } from '@/domain/time';
import type { ServerServices } from '@/functions/src/core/context';
import { runScheduledJob } from '@/functions/src/scheduledJobs';

import { ClimateModel } from '../simulator/ClimateModel';
import { DemoControllers } from './DemoControllers';
import { DemoServer } from './DemoServer';
import { performUserAction } from './performUserAction';
import { buildScenarios, DEMO_TIMEZONE } from './scenarios';
import { seedTeam } from './seedTeam';
import { selectReplaySamples } from './selectReplaySamples';
import { setUpGreenhouse } from './setUpGreenhouse';
import { simulateHistory } from './simulateHistory';
import { storeSimulatedHistory } from './storeSimulatedHistory';
import type { GreenhouseScenario } from './types';

interface DemoGreenhouse {
  greenhouseId: string;
  isOnline: boolean;
  controllers: DemoControllers;
  /** In the state at which the stored history ends. */
  climate: ClimateModel;
}

/** One greenhouse is added per day, and the last one still has 90 days of history. */
const FARM_AGE_DAYS = 94;
/** Longer than the poll interval, so that the controller collects the action's command. */
const USER_ACTION_DELAY_MS = 20 * SECOND_MS;

async function seedGreenhouse(
  server: DemoServer,
  orgId: string,
  scenario: GreenhouseScenario,
  range: TimeRange,
): Promise<DemoGreenhouse> {
  server.now = range.startTime;
  const climate = new ClimateModel(scenario.profile, range.startTime, scenario.disturbances);
  const controllers = new DemoControllers(server, climate.getValues());
  const greenhouse = await setUpGreenhouse(server, controllers, orgId, scenario);
  const history = simulateHistory(scenario, climate, range);

  for (const { reading, isOnline } of selectReplaySamples(scenario, history)) {
    if (!isOnline) {
      server.now += OFFLINE_TIMEOUT_MS;
      await runScheduledJob('runMinuteJob', server.getContext());
      continue;
    }
    server.now = reading.ts;
    controllers.setSensorValues(reading);
    await controllers.runLoopOnce();
    for (const action of scenario.userActions.filter(({ time }) => time === reading.ts)) {
      server.now += USER_ACTION_DELAY_MS;
      await performUserAction(server, greenhouse, action);
      await controllers.runLoopOnce();
    }
  }

  await storeSimulatedHistory(server.services.firestore, greenhouse, history);
  const isOnline = history.at(-1)?.isOnline === true;
  return { greenhouseId: greenhouse.greenhouseId, isOnline, controllers, climate };
}

/** Fills empty emulators with the demo farm as it is at `now`. */
export async function seedDemoFarm(
  services: ServerServices,
  now: EpochMs,
): Promise<DemoGreenhouse[]> {
  const lastReadingTime = now - (now % READING_INTERVAL_MS);
  // No rule or schedule is on at 07:30, so the set-up issues no command.
  const organisationCreatedAt = DateTime.fromMillis(now, { zone: DEMO_TIMEZONE })
    .startOf('day')
    .plus({ days: -FARM_AGE_DAYS, hours: 7, minutes: 30 })
    .toMillis();
  const server = new DemoServer(services, organisationCreatedAt);
  const orgId = await seedTeam(server);

  const greenhouses: DemoGreenhouse[] = [];
  for (const [index, scenario] of buildScenarios(lastReadingTime).entries()) {
    const startTime = organisationCreatedAt + (index + 1) * DAY_MS;
    const range = { startTime, endTime: lastReadingTime + READING_INTERVAL_MS };
    greenhouses.push(await seedGreenhouse(server, orgId, scenario, range));
  }

  server.now = now - 2 * HOUR_MS;
  await server.callFunction('owner', 'createInvite', {
    orgId,
    email: 'student@example.com',
    role: 'viewer',
    greenhouseIds: greenhouses.slice(0, 1).map(({ greenhouseId }) => greenhouseId),
  });
  return greenhouses;
}
