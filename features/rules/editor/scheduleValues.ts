import { ISO_WEEKDAYS } from '@/domain/control/schedules';
import type { ScheduleSettings } from '@/domain/control/types';
import { validateSchedule } from '@/domain/control/validation';
import { validateNumberInput } from '@/domain/numberInput';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';

import { getFieldError, parseDraftNumber, type FormErrors } from './formValues';

interface ScheduleValues extends Pick<
  ScheduleSettings,
  'equipmentId' | 'activeFrom' | 'activeTo' | 'weekdays'
> {
  hasCycle: boolean;
  onMin: string;
  offMin: string;
}

export const DEFAULT_SCHEDULE_VALUES: ScheduleValues = {
  equipmentId: '',
  activeFrom: '06:00',
  activeTo: '18:00',
  weekdays: [...ISO_WEEKDAYS],
  hasCycle: false,
  onMin: '15',
  offMin: '45',
};

export function getScheduleValues(schedule: ScheduleSettings): ScheduleValues {
  const { equipmentId, activeFrom, activeTo, weekdays, cycle } = schedule;
  return {
    equipmentId,
    activeFrom,
    activeTo,
    weekdays,
    hasCycle: cycle !== null,
    onMin: String(cycle?.onMin ?? DEFAULT_SCHEDULE_VALUES.onMin),
    offMin: String(cycle?.offMin ?? DEFAULT_SCHEDULE_VALUES.offMin),
  };
}

export function getScheduleSettings({
  hasCycle,
  onMin,
  offMin,
  ...fields
}: ScheduleValues): ScheduleSettings {
  const cycle = {
    onMin: parseDraftNumber(onMin, DURATION_INPUT_RULES),
    offMin: parseDraftNumber(offMin, DURATION_INPUT_RULES),
  };
  return { ...fields, kind: 'schedule', enabled: true, cycle: hasCycle ? cycle : null };
}

export function validateScheduleValues(values: ScheduleValues): FormErrors<ScheduleValues> {
  const codes = validateSchedule(getScheduleSettings(values));
  const errors: FormErrors<ScheduleValues> = {
    equipmentId: getFieldError(codes.equipmentId),
    activeFrom: getFieldError(codes.activeFrom),
    activeTo: getFieldError(codes.activeTo),
    weekdays: getFieldError(codes.weekdays),
  };
  for (const name of ['onMin', 'offMin'] as const) {
    if (codes[name]) {
      errors[name] =
        validateNumberInput(values[name], DURATION_INPUT_RULES) ?? getFieldError(codes[name]);
    }
  }
  return errors;
}
