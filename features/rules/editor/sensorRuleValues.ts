import type { SensorRuleSettings } from '@/domain/control/types';
import { validateRule } from '@/domain/control/validation';
import type { MetricKey } from '@/domain/metrics';
import {
  formatNumberInput,
  getMetricInputRules,
  parseNumberInput,
  validateNumberInput,
  type NumberInputRules,
} from '@/domain/numberInput';
import type { TimeOfDay } from '@/domain/time';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';

import { getFieldError, parseDraftNumber, type FormErrors } from './formValues';

/** The fields of a closed option keep their text, so that reopening it loses nothing. */
interface SensorRuleValues extends Pick<
  SensorRuleSettings,
  'metric' | 'operator' | 'sourceDeviceId' | 'equipmentId' | 'action'
> {
  value: string;
  hysteresis: string;
  hasDuration: boolean;
  durationMin: string;
  cooldownMin: string;
  hasActiveHours: boolean;
  activeFrom: TimeOfDay;
  activeTo: TimeOfDay;
}

/** What choosing a metric fills in, because a limit of one metric means nothing for another. */
export const DEFAULT_CONDITIONS: Record<
  MetricKey,
  Pick<SensorRuleValues, 'operator' | 'value' | 'hysteresis'>
> = {
  airTempC: { operator: 'gt', value: '32', hysteresis: '2' },
  airHumidityPct: { operator: 'gt', value: '85', hysteresis: '5' },
  lightLux: { operator: 'lt', value: '5000', hysteresis: '2000' },
  soilMoisturePct: { operator: 'lt', value: '35', hysteresis: '10' },
  soilPh: { operator: 'gt', value: '6.5', hysteresis: '0.3' },
  soilEcMsCm: { operator: 'lt', value: '1.2', hysteresis: '0.2' },
  vpdKpa: { operator: 'gt', value: '1.6', hysteresis: '0.2' },
};

export const DEFAULT_SENSOR_RULE_VALUES: SensorRuleValues = {
  ...DEFAULT_CONDITIONS.airTempC,
  metric: 'airTempC',
  sourceDeviceId: null,
  equipmentId: '',
  action: 'on',
  hasDuration: false,
  durationMin: '10',
  cooldownMin: '',
  hasActiveHours: false,
  activeFrom: '06:00',
  activeTo: '18:00',
};

export const COOLDOWN_INPUT_RULES: NumberInputRules = { ...DURATION_INPUT_RULES, optional: true };

export function getHysteresisInputRules(metric: MetricKey): NumberInputRules {
  const rules = getMetricInputRules(metric);
  return { ...rules, min: 0, max: rules.max - rules.min };
}

export function getSensorRuleValues(rule: SensorRuleSettings): SensorRuleValues {
  const { metric, operator, sourceDeviceId, equipmentId, action } = rule;
  const defaults = DEFAULT_SENSOR_RULE_VALUES;
  return {
    metric,
    operator,
    sourceDeviceId,
    equipmentId,
    action,
    value: formatNumberInput(rule.value, getMetricInputRules(metric)),
    hysteresis: formatNumberInput(rule.hysteresis, getHysteresisInputRules(metric)),
    hasDuration: rule.durationMin !== null,
    durationMin: String(rule.durationMin ?? defaults.durationMin),
    cooldownMin: formatNumberInput(rule.cooldownMin, COOLDOWN_INPUT_RULES),
    hasActiveHours: rule.activeFrom !== null,
    activeFrom: rule.activeFrom ?? defaults.activeFrom,
    activeTo: rule.activeTo ?? defaults.activeTo,
  };
}

export function getSensorRuleSettings(values: SensorRuleValues): SensorRuleSettings {
  const { metric, operator, sourceDeviceId, equipmentId, action, hasDuration, hasActiveHours } =
    values;
  const cooldown = parseNumberInput(values.cooldownMin, COOLDOWN_INPUT_RULES);
  const cooldownMin = cooldown.isValid ? cooldown.value : NaN;
  return {
    kind: 'sensor',
    enabled: true,
    metric,
    operator,
    sourceDeviceId,
    equipmentId,
    action,
    value: parseDraftNumber(values.value, getMetricInputRules(metric)),
    hysteresis: parseDraftNumber(values.hysteresis, getHysteresisInputRules(metric)),
    durationMin: hasDuration ? parseDraftNumber(values.durationMin, DURATION_INPUT_RULES) : null,
    cooldownMin: hasDuration ? cooldownMin : null,
    activeFrom: hasActiveHours ? values.activeFrom : null,
    activeTo: hasActiveHours ? values.activeTo : null,
  };
}

/** The domain decides which fields are invalid. A typing error gives the more exact message. */
export function validateSensorRuleValues(values: SensorRuleValues): FormErrors<SensorRuleValues> {
  const codes = validateRule(getSensorRuleSettings(values));
  const errors: FormErrors<SensorRuleValues> = {
    equipmentId: getFieldError(codes.equipmentId),
    activeFrom: getFieldError(codes.activeFrom),
    activeTo: getFieldError(codes.activeTo),
  };
  const numberFields = [
    ['value', getMetricInputRules(values.metric)],
    ['hysteresis', getHysteresisInputRules(values.metric)],
    ['durationMin', DURATION_INPUT_RULES],
    ['cooldownMin', COOLDOWN_INPUT_RULES],
  ] as const;
  for (const [name, rules] of numberFields) {
    if (codes[name])
      errors[name] = validateNumberInput(values[name], rules) ?? getFieldError(codes[name]);
  }
  return errors;
}
