import { useSelector } from '@tanstack/react-form';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/components/form/useAppForm';
import { Notice } from '@/components/Notice';
import type { SensorRule } from '@/domain/control/types';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { useRuleText } from '../useRuleText';
import { ActionFields } from './ActionFields';
import { ConditionFields } from './ConditionFields';
import { ConflictNotices } from './ConflictNotices';
import { getDefaultEquipmentId, isValidRule } from './formValues';
import { RuleEditorFrame } from './RuleEditorFrame';
import { SensorRulePreview } from './SensorRulePreview';
import {
  DEFAULT_SENSOR_RULE_VALUES,
  getSensorRuleSettings,
  getSensorRuleValues,
  validateSensorRuleValues,
} from './sensorRuleValues';
import { SentenceCard } from './SentenceCard';
import { useDebouncedValue } from './useDebouncedValue';
import { useRulePreview } from './useRulePreview';
import { useSaveRule } from './useSaveRule';

interface SensorRuleEditorProps {
  controls: GreenhouseControls;
  /** Null for a new rule. */
  rule: SensorRule | null;
}

export function SensorRuleEditor({ controls, rule }: SensorRuleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { describeRelease } = useRuleText(controls.greenhouse.type);
  const saver = useSaveRule(controls, rule);
  const [defaultValues] = useState(() =>
    rule === null
      ? {
          ...DEFAULT_SENSOR_RULE_VALUES,
          equipmentId: getDefaultEquipmentId(controls.equipmentList, 'fan'),
        }
      : getSensorRuleValues(rule),
  );
  const form = useAppForm({
    defaultValues,
    validators: { onChange: ({ value }) => ({ fields: validateSensorRuleValues(value) }) },
    onSubmit: ({ value }) => saver.submitRule(getSensorRuleSettings(value)),
  });
  const values = useSelector(form.store, (state) => state.values);
  const draft = useMemo(() => getSensorRuleSettings(values), [values]);
  const debouncedDraft = useDebouncedValue(draft);
  const previewState = useRulePreview(controls, debouncedDraft);
  const equipment = findEquipment(controls, draft.equipmentId);

  return (
    <form.AppForm>
      <RuleEditorFrame
        kind="sensor"
        controls={controls}
        rule={rule}
        equipmentId={draft.equipmentId}
        saver={saver}
      >
        <SentenceCard settings={draft} controls={controls}>
          <SensorRulePreview state={previewState} />
        </SentenceCard>
        <ConditionFields form={form} controls={controls} />
        <ActionFields form={form} controls={controls} />
        {draft.action === 'off' && equipment !== null && (
          <Notice
            kind="warning"
            title={t('rules.notes.offRuleTitle')}
            message={t('rules.notes.offRule', {
              name: equipment.name,
              condition: describeRelease(draft),
            })}
          />
        )}
        {previewState.status === 'ready' && previewState.preview.isRapidCycling && (
          <Notice
            kind="warning"
            title={t('rules.notes.rapidCyclingTitle')}
            message={t('rules.notes.rapidCycling', {
              count: previewState.preview.maxStartsPerHour,
            })}
          />
        )}
        {isValidRule(debouncedDraft) && (
          <ConflictNotices controls={controls} ruleId={rule?.id} settings={debouncedDraft} />
        )}
      </RuleEditorFrame>
    </form.AppForm>
  );
}
