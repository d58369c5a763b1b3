import { SENSOR_METRIC_KEYS, type SensorMetricKey } from '../../metrics';
import type { Device } from '../types';
import type { ValueFault } from './parseMetrics';
import type { ParsedRow } from './types';

export interface StartedFault extends ValueFault {
  metric: SensorMetricKey;
}

interface MetricFaultUpdate extends Pick<Device, 'reportedMetrics' | 'metricFaults'> {
  /** The faults that get a log entry: at most one per metric. */
  startedFaults: StartedFault[];
}

/** Firmware sends `"nan"` or `""` for a sensor that was never connected, which is not a fault. */
function isLoggedFault({ reason }: ValueFault, isReported: boolean): boolean {
  return reason === 'notANumber' ? isReported : reason !== 'missing';
}

/** `rows` are the readings that follow or replace the device's latest reading, in time order. */
export function trackMetricFaults(device: Device, rows: ParsedRow[]): MetricFaultUpdate {
  const update: MetricFaultUpdate = { reportedMetrics: [], metricFaults: {}, startedFaults: [] };
  for (const metric of SENSOR_METRIC_KEYS) {
    let isReported = device.reportedMetrics.includes(metric);
    let currentFault = device.metricFaults[metric];
    let startedFault: ValueFault | undefined;

    for (const { reading, faults } of rows) {
      const fault = faults[metric];
      if (fault === undefined) {
        isReported = true;
        currentFault = undefined;
        continue;
      }
      const wasLogged = currentFault !== undefined && isLoggedFault(currentFault, isReported);
      if (!wasLogged && isLoggedFault(fault, isReported)) startedFault ??= fault;

      const previousCount = currentFault?.consecutiveCount ?? 0;
      const isReplacement = reading.ts === device.latestReading?.ts && previousCount > 0;
      currentFault = {
        ...fault,
        consecutiveCount: isReplacement ? previousCount : previousCount + 1,
      };
    }

    if (isReported) update.reportedMetrics.push(metric);
    if (currentFault && (isReported || currentFault.reason !== 'missing')) {
      update.metricFaults[metric] = currentFault;
    }
    if (startedFault) update.startedFaults.push({ metric, ...startedFault });
  }
  return update;
}

/**
 * The faults that start within `rows`, which precede the device's latest reading. A fault in the
 * first row, or one that the device still has, may already have its log entry.
 */
export function findPastFaults(device: Device, rows: ParsedRow[]): StartedFault[] {
  const { reportedMetrics, metricFaults } = trackMetricFaults(device, rows.slice(0, 1));
  const { startedFaults } = trackMetricFaults(
    { ...device, reportedMetrics, metricFaults },
    rows.slice(1),
  );
  return startedFaults.filter(({ metric }) => !(metric in device.metricFaults));
}
