import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

/** The distance from a field's outline to its text. */
export const FIELD_PADDING = 14;

export interface FieldProps {
  label: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  focused: boolean;
  children: ReactNode;
}

function getHighlightColor(hasError: boolean, isFocused: boolean): ColorName | null {
  if (hasError) return 'error';
  return isFocused ? 'primary' : null;
}

/** The outline, floating label and message that all fields share. The child names itself. */
export function FieldFrame({
  label,
  error,
  hint,
  disabled = false,
  focused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labelLineHeight = TEXT_VARIANTS.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const highlightColor = getHighlightColor(Boolean(error), focused);

  return (
    <View style={style}>
      <Text
        aria-hidden
        variant="caption"
        color={highlightColor ?? 'textSecondary'}
        style={[
          styles.label,
          { backgroundColor: colors.surface, marginBottom: -labelLineHeight / 2 },
        ]}
      >
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <View
          style={[
            styles.outline,
            { borderColor: colors[highlightColor ?? 'outline'], borderWidth: focused ? 2 : 1 },
            disabled && styles.disabledOutline,
          ]}
        />
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginTop: -SPACING.xs,
    marginHorizontal: FIELD_PADDING - SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  // A separate layer, so that the wider border of a focused field does not move the content.
  outline: { position: 'absolute', inset: 0, borderRadius: RADIUS.control, pointerEvents: 'none' },
  // The value keeps its contrast, because users read saved values while offline.
  disabledOutline: { opacity: OPACITY.disabled },
});
