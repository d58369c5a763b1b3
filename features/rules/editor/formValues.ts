import type { FieldError } from '@/components/form/fieldError';
import type { Equipment, EquipmentKind } from '@/domain/control/equipment/types';
import type { RuleSettings } from '@/domain/control/rules/types';
import {
  validateRule,
  validateSchedule,
  type RuleErrors,
  type ScheduleErrors,
} from '@/domain/control/rules/validation';
import {
  getNumberInputValue,
  validateNumberInput,
  type NumberInputRules,
} from '@/domain/numberInput';

export type FormErrors<Values> = Partial<Record<keyof Values, FieldError>>;

export interface RuleFormConfig<Values, Settings extends RuleSettings> {
  defaultValues: Values;
  defaultEquipmentKind: EquipmentKind;
  getValues: (settings: Settings) => Values;
  getSettings: (values: Values) => Settings;
  validateValues: (values: Values) => FormErrors<Values>;
}

type RuleErrorCode = RuleErrors[keyof RuleErrors] | ScheduleErrors[keyof ScheduleErrors];

export function getFieldError(code: RuleErrorCode): FieldError | undefined {
  return code && { key: `rules.errors.${code}` };
}

/** `code` decides whether the field is invalid. A parse error of `text` gives a more exact message. */
export function getNumberFieldError(
  code: RuleErrorCode,
  text: string,
  rules: NumberInputRules,
): FieldError | undefined {
  return code && (validateNumberInput(text, rules) ?? getFieldError(code));
}

/** NaN for empty or invalid `text`, which the domain's validators reject. */
export function parseDraftNumber(text: string, rules: NumberInputRules): number {
  return getNumberInputValue(text, rules) ?? NaN;
}

/** The only equipment, or the only one of `defaultKind`. Otherwise '', and the user has to choose. */
export function getDefaultEquipmentId(
  equipmentList: Equipment[],
  defaultKind: EquipmentKind,
): string {
  const [candidate, ...others] = equipmentList.filter(
    ({ kind }) => equipmentList.length === 1 || kind === defaultKind,
  );
  return candidate !== undefined && others.length === 0 ? candidate.id : '';
}

export function isValidRule(settings: RuleSettings): boolean {
  const errors = settings.kind === 'sensor' ? validateRule(settings) : validateSchedule(settings);
  return Object.keys(errors).length === 0;
}
