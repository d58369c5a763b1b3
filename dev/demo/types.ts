import type { ThresholdSettings } from '@/domain/alerts/types';
import type { EquipmentKind } from '@/domain/control/equipment/types';
import type { ScheduleSettings, SensorRuleSettings } from '@/domain/control/rules/types';
import type { GreenhouseSettings } from '@/domain/greenhouses/types';
import type { SensorMetricKey } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/types';
import type { EpochMs, TimeRange } from '@/domain/time';

import type { ClimateProfile, Disturbance } from '../simulator/ClimateModel';
import type { ControllerOptions } from '../simulator/SimulatedController';

export interface DeviceScenario {
  name: string;
  network: ControllerOptions['network'];
  metrics: readonly SensorMetricKey[];
  /** The device sends this metric in another unit, which a calibration with `scale` converts. */
  calibration?: { metric: SensorMetricKey; scale: number };
}

export interface EquipmentScenario {
  name: string;
  kind: EquipmentKind;
  rule: Omit<SensorRuleSettings, 'equipmentId'> | Omit<ScheduleSettings, 'equipmentId'>;
}

export type UserAction = { time: EpochMs } & (
  | { type: 'runEquipment'; kind: EquipmentKind; durationMin: number }
  | { type: 'restoreAutoMode'; kind: EquipmentKind }
  | { type: 'updateThreshold'; threshold: ThresholdSettings }
  | { type: 'acknowledgeAlerts' }
  | { type: 'exportLastDay' }
);

/** Everything that happens in one demo greenhouse. Every time lies on the 3-minute reading grid. */
export interface GreenhouseScenario {
  settings: GreenhouseSettings;
  profile: ClimateProfile;
  /** The first device has the relays. */
  devices: [DeviceScenario, ...DeviceScenario[]];
  /** At most one of each kind. */
  equipment: EquipmentScenario[];
  thresholds: ThresholdSettings[];
  disturbances: Disturbance[];
  outages: TimeRange[];
  userActions: UserAction[];
  /** From this time on, each switch and each crossed limit also goes through the real handlers. */
  replayStartTime: EpochMs;
}

export interface HistorySample {
  reading: Reading;
  /** The equipment that is on once the reading has been evaluated. */
  runningKinds: EquipmentKind[];
  isOnline: boolean;
}
