import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, PAGE_MARGIN, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Text } from './Text';
import { useOverflowDividers } from './useOverflowDividers';

export const DIALOG_PADDING = SPACING.xl;

/** react-native-web traps the focus and handles Escape only after an animation has ended. */
const ANIMATION_TYPE = Platform.OS === 'web' ? 'none' : 'fade';

/** In a shorter window, the keyboard and a pinned title and buttons leave no room for a field. */
const MIN_PINNED_LAYOUT_HEIGHT = 480;

const IsReplacementContext = createContext(false);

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
  /**
   * Another dialog, shown in this one's modal. When a modal unmounts together with one nested in
   * it, iOS dismisses only the inner one, and the outer one then blocks every touch.
   */
  replacement?: ReactNode;
  children?: ReactNode;
}

function DialogCard({
  title,
  onDismiss,
  actions,
  error,
  scrollable = true,
  children,
}: DialogProps): ReactElement {
  const { shadows } = useTheme();
  const dividerProps = useOverflowDividers();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = !scrollable || height / fontScale >= MIN_PINNED_LAYOUT_HEIGHT;

  // On the web the title takes the initial focus, which would otherwise put a date or time field
  // into the browser's own format. A list leaves the focus to its search field.
  const heading = (
    <View tabIndex={scrollable ? -1 : undefined} style={[styles.section, styles.heading]}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
    </View>
  );
  const footer = (
    <>
      {error !== undefined && <Notice kind="error" message={error} style={styles.section} />}
      <View style={[styles.section, styles.actions]}>
        {actions.map((action, index) => (
          <Button key={index} style={styles.action} {...action} />
        ))}
      </View>
    </>
  );
  const margins = {
    marginTop: insets.top + PAGE_MARGIN,
    marginBottom: insets.bottom + PAGE_MARGIN,
  };
  return (
    <Card
      padded={false}
      onAccessibilityEscape={onDismiss}
      style={[styles.card, margins, { boxShadow: shadows.overlay }]}
    >
      {isPinned && heading}
      {scrollable ? (
        <ScrollView
          {...dividerProps}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {!isPinned && heading}
          <View style={styles.content}>{children}</View>
          {!isPinned && footer}
        </ScrollView>
      ) : (
        children
      )}
      {isPinned && footer}
    </Card>
  );
}

/** `children` are unmounted while the dialog is hidden, so their state resets on each opening. */
export function Dialog(props: DialogProps): ReactElement | null {
  const { visible, title, onDismiss, dismissOnBackdropPress = false, replacement } = props;
  const { colors } = useTheme();
  const isReplacement = useContext(IsReplacementContext);
  if (!visible) return null;

  const card = (
    <IsReplacementContext value={false}>
      <DialogCard {...props} />
    </IsReplacementContext>
  );
  if (isReplacement) return card;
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
        {replacement ? <IsReplacementContext value>{replacement}</IsReplacementContext> : card}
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
  heading: { outlineStyle: 'solid', outlineWidth: 0 },
  section: { marginHorizontal: DIALOG_PADDING },
  content: { gap: SPACING.md, paddingHorizontal: DIALOG_PADDING, paddingVertical: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
