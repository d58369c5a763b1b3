import { useMemo } from 'react';

import {
  PREVIEW_RANGE_MS,
  previewRule,
  type RulePreview,
} from '@/domain/control/rules/rulePreview';
import type { SensorRuleSettings } from '@/domain/control/rules/types';
import { findDefaultSourceDevice } from '@/domain/devices/metricSources';
import { planHistory } from '@/domain/history/plan';
import { HOUR_MS, type TimeRange } from '@/domain/time';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useDeviceHistory } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';

import { isValidRule } from './formValues';

export type RulePreviewState =
  | { status: 'incomplete' | 'loading' | 'unavailable' | 'noReadings' }
  | { status: 'ready'; preview: RulePreview; range: TimeRange };

/** Evaluates a week of readings whenever `settings` changes identity, so pass a debounced value. */
export function useRulePreview(
  controls: GreenhouseControls,
  settings: SensorRuleSettings,
): RulePreviewState {
  const { greenhouse, devices } = controls;
  const { timezone } = greenhouse;
  const now = useNow(HOUR_MS);
  const plan = useMemo(
    () => planHistory({ startTime: now - PREVIEW_RANGE_MS, endTime: now }, now),
    [now],
  );
  const deviceId = settings.sourceDeviceId ?? findDefaultSourceDevice(devices, settings.metric)?.id;
  const history = useDeviceHistory(greenhouse, deviceId ?? null, plan);
  const equipment = findEquipment(controls, settings.equipmentId);

  return useMemo(() => {
    if (equipment === null || !isValidRule(settings)) return { status: 'incomplete' };
    if (history.status === 'loading') return history;
    if (history.status === 'error' || history.data.resolution !== 'raw') {
      return { status: 'unavailable' };
    }

    const { readings, range } = history.data;
    if (readings.length === 0) return { status: 'noReadings' };
    const preview = previewRule({ settings, equipment, readings, timezone, range });
    return { status: 'ready', preview, range };
  }, [settings, equipment, history, timezone]);
}
