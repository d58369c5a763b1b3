import { SENSOR_METRIC_KEYS } from '../../metrics';
import type { EpochMs } from '../../time';
import type { Device } from '../types';
import { parseControllerStatus } from './parseControllerStatus';
import { parseMetrics } from './parseMetrics';
import type { Fields, ParsedRow } from './types';
import { createWarning, truncateText, type FieldWarning } from './warnings';

export const SHARED_FIELD_NAMES = ['deviceId', 'ssid', 'rssi', 'relayStates'];
const READING_FIELD_NAMES = [...SHARED_FIELD_NAMES, 'ts', ...SENSOR_METRIC_KEYS];

export function findUnknownFields(fields: Fields, knownNames: string[]): FieldWarning[] {
  return Object.entries(fields)
    .filter(([name]) => !knownNames.includes(name))
    .map(([name, value]) =>
      createWarning(truncateText(name), value, 'is an unknown field; ignored'),
    );
}

export function parseRow(
  fields: Fields,
  ts: EpochMs,
  device: Device,
): { row: ParsedRow; warnings: FieldWarning[] } {
  const metrics = parseMetrics(fields, device.calibrations);
  const { status, warnings } = parseControllerStatus(fields);
  return {
    row: {
      reading: { ts, ...metrics.values },
      faults: metrics.faults,
      status,
      unsetClockTime: null,
    },
    warnings: [...metrics.warnings, ...warnings, ...findUnknownFields(fields, READING_FIELD_NAMES)],
  };
}
