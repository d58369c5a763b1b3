import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlsGuard } from '@/features/equipment/ControlsGuard';

import { ScheduleEditor } from './editor/ScheduleEditor';

export function NewScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlsGuard permission="editRules" title={t('rules.schedule.new')} layout="form">
      {(controls) => <ScheduleEditor controls={controls} schedule={null} />}
    </ControlsGuard>
  );
}
