import type { SensorRuleSettings } from '@/domain/control/rules/types';
import { validateRule } from '@/domain/control/rules/validation';
import type { MetricKey } from '@/domain/metrics';
import {
  formatNumberInput,
  getMetricInputRules,
  parseNumberInput,
  type NumberInputRules,
} from '@/domain/numberInput';
import type { TimeOfDay } from '@/domain/time';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';

import {
  getFieldError,
  getNumberFieldError,
  parseDraftNumber,
  type FormErrors,
  type RuleFormConfig,
} from './formValues';

/** Fields that `hasDuration` or `hasActiveHours` hides keep their text until they are shown again. */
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

function getSensorRuleValues(rule: SensorRuleSettings): SensorRuleValues {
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

function getSensorRuleSettings(values: SensorRuleValues): SensorRuleSettings {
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

function validateSensorRuleValues(values: SensorRuleValues): FormErrors<SensorRuleValues> {
  const { metric, value, hysteresis, durationMin, cooldownMin } = values;
  const codes = validateRule(getSensorRuleSettings(values));
  return {
    equipmentId: getFieldError(codes.equipmentId),
    activeFrom: getFieldError(codes.activeFrom),
    activeTo: getFieldError(codes.activeTo),
    value: getNumberFieldError(codes.value, value, getMetricInputRules(metric)),
    hysteresis: getNumberFieldError(codes.hysteresis, hysteresis, getHysteresisInputRules(metric)),
    durationMin: getNumberFieldError(codes.durationMin, durationMin, DURATION_INPUT_RULES),
    cooldownMin: getNumberFieldError(codes.cooldownMin, cooldownMin, COOLDOWN_INPUT_RULES),
  };
}

export const SENSOR_RULE_FORM: RuleFormConfig<SensorRuleValues, SensorRuleSettings> = {
  defaultValues: DEFAULT_SENSOR_RULE_VALUES,
  defaultEquipmentKind: 'fan',
  getValues: getSensorRuleValues,
  getSettings: getSensorRuleSettings,
  validateValues: validateSensorRuleValues,
};
