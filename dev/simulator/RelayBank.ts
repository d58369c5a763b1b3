import type { DeviceCommand } from '@/domain/control/commands/types';
import { RELAY_CHANNELS } from '@/domain/control/limits';
import type { SwitchState } from '@/domain/control/types';
import { SECOND_MS, type EpochMs } from '@/domain/time';

/** Keyed by channel. */
export type RelayStates = Record<number, SwitchState>;

/** A limit that the command did not set is `Infinity`. */
interface RelayRun {
  endsAt: EpochMs;
  offlineTimeoutMs: number;
}

/** A controller's relays, with the timers that turn them off without the server. */
export class RelayBank {
  private readonly runsByChannel = new Map<number, RelayRun>();

  constructor(private readonly log: (message: string) => void) {}

  getStates(): RelayStates {
    return Object.fromEntries(
      RELAY_CHANNELS.map((channel) => [channel, this.runsByChannel.has(channel) ? 'on' : 'off']),
    );
  }

  applyCommand(command: DeviceCommand, now: EpochMs): void {
    const {
      channel,
      action,
      durationSeconds = Infinity,
      offlineTimeoutSeconds = Infinity,
    } = command;
    if (action === 'off') {
      this.turnOff(channel, 'command');
      return;
    }
    this.runsByChannel.set(channel, {
      endsAt: now + durationSeconds * SECOND_MS,
      offlineTimeoutMs: offlineTimeoutSeconds * SECOND_MS,
    });
    this.log(`Relay ${channel} on (command)`);
  }

  applyTimers(now: EpochMs, lastServerContactAt: EpochMs): void {
    for (const [channel, { endsAt, offlineTimeoutMs }] of this.runsByChannel) {
      if (now >= endsAt) {
        this.turnOff(channel, 'durationSeconds elapsed');
      } else if (now >= lastServerContactAt + offlineTimeoutMs) {
        this.turnOff(channel, 'offlineTimeoutSeconds elapsed');
      }
    }
  }

  private turnOff(channel: number, cause: string): void {
    this.runsByChannel.delete(channel);
    this.log(`Relay ${channel} off (${cause})`);
  }
}
