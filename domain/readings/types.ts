import type { GreenhouseDocument } from '../documents';
import type { SensorValues } from '../metrics';
import type { EpochMs } from '../time';

/** The device and greenhouse of a reading are those of the document that holds it. */
export interface Reading extends SensorValues {
  ts: EpochMs;
}

/** One device's readings of one UTC day. */
export interface DayDocument extends GreenhouseDocument {
  formatVersion: 1;
  deviceId: string;
  dayStart: EpochMs;
  rowCount: number;
  rows: string;
  needsAggregation: boolean;
}

/** One device's hourly aggregates of one UTC month. */
export interface MonthDocument extends GreenhouseDocument {
  formatVersion: 1;
  deviceId: string;
  monthStart: EpochMs;
  rows: string;
}
