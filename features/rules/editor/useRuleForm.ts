import { useSelector } from '@tanstack/react-form';
import { useMemo, useState } from 'react';

import { useAppForm } from '@/components/form/useAppForm';
import type { Rule, RuleSettings } from '@/domain/control/rules/types';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { getDefaultEquipmentId, type RuleFormConfig } from './formValues';
import { useDebouncedValue } from './useDebouncedValue';
import { useSaveRule, type RuleSaver } from './useSaveRule';

export interface RuleEditorState<Settings extends RuleSettings = RuleSettings> {
  controls: GreenhouseControls;
  /** Null for a new rule. */
  rule: Rule | null;
  /** The form's values as settings. An empty or invalid number is NaN. */
  draft: Settings;
  debouncedDraft: Settings;
  saver: RuleSaver;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack Form's type has over a dozen inferred parameters.
export function useRuleForm<Values extends { equipmentId: string }, Settings extends RuleSettings>(
  config: RuleFormConfig<Values, Settings>,
  controls: GreenhouseControls,
  rule: (Rule & NoInfer<Settings>) | null,
) {
  const saver = useSaveRule(controls, rule);
  const [defaultValues] = useState((): Values => {
    if (rule !== null) return config.getValues(rule);
    const equipmentId = getDefaultEquipmentId(controls.equipmentList, config.defaultEquipmentKind);
    return { ...config.defaultValues, equipmentId };
  });
  const form = useAppForm({
    defaultValues,
    validators: { onChange: ({ value }) => ({ fields: config.validateValues(value) }) },
    onSubmit: ({ value }) => saver.submitRule(config.getSettings(value)),
  });
  const values = useSelector(form.store, (state) => state.values);
  const draft = useMemo(() => config.getSettings(values), [config, values]);
  const debouncedDraft = useDebouncedValue(draft);

  const editor: RuleEditorState<Settings> = { controls, rule, draft, debouncedDraft, saver };
  return { form, editor };
}
