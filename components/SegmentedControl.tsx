import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import type { OptionValue, SingleChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The part of the touch target that lies above or below the visible track. */
const TOUCH_MARGIN = SPACING.xs;
const TRACK_PADDING = 3;

export interface SegmentedControlProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Called instead of `onChange` when the selected segment is pressed. */
  onReselect?: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  onReselect,
  disabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, shadows } = useTheme();
  const hasEqualHalves = !useIsLargeText() && options.length === 2;
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const isDisabled = disabled || option.disabled;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            feedback="opacity"
            onPress={() => (isSelected ? onReselect?.(value) : onChange(option.value))}
            style={[styles.target, hasEqualHalves && styles.half, isDisabled && styles.disabled]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isSelected ? 'label' : 'bodySmall'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING, marginVertical: -TOUCH_MARGIN },
  track: {
    position: 'absolute',
    top: TOUCH_MARGIN,
    bottom: TOUCH_MARGIN,
    left: 0,
    right: 0,
    borderRadius: RADIUS.control,
  },
  half: { flexBasis: '50%' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: TOUCH_MARGIN + TRACK_PADDING,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  disabled: { opacity: OPACITY.disabled },
});
