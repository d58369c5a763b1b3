import type { CallableInput } from '@/domain/callables';
import type { CommandPollReply, CommandResult } from '@/domain/control/commands/types';
import type { EquipmentKind } from '@/domain/control/equipment/types';
import type { SwitchState } from '@/domain/control/types';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { MINUTE_MS } from '@/domain/time';
import { HEAT_RULE_FIELDS } from '@/test/builders/control';
import { GREENHOUSE_ID } from '@/test/builders/organisation';

import { addPairedDevice, type TestDevice } from './devices';
import { createTestContext, type TestContext } from './testContext';

/** Makes `saveRule` store: on below 30% soil moisture, off above 40%. */
export const MOISTURE_LIMIT = {
  metric: 'soilMoisturePct',
  operator: 'lt',
  value: 30,
  hysteresis: 10,
} as const;

/** One equipment and its controller, driven through the callables and the device API. */
export class ControlFixture {
  constructor(
    readonly context: TestContext,
    readonly device: TestDevice,
    readonly equipmentId: string,
  ) {}

  /** By default: on above 32 °C, off below 30 °C. */
  saveRule(overrides: Partial<CallableInput<'saveRule'>> = {}) {
    return this.context.callFunction('saveRule', {
      greenhouseId: GREENHOUSE_ID,
      equipmentId: this.equipmentId,
      ...HEAT_RULE_FIELDS,
      ...overrides,
    });
  }

  /** By default: on from 06:00 to 18:00 every day. */
  saveSchedule(overrides: Partial<CallableInput<'saveSchedule'>> = {}) {
    return this.context.callFunction('saveSchedule', {
      greenhouseId: GREENHOUSE_ID,
      equipmentId: this.equipmentId,
      activeFrom: '06:00',
      activeTo: '18:00',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      cycle: null,
      enabled: true,
      ...overrides,
    });
  }

  switchEquipment(action: SwitchState, durationMin?: number) {
    return this.context.callFunction('switchEquipment', {
      equipmentId: this.equipmentId,
      action,
      durationMin,
    });
  }

  /** Switches on and confirms the command. */
  async startEquipment(durationMin?: number) {
    await this.switchEquipment('on', durationMin);
    await this.completeCommands();
  }

  /** Advances the time by one reading interval first. */
  sendNextReading(fields: Record<string, unknown> = {}, device = this.device) {
    this.context.advanceTime(READING_INTERVAL_MS);
    return device.sendReading(fields);
  }

  runJobAfter(minuteCount: number) {
    this.context.advanceTime(minuteCount * MINUTE_MS);
    return this.context.runJob('runMinuteJob');
  }

  async pollCommands(device = this.device) {
    const { body } = await device.sendPoll();
    return body as CommandPollReply;
  }

  sendResult(commandId: string, result: string, device = this.device) {
    return device.sendResult(commandId, result);
  }

  /** Polls, and answers every command with `result`. */
  async completeCommands(result: CommandResult = 'done') {
    const { commands } = await this.pollCommands();
    for (const { id } of commands) await this.sendResult(id, result);
  }

  getEquipment() {
    return this.context.getDocument('equipment', this.equipmentId);
  }

  /** The equipment's commands, oldest first, as action and cause, such as `on ruleTriggered`. */
  async listSwitches() {
    const commands = await this.context.listDocuments('commands');
    return commands
      .filter(({ equipmentId }) => equipmentId === this.equipmentId)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
      .map(({ action, cause }) => `${action} ${cause.kind}`);
  }

  async listLogEntries(action: string) {
    const entries = await this.context.listDocuments('logEntries');
    return entries.filter((entry) => entry.action === action);
  }
}

export async function addEquipment(
  context: TestContext,
  device: TestDevice,
  kind: EquipmentKind,
  channel = 1,
) {
  const { equipmentId } = await context.callFunction('createEquipment', {
    deviceId: device.deviceId,
    name: `Test ${kind}`,
    kind,
    channel,
  });
  return new ControlFixture(context, device, equipmentId);
}

/** Adds one online device with one equipment on channel 1. */
export async function createControlFixture(kind: EquipmentKind = 'fan') {
  const context = await createTestContext();
  return addEquipment(context, await addPairedDevice(context), kind);
}

/** Adds an online device that is newer than the fixture's. */
export function addSecondDevice(context: TestContext, greenhouseId = GREENHOUSE_ID) {
  return addPairedDevice(context, { id: 'B2B2B2B2', greenhouseId, createdAt: context.now + 1 });
}
