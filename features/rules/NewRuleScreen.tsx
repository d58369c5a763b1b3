import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlsGuard } from '@/features/equipment/ControlsGuard';

import { SensorRuleEditor } from './editor/SensorRuleEditor';

export function NewRuleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ControlsGuard permission="editRules" title={t('rules.sensor.new')} layout="form">
      {(controls) => <SensorRuleEditor controls={controls} rule={null} />}
    </ControlsGuard>
  );
}
