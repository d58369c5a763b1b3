import type { Command, UserCause } from '@/domain/control/commands/types';
import { INITIAL_EQUIPMENT_CONTROL_STATE, type Equipment } from '@/domain/control/equipment/types';
import type { Schedule, SensorRule } from '@/domain/control/rules/types';

import { DEVICE_ID } from './devices';
import { GREENHOUSE_ID, NOW, ORG_ID } from './organisation';

export const EQUIPMENT_ID = 'exhaust-fan';
export const RULE_ID = 'heat-rule';
const SCHEDULE_ID = 'day-schedule';
export const USER_CAUSE: UserCause = { kind: 'user', userId: 'owner', userName: 'Test owner' };

const COMMON_FIELDS = { orgId: ORG_ID, greenhouseId: GREENHOUSE_ID, createdAt: NOW };

/** A fan on channel 1 that is off and in auto mode. */
export function buildEquipment(overrides: Partial<Equipment> = {}): Equipment {
  return {
    ...COMMON_FIELDS,
    ...INITIAL_EQUIPMENT_CONTROL_STATE,
    id: EQUIPMENT_ID,
    deviceId: DEVICE_ID,
    name: 'Exhaust fan',
    kind: 'fan',
    channel: 1,
    stateSince: NOW,
    ...overrides,
  };
}

/** A queued manual "on". */
export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    ...COMMON_FIELDS,
    id: `${EQUIPMENT_ID}-1`,
    equipmentId: EQUIPMENT_ID,
    deviceId: DEVICE_ID,
    channel: 1,
    sequenceNumber: 1,
    action: 'on',
    cause: USER_CAUSE,
    source: 'user',
    issuedBy: 'owner',
    status: 'queued',
    isCancelled: false,
    isRetry: false,
    endsAt: null,
    durationMin: null,
    offlineTimeoutSeconds: null,
    sentAt: null,
    ackAt: null,
    ...overrides,
  };
}

/** On above 32 °C, off below 30 °C. */
export const HEAT_RULE_FIELDS = {
  enabled: true,
  metric: 'airTempC',
  operator: 'gt',
  value: 32,
  hysteresis: 2,
  action: 'on',
  durationMin: null,
  activeFrom: null,
  activeTo: null,
} as const;

export function buildSensorRule(overrides: Partial<SensorRule> = {}): SensorRule {
  return {
    ...COMMON_FIELDS,
    id: RULE_ID,
    kind: 'sensor',
    equipmentId: EQUIPMENT_ID,
    ...HEAT_RULE_FIELDS,
    cooldownMin: null,
    sourceDeviceId: null,
    defaultSource: { deviceId: DEVICE_ID, createdAt: NOW },
    lastFiredAt: null,
    ...overrides,
  };
}

/** On below 30% soil moisture, off above 40%. */
export function buildMoistureRule(overrides: Partial<SensorRule> = {}): SensorRule {
  return buildSensorRule({
    id: 'moisture-rule',
    metric: 'soilMoisturePct',
    operator: 'lt',
    value: 30,
    hysteresis: 10,
    ...overrides,
  });
}

/** On from 06:00 to 18:00 every day. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    ...COMMON_FIELDS,
    id: SCHEDULE_ID,
    kind: 'schedule',
    equipmentId: EQUIPMENT_ID,
    enabled: true,
    activeFrom: '06:00',
    activeTo: '18:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    cycle: null,
    lastFiredAt: null,
    ...overrides,
  };
}
