import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useToast, type ToastOptions } from '@/hooks/useToast';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface FormExit {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Shows the outcome of a save or a deletion and leaves. `leaveScreen` defaults to going back. */
  exitForm: (toast: ToastOptions, leaveScreen?: () => void) => void;
}

/** Guards a form's unsaved changes, and leaves the form once they are saved. */
export function useFormExit(hasUnsavedChanges: boolean): FormExit {
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  const navigation = useNavigation();
  const showToast = useToast();
  const goBack = useGoBack();

  function exitForm(toast: ToastOptions, leaveScreen = goBack): void {
    showToast(toast);
    allowLeaving();
    // The user may have opened another screen during the request, and that one must stay open.
    if (navigation.isFocused()) leaveScreen();
    else navigation.addListener('focus', leaveScreen);
  }

  return { discardDialog, exitForm };
}
