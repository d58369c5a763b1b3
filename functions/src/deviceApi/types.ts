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

interface SenderIdentity {
  deviceId: string;
  greenhouseId: string;
}

export interface SecretSender extends SenderIdentity {
  method: 'secret';
  secretHash: string;
}

interface PairingCodeSender extends SenderIdentity {
  method: 'pairingCode';
  pairingCodeHash: string;
}

/** An authenticated device, with the hash that its bearer token matched. */
export type Sender = SecretSender | PairingCodeSender;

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
