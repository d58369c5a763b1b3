import { buildScenarios } from '@/dev/demo/scenarios';
import type { GreenhouseScenario } from '@/dev/demo/types';
import type { Equipment } from '@/domain/control/equipment/types';
import type { Device } from '@/domain/devices/types';
import { getMembershipId } from '@/domain/teams/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import {
  buildAlert,
  buildEquipmentFaultAlert,
  buildSensorFaultAlert,
} from '@/test/builders/alerts';
import { buildCommand } from '@/test/builders/control';
import { buildReading } from '@/test/builders/devices';
import { buildOrganisation, NOW } from '@/test/builders/organisation';

import type { FarmDocuments, FarmIdentity } from './types';
import { buildTypicalFarm, getAlertFields } from './typicalFarm';

const REPEATED_ALERT_COUNT = 100;
const EXTREME_READING = buildReading({
  airTempC: -20,
  airHumidityPct: 100,
  lightLux: 200_000,
  soilMoisturePct: 100,
  soilPh: null,
  soilEcMsCm: null,
});

/** Gives the charts and their statistics six-digit values. */
function increaseLight(scenario: GreenhouseScenario): GreenhouseScenario {
  const lightTransmission = scenario.profile.lightTransmission + 1;
  return { ...scenario, profile: { ...scenario.profile, lightTransmission } };
}

function addDeviceFaults([controller, probe, ...otherDevices]: Device[]): Device[] {
  const metricFaults: Device['metricFaults'] = {
    soilPh: { reason: 'outOfRange', receivedValue: 15, consecutiveCount: 5 },
    soilEcMsCm: { reason: 'looksLikeMicrosiemens', receivedValue: 1400, consecutiveCount: 5 },
  };
  const probeReading = { ...EXTREME_READING, airTempC: null, airHumidityPct: null, lightLux: null };
  return [
    { ...controller, latestReading: EXTREME_READING, ssid: 'Highland-Research-Station-2.4GHz' },
    {
      ...probe,
      latestReading: probeReading,
      metricFaults,
      calibrations: {},
      clockWarning: 'unset',
    },
    ...otherDevices,
  ];
}

/** The fan failed to stop, the pump is in a timed run, and the lights wait for the device. */
function addCommands({ owner }: FarmIdentity, equipment: Equipment[]): Equipment[] {
  const [fan, pump, lights, ...otherEquipment] = equipment;
  const cause = { kind: 'user', userId: owner.userId, userName: owner.displayName } as const;
  const queuedCommand = buildCommand({ cause });
  return [
    {
      ...fan,
      state: 'on',
      latestCommand: buildCommand({ cause, action: 'off', status: 'failed' }),
    },
    {
      ...pump,
      mode: 'manual',
      state: 'on',
      stateCause: cause,
      stateSince: NOW - 5 * MINUTE_MS,
      runEndsAt: NOW + 10 * MINUTE_MS,
      ruleStates: {},
    },
    { ...lights, mode: 'manual', latestCommand: queuedCommand, pendingCommandId: queuedCommand.id },
    ...otherEquipment,
  ];
}

function buildExtremeAlerts({ devices: [controller, probe], equipment: [fan] }: FarmDocuments) {
  const repeatedAlerts = Array.from({ length: REPEATED_ALERT_COUNT }, (_, index) =>
    buildAlert(getAlertFields(controller, (index + 2) * HOUR_MS)),
  );
  return [
    buildAlert({ ...getAlertFields(controller, MINUTE_MS), bound: 'low', value: -20, limit: 18 }),
    buildAlert({
      ...getAlertFields(controller, 2 * MINUTE_MS),
      metric: 'lightLux',
      value: 200_000,
      limit: 120_000,
    }),
    buildSensorFaultAlert({ ...getAlertFields(probe, 3 * MINUTE_MS), metric: 'soilPh' }),
    buildEquipmentFaultAlert({
      ...getAlertFields(controller, 4 * MINUTE_MS),
      equipmentId: fan.id,
      equipmentName: fan.name,
    }),
    ...repeatedAlerts,
  ];
}

/** The widest values, every kind of fault, more than 99 alerts, and a second organisation. */
export function buildExtremeFarm(farm: FarmIdentity): FarmDocuments {
  const documents = buildTypicalFarm(farm, buildScenarios(NOW).map(increaseLight));
  const school = buildOrganisation({
    id: `${farm.orgId}-school`,
    name: farm.translateName('Demo School'),
  });
  const schoolMembership = {
    ...documents.memberships[0],
    id: getMembershipId(school.id, farm.owner.userId),
    orgId: school.id,
  };
  return {
    ...documents,
    organisations: [...documents.organisations, school],
    memberships: [...documents.memberships, schoolMembership],
    devices: addDeviceFaults(documents.devices),
    equipment: addCommands(farm, documents.equipment),
    alerts: [...documents.alerts, ...buildExtremeAlerts(documents)],
  };
}
