import type { ThresholdSettings } from '@/domain/alerts/types';
import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '@/domain/time';

import { DEFAULT_CLIMATE_PROFILE } from '../simulator/ClimateModel';
import type { GreenhouseScenario } from './types';

export const DEMO_TIMEZONE = 'Asia/Bangkok';

const SENSOR_RULE = {
  kind: 'sensor',
  enabled: true,
  action: 'on',
  durationMin: null,
  cooldownMin: null,
  activeFrom: null,
  activeTo: null,
  sourceDeviceId: null,
} as const;

const DAILY_SCHEDULE = {
  kind: 'schedule' as const,
  enabled: true,
  weekdays: [...ISO_WEEKDAYS],
  cycle: null,
};

function buildThreshold(
  metric: ThresholdSettings['metric'],
  min: number | null,
  max: number | null,
  options: Partial<ThresholdSettings> = {},
): ThresholdSettings {
  return { metric, min, max, enabled: true, nightLimits: null, delayMin: null, ...options };
}

/** Salt has built up in the soil, so an EC alert is open at any time of day. */
function buildMelonHouse(endTime: EpochMs): GreenhouseScenario {
  const manualRunTime = endTime - 22 * HOUR_MS;
  return {
    settings: { name: 'Melon House', type: 'soil', timezone: DEMO_TIMEZONE },
    profile: DEFAULT_CLIMATE_PROFILE,
    devices: [
      {
        name: 'North controller',
        network: { ssid: 'Farm-2.4G', rssi: -58 },
        metrics: ['airTempC', 'airHumidityPct', 'lightLux', 'soilMoisturePct'],
      },
      {
        name: 'Bed 4 probe',
        network: { ssid: 'Farm-2.4G', rssi: -81 },
        metrics: ['soilMoisturePct', 'soilPh', 'soilEcMsCm'],
        calibration: { metric: 'soilEcMsCm', scale: 0.001 },
      },
    ],
    equipment: [
      {
        name: 'Exhaust fan',
        kind: 'fan',
        rule: { ...SENSOR_RULE, metric: 'airTempC', operator: 'gt', value: 32, hysteresis: 2 },
      },
      {
        name: 'Drip pump',
        kind: 'pump',
        rule: {
          ...SENSOR_RULE,
          metric: 'soilMoisturePct',
          operator: 'lt',
          value: 42,
          hysteresis: 16,
        },
      },
      {
        name: 'Grow lights',
        kind: 'led',
        rule: { ...DAILY_SCHEDULE, activeFrom: '18:00', activeTo: '22:00' },
      },
    ],
    thresholds: [
      buildThreshold('airTempC', 18, 35, { nightLimits: { min: 17, max: 33 }, delayMin: 10 }),
      buildThreshold('airHumidityPct', 45, 95),
      buildThreshold('soilMoisturePct', 40, 78),
      buildThreshold('soilPh', 5.8, 7),
      buildThreshold('soilEcMsCm', 1.2, 2.5),
    ],
    disturbances: [
      {
        metric: 'soilEcMsCm',
        offset: 0.9,
        startTime: endTime - 12 * HOUR_MS,
        endTime: Infinity,
        rampMs: 12 * HOUR_MS,
      },
    ],
    outages: [{ startTime: endTime - 17 * HOUR_MS, endTime: endTime - 15.5 * HOUR_MS }],
    userActions: [
      {
        type: 'updateThreshold',
        time: endTime - 27 * HOUR_MS,
        threshold: buildThreshold('soilPh', 6, 6.8),
      },
      { type: 'runEquipment', time: manualRunTime, kind: 'pump', durationMin: 5 },
      { type: 'restoreAutoMode', time: manualRunTime + 9 * MINUTE_MS, kind: 'pump' },
      { type: 'exportLastDay', time: endTime - 81 * MINUTE_MS },
    ],
    replayStartTime: endTime - 27 * HOUR_MS,
  };
}

/** Healthy now, after a pH spike a few hours ago. */
function buildLettuceHouse(endTime: EpochMs): GreenhouseScenario {
  return {
    settings: { name: 'Lettuce NFT', type: 'hydroponic', timezone: DEMO_TIMEZONE },
    profile: {
      lightTransmission: 0.26,
      baseGainC: -0.7,
      solarGainC: 1.8,
      meanPh: 5.95,
      meanEcMsCm: 1.6,
    },
    devices: [
      {
        name: 'Tank controller',
        network: { ssid: 'Farm-2.4G', rssi: -64 },
        metrics: ['airTempC', 'airHumidityPct', 'lightLux', 'soilPh', 'soilEcMsCm'],
      },
    ],
    equipment: [
      {
        name: 'Nutrient pump',
        kind: 'pump',
        rule: {
          ...DAILY_SCHEDULE,
          activeFrom: '05:00',
          activeTo: '23:00',
          cycle: { onMin: 15, offMin: 45 },
        },
      },
      {
        name: 'Circulation fan',
        kind: 'fan',
        rule: { ...SENSOR_RULE, metric: 'airTempC', operator: 'gt', value: 28, hysteresis: 2 },
      },
    ],
    thresholds: [
      buildThreshold('airTempC', 15, 35),
      buildThreshold('soilPh', 5.5, 6.5),
      buildThreshold('soilEcMsCm', 1.1, 2),
    ],
    disturbances: [
      {
        metric: 'soilPh',
        offset: 0.9,
        startTime: endTime - 4 * HOUR_MS,
        endTime: endTime - 2 * HOUR_MS,
        rampMs: 50 * MINUTE_MS,
      },
    ],
    outages: [],
    userActions: [{ type: 'acknowledgeAlerts', time: endTime - 3 * HOUR_MS }],
    replayStartTime: endTime - 4 * HOUR_MS,
  };
}

/** Went offline 24 minutes ago, with an acknowledged pH alert. */
function buildSeedlingNursery(endTime: EpochMs): GreenhouseScenario {
  return {
    settings: { name: 'Seedling Nursery', type: 'soil', timezone: DEMO_TIMEZONE },
    profile: {
      lightTransmission: 0.15,
      baseGainC: 0.3,
      solarGainC: 2.5,
      meanPh: 6.2,
      meanEcMsCm: 0.9,
    },
    devices: [
      {
        name: 'Bench controller',
        network: { ssid: 'Nursery-AP', rssi: -77 },
        metrics: SENSOR_METRIC_KEYS,
      },
    ],
    equipment: [
      {
        name: 'Misting pump',
        kind: 'pump',
        rule: {
          ...SENSOR_RULE,
          metric: 'soilMoisturePct',
          operator: 'lt',
          value: 56,
          hysteresis: 8,
        },
      },
    ],
    thresholds: [buildThreshold('soilMoisturePct', 50, 80), buildThreshold('soilPh', 5.5, 6.8)],
    disturbances: [
      {
        metric: 'soilPh',
        offset: -1,
        startTime: endTime - 9 * HOUR_MS,
        endTime: Infinity,
        rampMs: 4 * HOUR_MS,
      },
    ],
    outages: [{ startTime: endTime - 21 * MINUTE_MS, endTime: Infinity }],
    userActions: [{ type: 'acknowledgeAlerts', time: endTime - 5 * HOUR_MS }],
    replayStartTime: endTime - 2 * DAY_MS,
  };
}

export function buildScenarios(endTime: EpochMs): GreenhouseScenario[] {
  return [buildMelonHouse(endTime), buildLettuceHouse(endTime), buildSeedlingNursery(endTime)];
}
