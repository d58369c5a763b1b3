import type { GreenhouseDocument } from '../documents';
import type { MetricKey, SensorValues } from '../metrics';
import type { EpochMs } from '../time';

/** The device and greenhouse of a reading are those of the document that holds it. */
export interface Reading extends SensorValues {
  ts: EpochMs;
}

export interface DeviceScope {
  orgId: string;
  greenhouseId: string;
  deviceId: string;
}

/** Summarises the non-null values of one metric; `count` is at least 1. */
export interface Aggregate {
  count: number;
  sum: number;
  min: number;
  max: number;
}

/**
 * The readings of one UTC day in one hour of the greenhouse's clock. In a zone with a 30- or
 * 45-minute offset, the hour around UTC midnight has two of these with the same `hourStart`.
 */
export interface HourlyAggregate {
  dayStart: EpochMs;
  hourStart: EpochMs;
  /** Null for a metric that has no value in the hour. */
  metrics: Record<MetricKey, Aggregate | null>;
}

/** One device's readings of one UTC day. */
export interface DayDocument extends GreenhouseDocument {
  formatVersion: number;
  deviceId: string;
  dayStart: EpochMs;
  rowCount: number;
  rows: string;
  needsAggregation: boolean;
}

/** One device's hourly aggregates of one UTC month. */
export interface MonthDocument extends GreenhouseDocument {
  formatVersion: number;
  deviceId: string;
  monthStart: EpochMs;
  rows: string;
}
