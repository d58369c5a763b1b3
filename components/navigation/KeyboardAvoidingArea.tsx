import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, type ScrollViewProps } from 'react-native';

/** On iOS these props inset the scroll view by the keyboard and scroll to the focused input. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

/** Android draws edge to edge and does not resize the window for the keyboard, so this view does. */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.area}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
