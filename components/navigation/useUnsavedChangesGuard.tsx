import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';

interface UnsavedChangesGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call this before navigating away after a save or a deletion. */
  allowLeaving: () => void;
}

/** Asks before a back action, a drawer link or closing the browser tab discards the changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedChanges]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <ConfirmDialog
        visible={blockedAction !== null}
        title={t('navigation.unsavedChanges.title')}
        message={t('navigation.unsavedChanges.message')}
        confirmLabel={t('navigation.unsavedChanges.discard')}
        cancelLabel={t('navigation.unsavedChanges.keepEditing')}
        destructive
        onConfirm={discardChanges}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
