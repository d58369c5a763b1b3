import type { SwitchState } from '@/domain/control/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Reading } from '@/domain/readings/types';

export interface DeviceRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  authorization: string | undefined;
  rawBody: Buffer;
}

export interface DeviceResponse {
  status: number;
  body: object;
}

/** A device's newest reading, at most 9 minutes old. Only such a reading drives alerts and rules. */
export interface FreshReadingEvent {
  greenhouse: Greenhouse;
  /** The device as stored before this reading. */
  previousDevice: Device;
  /** The device with this reading applied. */
  device: Device;
  reading: Reading;
  /** Keyed by channel. Null when the controller does not report its relays. */
  relayStates: Record<string, SwitchState> | null;
}
