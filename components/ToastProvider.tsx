import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';
import { ToastContext, type ToastOptions } from '@/hooks/useToast';

import { Toast } from './Toast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

function getDurationMs({ kind }: ToastOptions): number {
  return kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);

  const showToast = useCallback((options: ToastOptions) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options }));
  }, []);

  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(() => setToast(null), getDurationMs(toast.options));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.container, { marginBottom: insets.bottom }]}>
          {toast && <Toast key={toast.id} {...toast.options} onDismiss={() => setToast(null)} />}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // Beside the permanent drawer, the centre of the window is not the centre of the content.
  container: { alignItems: 'flex-end', padding: PAGE_MARGIN, pointerEvents: 'box-none' },
});
