import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { listPumpsStoppedBySave } from '@/domain/control/rules/pumpWarnings';
import { getRuleSettings } from '@/domain/control/rules/ruleSettings';
import type { Rule } from '@/domain/control/rules/types';
import {
  createControlSnapshot,
  joinEquipmentNames,
  type GreenhouseControls,
} from '@/features/equipment/greenhouseControls';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { RuleSentence } from './RuleSentence';

interface DeleteRuleDialogProps {
  rule: Rule;
  controls: GreenhouseControls;
  onDeleted: (successMessage: string) => void;
  onDismiss: () => void;
}

export function DeleteRuleDialog({
  rule,
  controls,
  onDeleted,
  onDismiss,
}: DeleteRuleDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { call, errorMessage } = useCallable('deleteRule', { showsErrorToast: false });
  const snapshot = createControlSnapshot(controls, useNow());
  const settings = { ...getRuleSettings(rule), enabled: false };
  const stoppedPumps = listPumpsStoppedBySave(controls.equipmentList, snapshot, rule.id, settings);

  async function deleteRule(): Promise<void> {
    const result = await call({ ruleId: rule.id });
    if (result.status !== 'success') return;
    onDismiss();
    onDeleted(t(`rules.${rule.kind}.deleted`));
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`rules.${rule.kind}.deleteTitle`)}
      confirmLabel={t('common.delete')}
      confirmDisabled={!isOnline}
      error={errorMessage ?? undefined}
      onConfirm={deleteRule}
      onDismiss={onDismiss}
    >
      <RuleSentence settings={rule} controls={controls} />
      {stoppedPumps.length > 0 && (
        <Notice
          kind="warning"
          title={t('rules.pumpWarning.title')}
          message={t('rules.pumpWarning.message', { names: joinEquipmentNames(stoppedPumps) })}
        />
      )}
    </ConfirmDialog>
  );
}
