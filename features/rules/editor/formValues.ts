import type { FieldError } from '@/components/form/fieldError';
import type { Equipment, EquipmentKind, RuleSettings } from '@/domain/control/types';
import {
  validateRule,
  validateSchedule,
  type RuleErrors,
  type ScheduleErrors,
} from '@/domain/control/validation';
import { getNumberInputValue, type NumberInputRules } from '@/domain/numberInput';

export type FormErrors<Values> = Partial<Record<keyof Values, FieldError>>;

type RuleErrorCode = RuleErrors[keyof RuleErrors] | ScheduleErrors[keyof ScheduleErrors];

export function getFieldError(code: RuleErrorCode): FieldError | undefined {
  return code && { key: `rules.errors.${code}` };
}

/** NaN for empty or invalid `text`, which the domain's validators reject. */
export function parseDraftNumber(text: string, rules: NumberInputRules): number {
  return getNumberInputValue(text, rules) ?? NaN;
}

/** The only equipment, or the only one of `usualKind`. Otherwise '', and the user has to choose. */
export function getDefaultEquipmentId(
  equipmentList: Equipment[],
  usualKind: EquipmentKind,
): string {
  const [candidate, ...others] = equipmentList.filter(
    ({ kind }) => equipmentList.length === 1 || kind === usualKind,
  );
  return candidate !== undefined && others.length === 0 ? candidate.id : '';
}

export function isValidRule(settings: RuleSettings): boolean {
  const errors = settings.kind === 'sensor' ? validateRule(settings) : validateSchedule(settings);
  return Object.keys(errors).length === 0;
}
