import { callDevFunction } from '@/dev/emulators/callableClient';
import { getFunctionUrl } from '@/dev/emulators/environments';
import { DeviceApiClient } from '@/dev/simulator/DeviceApiClient';
import { createHttpTransport, type DeviceTransport } from '@/dev/simulator/deviceTransport';
import type { CommandResult } from '@/domain/control/commands/types';
import type { EpochMs } from '@/domain/time';

import { ENVIRONMENT } from './settings';

export const DEFAULT_SENSOR_VALUES = {
  airTempC: 28.5,
  airHumidityPct: 70,
  soilMoisturePct: 45,
  soilPh: 6.4,
  soilEcMsCm: 1.8,
  lightLux: 32_000,
};

const DEFAULT_NETWORK = { ssid: 'Farm-2.4G', rssi: -58 };

/** With a `now`, the server handles each request as if it had arrived at that time. */
function createTransport(now?: EpochMs): DeviceTransport {
  if (now === undefined) {
    return createHttpTransport(getFunctionUrl(ENVIRONMENT, 'handleDeviceRequest'));
  }
  return (request) => callDevFunction(ENVIRONMENT, 'sendDeviceRequestAt', { request, now });
}

/** A controller that sends a request only when the test tells it to. Its first reading pairs it. */
export class TestDevice {
  constructor(
    readonly deviceId: string,
    private bearerToken: string,
  ) {}

  sendReading(fields: object = {}, now?: EpochMs) {
    const ts = new Date(now ?? Date.now()).toISOString();
    return this.createClient(now).postReadings({
      ts,
      ...DEFAULT_SENSOR_VALUES,
      ...DEFAULT_NETWORK,
      ...fields,
    });
  }

  async pollCommands(now?: EpochMs) {
    const { commands } = await this.createClient(now).pollCommands();
    return commands;
  }

  postResult(commandId: string, result: CommandResult = 'done', now?: EpochMs) {
    return this.createClient(now).postResult(commandId, result);
  }

  /** Polls once, posts `result` for each command, and returns the commands. */
  async executeCommands(result: CommandResult = 'done', now?: EpochMs) {
    const commands = await this.pollCommands(now);
    for (const { id } of commands) await this.postResult(id, result, now);
    return commands;
  }

  private createClient(now?: EpochMs) {
    return new DeviceApiClient(this.deviceId, this.bearerToken, createTransport(now), (secret) => {
      this.bearerToken = secret;
    });
  }
}
