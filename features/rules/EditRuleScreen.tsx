import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { getGreenhousePath } from '@/constants/paths';
import { ControlsGuard } from '@/features/equipment/ControlsGuard';
import type { GreenhouseControls } from '@/features/equipment/greenhouseControls';

import { ScheduleEditor } from './editor/ScheduleEditor';
import { SensorRuleEditor } from './editor/SensorRuleEditor';

export function EditRuleScreen(): ReactElement {
  const { t } = useTranslation();
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();

  function renderEditor(controls: GreenhouseControls): ReactElement {
    const rule = controls.rules.find(({ id }) => id === ruleId);
    if (rule === undefined) {
      return (
        <UnavailableScreen
          screenTitle={t('rules.sensor.edit')}
          icon="flash-outline"
          title={t('rules.missing.title')}
          message={t('rules.missing.message')}
          destination={{
            label: t('navigation.goToRules'),
            path: getGreenhousePath(controls.greenhouse.id, 'rules'),
          }}
        />
      );
    }
    return rule.kind === 'sensor' ? (
      <SensorRuleEditor key={ruleId} controls={controls} rule={rule} />
    ) : (
      <ScheduleEditor key={ruleId} controls={controls} schedule={rule} />
    );
  }

  return (
    <ControlsGuard permission="editRules" title={t('rules.sensor.edit')} layout="form">
      {renderEditor}
    </ControlsGuard>
  );
}
