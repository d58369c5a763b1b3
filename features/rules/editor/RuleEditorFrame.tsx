import { useSelector } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useFormContext } from '@/components/form/formContext';
import { SubmitButton } from '@/components/form/SubmitButton';
import { IconButton } from '@/components/IconButton';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Notice } from '@/components/Notice';
import { ToggleRow } from '@/components/ToggleRow';
import { findEquipment } from '@/features/equipment/greenhouseControls';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DeleteRuleDialog } from '../DeleteRuleDialog';
import { ConflictNotices } from './ConflictNotices';
import { isValidRule } from './formValues';
import { SentenceCard } from './SentenceCard';
import type { RuleEditorState } from './useRuleForm';

interface RuleEditorFrameProps {
  editor: RuleEditorState;
  preview: ReactNode;
  children: ReactNode;
}

/** The screen around the fields of both editors. Belongs in `form.AppForm`. */
export function RuleEditorFrame({
  editor: { controls, rule, draft, debouncedDraft, saver },
  preview,
  children,
}: RuleEditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDirty = useSelector(useFormContext().store, (state) => !state.isDefaultValue);
  const { discardDialog, exitForm } = useFormExit(isDirty);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { kind, equipmentId } = draft;
  const equipment = findEquipment(controls, equipmentId);
  const isSaved = saver.outcome !== null;

  const handleSaved = useEffectEvent(() => {
    if (saver.outcome === 'saved') exitForm({ message: t(`rules.${kind}.saved`) });
    else exitForm({ kind: 'error', message: t('rules.notes.savedInManualMode') });
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  const deleteButton = rule && (
    <IconButton
      icon="trash-outline"
      color="error"
      label={t(`rules.${kind}.delete`)}
      disabled={!isOnline}
      onPress={() => setIsDeleteDialogOpen(true)}
    />
  );
  return (
    <PushedScreen
      title={t(`rules.${kind}.${rule === null ? 'new' : 'edit'}`)}
      subtitle={controls.greenhouse.name}
      action={deleteButton}
    >
      <ScreenScrollView width="form">
        <SentenceCard settings={draft} controls={controls}>
          {preview}
        </SentenceCard>
        {children}
        {isValidRule(debouncedDraft) && (
          <ConflictNotices controls={controls} ruleId={rule?.id} settings={debouncedDraft} />
        )}
        {equipment?.mode === 'manual' && (
          <Card>
            <Notice
              kind="warning"
              message={t('rules.notes.manualMode', { name: equipment.name })}
            />
            <ToggleRow
              label={t('rules.notes.setAutoOnSave')}
              value={saver.autoEquipmentId === equipmentId}
              onChange={(isOn) => saver.setAutoEquipmentId(isOn ? equipmentId : null)}
            />
          </Card>
        )}
        {rule?.enabled === false && <Notice message={t('rules.notes.disabled')} />}
        <SubmitButton
          label={t(`rules.${kind}.save`)}
          loading={saver.isSaving || isSaved}
          disabled={!isOnline}
          showInvalidNotice
        />
      </ScreenScrollView>
      {saver.pumpWarningDialog}
      {discardDialog}
      {rule !== null && isDeleteDialogOpen && (
        <DeleteRuleDialog
          rule={rule}
          controls={controls}
          onDeleted={(message) => exitForm({ message })}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </PushedScreen>
  );
}
