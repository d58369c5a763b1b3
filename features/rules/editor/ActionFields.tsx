import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Divider } from '@/components/Divider';
import { FieldCard } from '@/components/form/FieldCard';
import { withForm } from '@/components/form/useAppForm';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';
import { findEquipment, type GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useTimezoneNote } from '@/hooks/useTimezoneNote';

import { EquipmentSelectField } from './EquipmentSelectField';
import { FieldPair } from './FieldPair';
import { COOLDOWN_INPUT_RULES, DEFAULT_SENSOR_RULE_VALUES } from './sensorRuleValues';

const ACTIONS = ['on', 'off'] as const;

export const ActionFields = withForm({
  defaultValues: DEFAULT_SENSOR_RULE_VALUES,
  props: {} as { controls: GreenhouseControls },
  render: function Render({ form, controls }) {
    const { t } = useTranslation();
    const timezoneNote = useTimezoneNote(controls.greenhouse.timezone);
    const cooldownInputRef = useRef<TextInput>(null);
    const values = useSelector(form.store, (state) => state.values);
    const startsPump =
      values.action === 'on' && findEquipment(controls, values.equipmentId)?.kind === 'pump';
    const actionOptions = ACTIONS.map((value) => ({
      value,
      label: t(`rules.editor.actions.${value}`),
    }));
    const minuteUnit = t('equipment.timedRun.minuteUnit');

    return (
      <FieldCard title={t('rules.editor.then')}>
        <form.AppField name="equipmentId">
          {() => <EquipmentSelectField equipmentList={controls.equipmentList} />}
        </form.AppField>
        <form.AppField name="action">
          {(field) => (
            <field.SegmentedControl label={t('rules.editor.action')} options={actionOptions} />
          )}
        </form.AppField>
        <form.AppField name="hasDuration">
          {(field) => (
            <field.ToggleRow
              label={t('rules.editor.hasDuration')}
              description={startsPump ? t('rules.editor.durationAdvice') : undefined}
            />
          )}
        </form.AppField>
        {values.hasDuration && (
          <FieldPair>
            <form.AppField name="durationMin">
              {(field) => (
                <field.NumberField
                  label={t('rules.editor.duration')}
                  unit={minuteUnit}
                  rules={DURATION_INPUT_RULES}
                  nextInputRef={cooldownInputRef}
                />
              )}
            </form.AppField>
            <form.AppField name="cooldownMin">
              {(field) => (
                <field.NumberField
                  ref={cooldownInputRef}
                  label={t('rules.editor.cooldown')}
                  unit={minuteUnit}
                  rules={COOLDOWN_INPUT_RULES}
                  placeholder={values.durationMin}
                />
              )}
            </form.AppField>
          </FieldPair>
        )}
        <Divider />
        <form.AppField name="hasActiveHours">
          {(field) => <field.ToggleRow label={t('rules.editor.hasActiveHours')} />}
        </form.AppField>
        {values.hasActiveHours && (
          <FieldPair hint={timezoneNote}>
            <form.AppField name="activeFrom">
              {(field) => <field.TimeField label={t('rules.editor.from')} />}
            </form.AppField>
            <form.AppField name="activeTo">
              {(field) => <field.TimeField label={t('rules.editor.to')} />}
            </form.AppField>
          </FieldPair>
        )}
      </FieldCard>
    );
  },
});
