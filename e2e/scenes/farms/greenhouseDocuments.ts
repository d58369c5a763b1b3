import { DEMO_TIMEZONE } from '@/dev/demo/scenarios';
import { simulateHistory } from '@/dev/demo/simulateHistory';
import { buildRunsDocuments, listDeviceReadings } from '@/dev/demo/storeSimulatedHistory';
import type { GreenhouseScenario, HistorySample } from '@/dev/demo/types';
import { ClimateModel } from '@/dev/simulator/ClimateModel';
import type { Equipment, EquipmentKind } from '@/domain/control/equipment/types';
import type { Rule } from '@/domain/control/rules/types';
import { OFFLINE_TIMEOUT_MS, READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { createDayDocuments } from '@/domain/readings/dayDocument';
import { createMonthDocuments } from '@/domain/readings/monthDocument';
import { DAY_MS } from '@/domain/time';
import { buildThreshold } from '@/test/builders/alerts';
import { buildEquipment, buildSchedule, buildSensorRule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import type { FarmIdentity } from './types';

const HISTORY_RANGE = { startTime: NOW - 8 * DAY_MS, endTime: NOW + READING_INTERVAL_MS };

interface GreenhouseInput extends FarmIdentity {
  greenhouseId: string;
  scenario: GreenhouseScenario;
  samples: HistorySample[];
}

function buildDeviceDocuments(input: GreenhouseInput) {
  const { orgId, greenhouseId, scenario, samples, translateName } = input;
  return scenario.devices.map((deviceScenario, index) => {
    const { name, network, metrics, calibration } = deviceScenario;
    const deviceId = greenhouseId + index;
    const readings = listDeviceReadings(deviceScenario, samples);
    const [latestReading] = readings.slice(-1);
    const offlineAt = latestReading.ts + OFFLINE_TIMEOUT_MS;
    const device = buildDevice({
      ...network,
      id: deviceId,
      orgId,
      greenhouseId,
      name: translateName(name),
      status: offlineAt > NOW ? 'online' : 'offline',
      createdAt: HISTORY_RANGE.startTime + index,
      lastSeenAt: latestReading.ts,
      offlineAt,
      latestReading,
      reportedMetrics: [...metrics],
      calibrations: calibration
        ? { [calibration.metric]: { scale: calibration.scale, offset: 0 } }
        : {},
    });
    return { device, days: createDayDocuments({ orgId, greenhouseId, deviceId }, readings) };
  });
}

/** The state in which the simulation left the equipment of this `kind`. */
function getControlState(
  samples: HistorySample[],
  kind: EquipmentKind,
  rule: Rule,
): Partial<Equipment> {
  const states = samples.map(({ runningKinds }) => runningKinds.includes(kind));
  const isOn = states.at(-1);
  const since = samples[states.lastIndexOf(!isOn) + 1].reading.ts;
  const triggeredState = {
    status: 'triggered',
    since,
    endsAt: null,
    hasStoppedEquipment: false,
  } as const;
  return {
    state: isOn ? 'on' : 'off',
    stateSince: since,
    stateCause: { kind: isOn ? 'ruleTriggered' : 'ruleReleased', ruleId: rule.id, rule },
    ruleStates: isOn ? { [rule.id]: triggeredState } : {},
  };
}

function buildControlDocuments(input: GreenhouseInput) {
  const { orgId, greenhouseId, scenario, samples, translateName } = input;
  const deviceId = `${greenhouseId}0`;
  return scenario.equipment.map(({ name, kind, rule: settings }, index) => {
    const equipmentId = `${greenhouseId}-${kind}`;
    const createdAt = HISTORY_RANGE.startTime + index;
    const ruleFields = { id: `${equipmentId}-rule`, orgId, greenhouseId, equipmentId, createdAt };
    const rule =
      settings.kind === 'sensor'
        ? buildSensorRule({ ...settings, ...ruleFields, defaultSource: { deviceId, createdAt } })
        : buildSchedule({ ...settings, ...ruleFields });
    const equipment = buildEquipment({
      ...getControlState(samples, kind, rule),
      id: equipmentId,
      orgId,
      greenhouseId,
      deviceId,
      name: translateName(name),
      kind,
      channel: index + 1,
      createdAt,
    });
    return { equipment, rule };
  });
}

/** One greenhouse of the demo farm as it is at `NOW`, with eight days of history. */
export function buildGreenhouseDocuments(
  farm: FarmIdentity,
  scenario: GreenhouseScenario,
  index: number,
) {
  const { orgId, translateName } = farm;
  const { settings, profile, disturbances, thresholds } = scenario;
  const greenhouseId = orgId + index;
  const climate = new ClimateModel(profile, HISTORY_RANGE.startTime, disturbances);
  const samples = simulateHistory(scenario, climate, HISTORY_RANGE);
  const input = { ...farm, greenhouseId, scenario, samples };
  const devices = buildDeviceDocuments(input);
  const controls = buildControlDocuments(input);
  return {
    greenhouse: buildGreenhouse({
      ...settings,
      id: greenhouseId,
      orgId,
      name: translateName(settings.name),
      createdAt: HISTORY_RANGE.startTime + index,
    }),
    devices: devices.map(({ device }) => device),
    readings: devices.flatMap(({ days }) => days),
    hourlyReadings: devices.flatMap(({ days }) => createMonthDocuments(days, DEMO_TIMEZONE)),
    thresholds: thresholds.map((limits) => buildThreshold({ ...limits, orgId, greenhouseId })),
    equipment: controls.map(({ equipment }) => equipment),
    rules: controls.map(({ rule }) => rule),
    equipmentRuns: buildRunsDocuments(
      controls.map(({ equipment }) => equipment),
      samples,
    ),
  };
}
