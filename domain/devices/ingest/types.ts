import type { Reading } from '../../readings/types';
import type { EpochMs } from '../../time';
import type { ClockWarning, Device } from '../types';
import type { ControllerStatus } from './parseControllerStatus';
import type { ParsedMetrics } from './parseMetrics';
import type { FieldWarning } from './warnings';

export type Fields = Record<string, unknown>;

export interface MessageContext {
  device: Device;
  timezone: string;
  now: EpochMs;
}

export interface ParsedRow {
  reading: Reading;
  faults: ParsedMetrics['faults'];
  status: ControllerStatus;
  unsetClockTime: EpochMs | null;
}

export interface ParsedMessage {
  isBatch: boolean;
  /** The readings to store, in time order and with distinct `ts`. */
  rows: ParsedRow[];
  /** What this message alone shows about the device's clock. */
  clockWarning: ClockWarning | null;
  /** Why the `ts` of a single reading is refused. */
  timestampError: string | null;
  warnings: FieldWarning[];
}
