import { useSelector } from '@tanstack/react-form';
import { useMemo, useState, type ReactElement } from 'react';

import { useAppForm } from '@/components/form/useAppForm';
import type { Schedule } from '@/domain/control/types';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { ConflictNotices } from './ConflictNotices';
import { getDefaultEquipmentId, isValidRule } from './formValues';
import { RuleEditorFrame } from './RuleEditorFrame';
import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';
import {
  DEFAULT_SCHEDULE_VALUES,
  getScheduleSettings,
  getScheduleValues,
  validateScheduleValues,
} from './scheduleValues';
import { SentenceCard } from './SentenceCard';
import { useDebouncedValue } from './useDebouncedValue';
import { useSaveRule } from './useSaveRule';

interface ScheduleEditorProps {
  controls: GreenhouseControls;
  /** Null for a new schedule. */
  schedule: Schedule | null;
}

export function ScheduleEditor({ controls, schedule }: ScheduleEditorProps): ReactElement {
  const { equipmentList, greenhouse } = controls;
  const saver = useSaveRule(controls, schedule);
  const [defaultValues] = useState(() =>
    schedule === null
      ? { ...DEFAULT_SCHEDULE_VALUES, equipmentId: getDefaultEquipmentId(equipmentList, 'led') }
      : getScheduleValues(schedule),
  );
  const form = useAppForm({
    defaultValues,
    validators: { onChange: ({ value }) => ({ fields: validateScheduleValues(value) }) },
    onSubmit: ({ value }) => saver.submitRule(getScheduleSettings(value)),
  });
  const values = useSelector(form.store, (state) => state.values);
  const draft = useMemo(() => getScheduleSettings(values), [values]);
  const validDraft = useDebouncedValue(isValidRule(draft) ? draft : null);

  return (
    <form.AppForm>
      <RuleEditorFrame
        kind="schedule"
        controls={controls}
        rule={schedule}
        equipmentId={draft.equipmentId}
        saver={saver}
      >
        <SentenceCard settings={draft} controls={controls}>
          <SchedulePreview schedule={validDraft} timezone={greenhouse.timezone} />
        </SentenceCard>
        <ScheduleFields form={form} controls={controls} />
        {validDraft !== null && (
          <ConflictNotices controls={controls} ruleId={schedule?.id} settings={validDraft} />
        )}
      </RuleEditorFrame>
    </form.AppForm>
  );
}
