import { buildScenarios } from '@/dev/demo/scenarios';
import type { Device } from '@/domain/devices/types';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import { buildGreenhouseDocuments } from './greenhouseDocuments';
import { buildLogEntries } from './logEntries';
import { buildTeamDocuments } from './teamDocuments';
import type { FarmDocuments, FarmIdentity } from './types';

/** The fields of an alert that `device` opened `ageMs` ago. */
export function getAlertFields({ id, orgId, greenhouseId, name }: Device, ageMs: number) {
  const openedAt = NOW - ageMs;
  return { id: `${id}-${openedAt}`, orgId, greenhouseId, deviceId: id, deviceName: name, openedAt };
}

function buildAlerts({ owner }: FarmIdentity, devices: Device[]) {
  const [, probe, tankController, benchController] = devices;
  return [
    buildAlert({
      ...getAlertFields(probe, 95 * MINUTE_MS),
      metric: 'soilEcMsCm',
      value: 2.53,
      limit: 2.5,
    }),
    buildOfflineAlert({
      ...getAlertFields(benchController, 15 * MINUTE_MS),
      lastReadingAt: NOW - 24 * MINUTE_MS,
    }),
    buildAlert({
      ...getAlertFields(benchController, 6 * HOUR_MS),
      metric: 'soilPh',
      bound: 'low',
      value: 5.4,
      limit: 5.5,
      status: 'acknowledged',
      ackBy: owner.userId,
      ackByName: owner.displayName,
      ackAt: NOW - 5 * HOUR_MS,
    }),
    buildAlert({
      ...getAlertFields(tankController, 4 * HOUR_MS),
      metric: 'soilPh',
      value: 6.6,
      limit: 6.5,
      status: 'resolved',
      resolvedAt: NOW - 2 * HOUR_MS,
    }),
  ];
}

/** The demo farm of `npm run dev`, as documents. */
export function buildTypicalFarm(
  farm: FarmIdentity,
  scenarios = buildScenarios(NOW),
): FarmDocuments {
  const parts = scenarios.map((scenario, index) => buildGreenhouseDocuments(farm, scenario, index));
  const devices = parts.flatMap((part) => part.devices);
  return {
    ...buildTeamDocuments(farm),
    greenhouses: parts.map((part) => part.greenhouse),
    devices,
    readings: parts
      .flatMap((part) => part.readings)
      .map((day) => ({ ...day, needsAggregation: false })),
    hourlyReadings: parts.flatMap((part) => part.hourlyReadings),
    thresholds: parts.flatMap((part) => part.thresholds),
    equipment: parts.flatMap((part) => part.equipment),
    equipmentRuns: parts.flatMap((part) => part.equipmentRuns),
    rules: parts.flatMap((part) => part.rules),
    commands: [],
    alerts: buildAlerts(farm, devices),
    logEntries: buildLogEntries(farm, parts[0]),
  };
}
