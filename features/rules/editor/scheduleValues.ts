import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import type { ScheduleSettings } from '@/domain/control/rules/types';
import { validateSchedule } from '@/domain/control/rules/validation';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';

import {
  getFieldError,
  getNumberFieldError,
  parseDraftNumber,
  type FormErrors,
  type RuleFormConfig,
} from './formValues';

const MIDNIGHT = '00:00';

interface ScheduleValues extends Pick<
  ScheduleSettings,
  'equipmentId' | 'activeFrom' | 'activeTo' | 'weekdays'
> {
  /** Stored as `MIDNIGHT` to `MIDNIGHT`. */
  isAllDay: boolean;
  hasCycle: boolean;
  onMin: string;
  offMin: string;
}

export const DEFAULT_SCHEDULE_VALUES: ScheduleValues = {
  equipmentId: '',
  isAllDay: false,
  activeFrom: '06:00',
  activeTo: '18:00',
  weekdays: [...ISO_WEEKDAYS],
  hasCycle: false,
  onMin: '15',
  offMin: '45',
};

function getScheduleValues(schedule: ScheduleSettings): ScheduleValues {
  const { equipmentId, weekdays, cycle } = schedule;
  const isAllDay = schedule.activeFrom === MIDNIGHT && schedule.activeTo === MIDNIGHT;
  const { activeFrom, activeTo } = isAllDay ? DEFAULT_SCHEDULE_VALUES : schedule;
  return {
    equipmentId,
    isAllDay,
    activeFrom,
    activeTo,
    weekdays,
    hasCycle: cycle !== null,
    onMin: String(cycle?.onMin ?? DEFAULT_SCHEDULE_VALUES.onMin),
    offMin: String(cycle?.offMin ?? DEFAULT_SCHEDULE_VALUES.offMin),
  };
}

function getScheduleSettings(values: ScheduleValues): ScheduleSettings {
  const { equipmentId, isAllDay, weekdays, hasCycle } = values;
  const cycle = {
    onMin: parseDraftNumber(values.onMin, DURATION_INPUT_RULES),
    offMin: parseDraftNumber(values.offMin, DURATION_INPUT_RULES),
  };
  return {
    kind: 'schedule',
    enabled: true,
    equipmentId,
    activeFrom: isAllDay ? MIDNIGHT : values.activeFrom,
    activeTo: isAllDay ? MIDNIGHT : values.activeTo,
    weekdays,
    cycle: hasCycle ? cycle : null,
  };
}

function validateScheduleValues(values: ScheduleValues): FormErrors<ScheduleValues> {
  const codes = validateSchedule(getScheduleSettings(values));
  return {
    equipmentId: getFieldError(codes.equipmentId),
    activeFrom: getFieldError(codes.activeFrom),
    activeTo: getFieldError(codes.activeTo),
    weekdays: getFieldError(codes.weekdays),
    onMin: getNumberFieldError(codes.onMin, values.onMin, DURATION_INPUT_RULES),
    offMin: getNumberFieldError(codes.offMin, values.offMin, DURATION_INPUT_RULES),
  };
}

export const SCHEDULE_FORM: RuleFormConfig<ScheduleValues, ScheduleSettings> = {
  defaultValues: DEFAULT_SCHEDULE_VALUES,
  defaultEquipmentKind: 'led',
  getValues: getScheduleValues,
  getSettings: getScheduleSettings,
  validateValues: validateScheduleValues,
};
