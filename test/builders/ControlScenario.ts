import {
  createDeviceCommand,
  isCommandDeliverable,
  markCommandSent,
  recordDelivery,
} from '@/domain/control/commands/commandDelivery';
import {
  applyCommandResult,
  completeCommand,
  isNewResult,
} from '@/domain/control/commands/commandResults';
import { getPendingCommand, type EquipmentUpdate } from '@/domain/control/commands/commands';
import { switchManually } from '@/domain/control/commands/manualControl';
import type { Command, CommandResult } from '@/domain/control/commands/types';
import type { Equipment, EquipmentKind, EquipmentMode } from '@/domain/control/equipment/types';
import {
  applyDeletedRule,
  applyMode,
  applySavedRules,
  createEvaluationInput,
} from '@/domain/control/evaluation/controlSnapshot';
import { evaluateEquipment } from '@/domain/control/evaluation/evaluateEquipment';
import { applyOfflineTimeout } from '@/domain/control/evaluation/relayReconciliation';
import type { Rule } from '@/domain/control/rules/types';
import type { SwitchState } from '@/domain/control/types';
import { getDeviceStatus, OFFLINE_TIMEOUT_MS } from '@/domain/devices/deviceStatus';
import type { Device } from '@/domain/devices/types';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/types';
import { MINUTE_MS } from '@/domain/time';

import { buildEquipment } from './control';
import { buildDevice, buildReading } from './devices';
import { buildMembership, NOW } from './organisation';

/** Drives the pure control functions as the server does, for one equipment on one device. */
export class ControlScenario {
  now = NOW;
  device = buildDevice();
  equipment: Equipment;
  private readonly commandsById = new Map<string, Command>();

  constructor(
    kind: EquipmentKind,
    private rules: Rule[] = [],
  ) {
    this.equipment = buildEquipment({ kind });
  }

  getSnapshot() {
    return { rules: this.rules, devices: [this.device], timezone: 'Asia/Bangkok', now: this.now };
  }

  listCommands() {
    return [...this.commandsById.values()];
  }

  /** Each command so far as its action and cause, such as `on ruleTriggered`. */
  listSwitches() {
    return this.listCommands().map(({ action, cause }) => `${action} ${cause.kind}`);
  }

  sendReading(values: Partial<Reading> = {}, relayState?: SwitchState) {
    const equipment = applyOfflineTimeout(this.equipment, this.device, this.now);
    const latestReading = buildReading({ ts: this.now, ...values });
    const metricFaults: Device['metricFaults'] = {};
    for (const metric of SENSOR_METRIC_KEYS.filter((key) => latestReading[key] === null)) {
      const consecutiveCount = (this.device.metricFaults[metric]?.consecutiveCount ?? 0) + 1;
      metricFaults[metric] = { reason: 'missing', receivedValue: null, consecutiveCount };
    }
    this.device = buildDevice({
      latestReading,
      metricFaults,
      offlineAt: this.now + OFFLINE_TIMEOUT_MS,
    });
    this.storeUpdate(
      evaluateEquipment({
        ...createEvaluationInput(equipment, this.getSnapshot()),
        relayReport: relayState && { state: relayState, sampledAt: latestReading.ts },
        canRetry: true,
      }),
    );
  }

  /** Sends one reading a minute, from a controller that confirms every command at once. */
  replayReadings(metric: keyof Reading, values: (number | null)[]) {
    for (const value of values) {
      this.sendReading({ [metric]: value });
      this.confirmCommand();
      this.advanceMinutes(1);
      this.confirmCommand();
    }
  }

  /** Runs the every-minute job after each minute. */
  advanceMinutes(minuteCount: number) {
    for (let index = 0; index < minuteCount; index += 1) this.advanceTime(MINUTE_MS);
  }

  /** Runs the every-minute job once, after `durationMs`. */
  advanceTime(durationMs: number) {
    this.now += durationMs;
    if (getDeviceStatus(this.device, this.now) !== this.device.status) {
      this.device = { ...this.device, status: 'offline' };
      const equipment = applyOfflineTimeout(this.equipment, this.device, this.now);
      this.storeUpdate(evaluateEquipment(createEvaluationInput(equipment, this.getSnapshot())));
    }
    if ((this.equipment.dueAt ?? Infinity) <= this.now) this.evaluateWithoutReading();
  }

  pollCommand() {
    let command = getPendingCommand(this.equipment);
    if (command === null || !isCommandDeliverable(command, this.now)) return null;
    if (command.status === 'queued') {
      command = markCommandSent(command, this.now);
      this.commandsById.set(command.id, command);
      this.equipment = recordDelivery(this.equipment, command);
    }
    return createDeviceCommand(command, this.now);
  }

  /** `commandIndex` is an index into `listCommands()`; the default is the latest command. */
  sendResult(result: CommandResult, commandIndex = -1) {
    const command = this.listCommands().at(commandIndex);
    if (command === undefined || !isNewResult(command, result)) return;
    this.commandsById.set(command.id, completeCommand(command, result, this.now));
    this.equipment = applyCommandResult(this.equipment, command, result, this.now);
    this.evaluateWithoutReading();
  }

  confirmCommand() {
    if (this.pollCommand() !== null) this.sendResult('done');
  }

  failCommand() {
    if (this.pollCommand() !== null) this.sendResult('failed');
  }

  switchEquipment(action: SwitchState, durationMin: number | null = null) {
    this.storeUpdate(
      switchManually(this.equipment, { action, durationMin }, buildMembership(), this.now),
    );
  }

  setMode(mode: EquipmentMode) {
    if (mode === this.equipment.mode) return;
    this.storeUpdate(applyMode(this.equipment, this.getSnapshot(), mode));
  }

  saveRule(rule: Rule) {
    this.storeUpdate(applySavedRules(this.equipment, this.getSnapshot(), [rule]));
    this.rules = [...this.rules.filter(({ id }) => id !== rule.id), rule];
  }

  deleteRule(ruleId: string) {
    this.storeUpdate(applyDeletedRule(this.equipment, this.getSnapshot(), ruleId));
    this.rules = this.rules.filter(({ id }) => id !== ruleId);
  }

  private evaluateWithoutReading() {
    const input = createEvaluationInput(this.equipment, { ...this.getSnapshot(), devices: [] });
    this.storeUpdate(evaluateEquipment(input));
  }

  private storeUpdate({ equipment, expiredCommand, issuedCommand }: EquipmentUpdate) {
    this.equipment = equipment;
    for (const command of [expiredCommand, issuedCommand]) {
      if (command !== null) this.commandsById.set(command.id, command);
    }
  }
}
