import type { DeviceAlertState } from '../alerts/types';
import type { DeviceControlState } from '../control/types';
import type { GreenhouseDocument } from '../documents';
import type { SensorMetricKey } from '../metrics';
import type { Reading } from '../readings/types';
import type { EpochMs } from '../time';

export type DeviceStatus = 'pending' | 'online' | 'offline';
export type ClockWarning = 'unset' | 'behind' | 'ahead';

/** Why a metric of the latest reading is null. */
export interface MetricFault {
  reason: 'missing' | 'notANumber' | 'outOfRange' | 'looksLikeMicrosiemens';
  /** The number as the device sent it, before calibration. */
  receivedValue: number | null;
  consecutiveCount: number;
}

/** The stored value is `receivedValue * scale + offset`. */
export interface Calibration {
  scale: number;
  offset: number;
}

export interface Device extends GreenhouseDocument, DeviceAlertState, DeviceControlState {
  name: string;
  status: DeviceStatus;
  ssid: string | null;
  rssi: number | null;
  createdAt: EpochMs;
  /** Server time of the last request that stored a reading. */
  lastSeenAt: EpochMs | null;
  /** When the device counts as offline unless a fresh reading arrives. Null while pending. */
  offlineAt: EpochMs | null;
  latestReading: Reading | null;
  /** The metrics for which the device has ever sent a valid number. */
  reportedMetrics: SensorMetricKey[];
  metricFaults: Partial<Record<SensorMetricKey, MetricFault>>;
  calibrations: Partial<Record<SensorMetricKey, Calibration>>;
  clockWarning: ClockWarning | null;
  /** The time that an unset clock gave to `latestReading`. A retry of that reading repeats it. */
  unsetClockTime: EpochMs | null;
  /** Set from the issue of a pairing code until a reading is sent with it. */
  pairingExpiresAt: EpochMs | null;
  /** A removed device keeps its document, so that its history keeps its name. */
  removedAt: EpochMs | null;
}

export interface PairingCode {
  hash: string;
  expiresAt: EpochMs;
  failedAttemptCount: number;
  hasIssuedSecret: boolean;
}

/** No client can read this document. Its ID is the device ID. */
export interface DeviceCredential extends GreenhouseDocument {
  secretHash: string | null;
  pairingCode: PairingCode | null;
  /** One per reply to the pairing code. The first that the device uses replaces `secretHash`. */
  pendingSecretHashes: string[];
}
