import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import type { SensorValues } from '@/domain/metrics';
import { SECOND_MS, type EpochMs } from '@/domain/time';

import { DeviceResponseError, type DeviceApiClient } from './DeviceApiClient';
import { RelayBank, type RelayStates } from './RelayBank';

export interface ControllerOptions {
  client: DeviceApiClient;
  getTime: () => EpochMs;
  readSensors: () => Partial<SensorValues>;
  network: { ssid: string; rssi: number };
  readingIntervalMs?: number;
  log?: (message: string) => void;
}

type BufferedReading = Partial<SensorValues> & { ts: string };

const MAX_BATCH_SIZE = 500;
/** About ten days at the default interval. The oldest reading is dropped first. */
const MAX_BUFFERED_READINGS = 5000;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** The same request would be refused again, so it is dropped. */
const REFUSAL_STATUSES = [400, 404, 413];
const UNAUTHENTICATED_STATUS = 401;

/** Behaves as controller firmware should. It has no timer: the caller runs `runLoopOnce`. */
export class SimulatedController {
  private readonly relays = new RelayBank((message) => this.options.log?.(message));
  private readonly bufferedReadings: BufferedReading[] = [];
  private readonly unreportedCommandIds = new Set<string>();
  private nextReadingAt: EpochMs = 0;
  private nextPollAt: EpochMs = 0;
  private nextRetryAt: EpochMs = 0;
  private lastServerContactAt: EpochMs = 0;

  constructor(private readonly options: ControllerOptions) {}

  getRelayStates(): RelayStates {
    return this.relays.getStates();
  }

  /** Does whatever is due at the current time. Rejects only if the credential is refused. */
  async runLoopOnce(): Promise<void> {
    const now = this.options.getTime();
    this.relays.applyTimers(now, this.lastServerContactAt);
    if (now >= this.nextReadingAt) this.bufferReading(now);
    if (now < this.nextRetryAt) return;

    try {
      // Results go first, so that the server compares `relayStates` with an up-to-date state.
      await this.sendResults();
      await this.sendReadings();
      if (now >= this.nextPollAt) await this.pollCommands(now);
    } catch (error) {
      if (error instanceof DeviceResponseError && error.status === UNAUTHENTICATED_STATUS) {
        throw error;
      }
      this.nextRetryAt = now + RETRY_DELAY_MS;
      this.options.log?.(`${String(error)}; buffered readings: ${this.bufferedReadings.length}`);
    }
  }

  private bufferReading(now: EpochMs): void {
    const { readSensors, readingIntervalMs = READING_INTERVAL_MS } = this.options;
    this.bufferedReadings.push({ ...readSensors(), ts: new Date(now).toISOString() });
    if (this.bufferedReadings.length > MAX_BUFFERED_READINGS) this.bufferedReadings.shift();
    this.nextReadingAt = now + readingIntervalMs;
  }

  /** Sends the newest reading before the backlog, because only the newest drives alerts and rules. */
  private async sendReadings(): Promise<void> {
    const { client, network } = this.options;
    const newestReading = this.bufferedReadings.at(-1);
    if (newestReading === undefined) return;
    const relayStates = this.relays.getStates();
    await this.logRefusal(client.postReadings({ ...newestReading, ...network, relayStates }));
    this.bufferedReadings.pop();

    while (this.bufferedReadings.length > 0) {
      const readings = this.bufferedReadings.slice(0, MAX_BATCH_SIZE);
      await this.logRefusal(client.postReadings({ readings }));
      this.bufferedReadings.splice(0, readings.length);
    }
  }

  /** A redelivered command is safe to apply again, because it carries the remaining duration. */
  private async pollCommands(now: EpochMs): Promise<void> {
    const { commands, pollAfterSeconds } = await this.options.client.pollCommands();
    this.lastServerContactAt = now;
    this.nextPollAt = now + pollAfterSeconds * SECOND_MS;
    for (const command of commands) {
      this.relays.applyCommand(command, now);
      this.unreportedCommandIds.add(command.id);
    }
    await this.sendResults();
  }

  private async sendResults(): Promise<void> {
    for (const commandId of this.unreportedCommandIds) {
      await this.logRefusal(this.options.client.postResult(commandId, 'done'));
      this.unreportedCommandIds.delete(commandId);
    }
  }

  private async logRefusal(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } catch (error) {
      const isRefusal =
        error instanceof DeviceResponseError && REFUSAL_STATUSES.includes(error.status);
      if (!isRefusal) throw error;
      this.options.log?.(error.message);
    }
  }
}
