import type { ReactElement, ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, PAGE_MARGIN, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Text } from './Text';

export const DIALOG_PADDING = SPACING.xl;

/** react-native-web traps the focus and handles Escape only after an animation has ended. */
const ANIMATION_TYPE = Platform.OS === 'web' ? 'none' : 'fade';

export interface DialogProps {
  visible: boolean;
  title: string;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Off by default, so that a stray tap does not discard typed text. */
  dismissOnBackdropPress?: boolean;
  /** The buttons, with the main action last. */
  actions: ButtonProps[];
  /** A failure of an action. A toast would be hidden behind the dialog. */
  error?: string;
  /** False when `children` is a list that scrolls and pads itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** `children` are unmounted while the dialog is hidden, so their state resets on each opening. */
export function Dialog({
  visible,
  title,
  onDismiss,
  dismissOnBackdropPress = false,
  actions,
  error,
  scrollable = true,
  children,
}: DialogProps): ReactElement | null {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const margins = {
    marginTop: insets.top + PAGE_MARGIN,
    marginBottom: insets.bottom + PAGE_MARGIN,
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {/* Not a Pressable, which would take the initial focus on the web. */}
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissOnBackdropPress ? onDismiss : Keyboard.dismiss}
        />
        <Card
          padded={false}
          onAccessibilityEscape={onDismiss}
          style={[styles.card, margins, { boxShadow: shadows.overlay }]}
        >
          <Text role="heading" aria-level={2} variant="title" style={styles.section}>
            {title}
          </Text>
          {scrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {error !== undefined && <Notice kind="error" message={error} style={styles.section} />}
          <View style={[styles.section, styles.actions]}>
            {actions.map((action, index) => (
              <Button key={index} style={styles.action} {...action} />
            ))}
          </View>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingVertical: DIALOG_PADDING,
  },
  section: { marginHorizontal: DIALOG_PADDING },
  content: { gap: SPACING.md, paddingHorizontal: DIALOG_PADDING, paddingVertical: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
