import type { ReactElement } from 'react';

import { useUnsavedChangesGuard } from '@/components/navigation/useUnsavedChangesGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';

interface FormExit {
  discardDialog: ReactElement;
  /** Goes back after a save or a deletion, and shows its outcome in a toast. */
  exitForm: (message: string, kind?: 'success' | 'error') => void;
}

export function useFormExit(hasUnsavedChanges: boolean): FormExit {
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  const showToast = useToast();
  const goBack = useGoBack();

  function exitForm(message: string, kind: 'success' | 'error' = 'success'): void {
    showToast({ kind, message });
    allowLeaving();
    goBack();
  }

  return { discardDialog, exitForm };
}
