import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY, SPACING, type ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Static content. A row with `onPress` and no `control` defaults to a chevron. */
  trailing?: ReactNode;
  /** A toggle or button. It is rendered beside the pressable area, because controls cannot nest. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Has its own padding, so it belongs in a card with `padded={false}`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  disabled = false,
  'aria-label': ariaLabel,
  style,
}: ListRowProps): ReactElement {
  const hasControl = Boolean(control);
  const hasChevron = onPress !== undefined && trailing === undefined && !hasControl;
  const contentStyle = [
    styles.content,
    hasControl && styles.beforeControl,
    disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      <RowText title={title} titleColor={titleColor} titleWeight="semibold" subtitle={subtitle} />
      {hasChevron ? <Icon name="chevron-forward" color="textSecondary" /> : trailing}
    </>
  );

  return (
    <View style={[styles.row, hasControl && styles.rowWithControl, style]}>
      {onPress ? (
        <Touchable
          aria-label={ariaLabel}
          disabled={disabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingRight: SPACING.lg },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  beforeControl: { paddingRight: SPACING.sm },
  disabled: { opacity: OPACITY.disabled },
});
