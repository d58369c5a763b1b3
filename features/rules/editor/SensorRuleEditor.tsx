import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { SensorRule } from '@/domain/control/rules/types';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { useRuleText } from '../useRuleText';
import { ActionFields } from './ActionFields';
import { ConditionFields } from './ConditionFields';
import { RuleEditorFrame } from './RuleEditorFrame';
import { SensorRulePreview } from './SensorRulePreview';
import { SENSOR_RULE_FORM } from './sensorRuleValues';
import { useRuleForm } from './useRuleForm';
import { useRulePreview } from './useRulePreview';

interface SensorRuleEditorProps {
  controls: GreenhouseControls;
  /** Null for a new rule. */
  rule: SensorRule | null;
}

export function SensorRuleEditor({ controls, rule }: SensorRuleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { describeRelease } = useRuleText(controls.greenhouse.type);
  const { form, editor } = useRuleForm(SENSOR_RULE_FORM, controls, rule);
  const { draft, debouncedDraft } = editor;
  const previewState = useRulePreview(controls, debouncedDraft);
  const equipment = findEquipment(controls, draft.equipmentId);

  return (
    <form.AppForm>
      <RuleEditorFrame editor={editor} preview={<SensorRulePreview state={previewState} />}>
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
      </RuleEditorFrame>
    </form.AppForm>
  );
}
