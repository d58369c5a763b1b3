import type { Callable, IdempotentInput } from '../callableTypes';
import type { SensorMetricKey } from '../metrics';
import type { Calibration, MetricFault } from './types';

export interface DeviceCallables {
  createDevice: Callable<
    IdempotentInput & { greenhouseId: string; name: string },
    { deviceId: string; pairingCode: string }
  >;
  renameDevice: Callable<{ deviceId: string; name: string }>;
  removeDevice: Callable<{ deviceId: string }>;
  renewPairingCode: Callable<{ deviceId: string }, { pairingCode: string; issuedAt: string }>;
  rotateDeviceSecret: Callable<{ deviceId: string }, { deviceSecret: string }>;
  /** A null `calibration` removes the calibration. */
  calibrateDevice: Callable<{
    deviceId: string;
    metric: SensorMetricKey;
    calibration: Calibration | null;
  }>;
}

export type DeviceErrorReason = 'deviceLimitReached';

export interface DeviceLogDetails {
  createDevice: Record<string, never>;
  renameDevice: { before: string; after: string };
  removeDevice: Record<string, never>;
  renewPairingCode: Record<string, never>;
  rotateDeviceSecret: Record<string, never>;
  calibrateDevice: {
    metric: SensorMetricKey;
    before: Calibration | null;
    after: Calibration | null;
  };
  rejectMetricValue: Pick<MetricFault, 'reason' | 'receivedValue'> & { metric: SensorMetricKey };
}
