import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normaliseName, validateName } from '@/domain/names';
import type { CallResult } from '@/hooks/useCallable';
import { useToast } from '@/hooks/useToast';

import { ConfirmDialog } from './ConfirmDialog';
import { useAppForm } from './form/useAppForm';

interface RenameDialogProps {
  title: string;
  label: string;
  initialName: string;
  autoComplete?: 'name' | 'off';
  error: string | null;
  onSave: (name: string) => Promise<CallResult<unknown>>;
  onDismiss: () => void;
}

/** Visible while mounted, so that each opening starts from `initialName`. */
export function RenameDialog({
  title,
  label,
  initialName,
  autoComplete = 'off',
  error,
  onSave,
  onDismiss,
}: RenameDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: { name: initialName },
    onSubmit: async ({ value }) => {
      const result = await onSave(normaliseName(value.name));
      if (result.status !== 'success') return;
      onDismiss();
      showToast({ message: t('common.saved') });
    },
  });

  return (
    <ConfirmDialog
      visible
      title={title}
      confirmLabel={t('common.save')}
      error={error ?? undefined}
      onConfirm={() => form.handleSubmit()}
      onDismiss={onDismiss}
    >
      <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
        {(field) => (
          <field.TextField autoFocus label={label} autoComplete={autoComplete} submitOnReturn />
        )}
      </form.AppField>
    </ConfirmDialog>
  );
}
