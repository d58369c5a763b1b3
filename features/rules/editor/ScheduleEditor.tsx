import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/control/rules/types';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { RuleEditorFrame } from './RuleEditorFrame';
import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';
import { SCHEDULE_FORM } from './scheduleValues';
import { useRuleForm } from './useRuleForm';

interface ScheduleEditorProps {
  controls: GreenhouseControls;
  /** Null for a new schedule. */
  schedule: Schedule | null;
}

export function ScheduleEditor({ controls, schedule }: ScheduleEditorProps): ReactElement {
  const { form, editor } = useRuleForm(SCHEDULE_FORM, controls, schedule);
  const { timezone } = controls.greenhouse;

  return (
    <form.AppForm>
      <RuleEditorFrame
        editor={editor}
        preview={<SchedulePreview schedule={editor.debouncedDraft} timezone={timezone} />}
      >
        <ScheduleFields form={form} controls={controls} />
      </RuleEditorFrame>
    </form.AppForm>
  );
}
