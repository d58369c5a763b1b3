import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FieldCard } from '@/components/form/FieldCard';
import { withForm } from '@/components/form/useAppForm';
import { DURATION_INPUT_RULES } from '@/features/equipment/durationInput';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';
import { useTimezoneNote } from '@/hooks/useTimezoneNote';

import { EquipmentSelectField } from './EquipmentSelectField';
import { FieldPair } from './FieldPair';
import { DEFAULT_SCHEDULE_VALUES } from './scheduleValues';
import { WeekdayPicker } from './WeekdayPicker';

export const ScheduleFields = withForm({
  defaultValues: DEFAULT_SCHEDULE_VALUES,
  props: {} as { controls: GreenhouseControls },
  render: function Render({ form, controls: { equipmentList, greenhouse } }) {
    const { t } = useTranslation();
    const timezoneNote = useTimezoneNote(greenhouse.timezone);
    const offMinInputRef = useRef<TextInput>(null);
    const isAllDay = useSelector(form.store, ({ values }) => values.isAllDay);
    const hasCycle = useSelector(form.store, ({ values }) => values.hasCycle);
    const minuteProps = { unit: t('equipment.timedRun.minuteUnit'), rules: DURATION_INPUT_RULES };

    return (
      <>
        <Card>
          <form.AppField name="equipmentId">
            {() => <EquipmentSelectField equipmentList={equipmentList} />}
          </form.AppField>
        </Card>
        <FieldCard title={t('rules.editor.when')}>
          <form.AppField name="weekdays">{() => <WeekdayPicker />}</form.AppField>
          <Divider />
          <form.AppField name="isAllDay">
            {(field) => <field.ToggleRow label={t('rules.editor.isAllDay')} />}
          </form.AppField>
          {!isAllDay && (
            <FieldPair hint={timezoneNote}>
              <form.AppField name="activeFrom">
                {(field) => <field.TimeField label={t('rules.editor.from')} />}
              </form.AppField>
              <form.AppField name="activeTo">
                {(field) => <field.TimeField label={t('rules.editor.to')} />}
              </form.AppField>
            </FieldPair>
          )}
          <Divider />
          <form.AppField name="hasCycle">
            {(field) => (
              <field.ToggleRow
                label={t('rules.editor.hasCycle')}
                description={t('rules.editor.cycleExample')}
              />
            )}
          </form.AppField>
          {hasCycle && (
            <FieldPair>
              <form.AppField name="onMin">
                {(field) => (
                  <field.NumberField
                    {...minuteProps}
                    label={t('rules.editor.onDuration')}
                    nextInputRef={offMinInputRef}
                  />
                )}
              </form.AppField>
              <form.AppField name="offMin">
                {(field) => (
                  <field.NumberField
                    {...minuteProps}
                    ref={offMinInputRef}
                    label={t('rules.editor.offDuration')}
                  />
                )}
              </form.AppField>
            </FieldPair>
          )}
        </FieldCard>
      </>
    );
  },
});
