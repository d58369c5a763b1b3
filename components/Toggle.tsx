import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

import { ToggleTrack } from './ToggleTrack';
import { Touchable } from './Touchable';

export interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** `value` is requested and not yet confirmed. The toggle stays usable, so that it can be undone. */
  pending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Rendered before the track, inside the touch target. */
  children?: ReactNode;
}

export function Toggle({
  label,
  value,
  onChange,
  pending = false,
  disabled = false,
  style,
  children,
}: ToggleProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      feedback="opacity"
      onPress={handlePress}
      style={[styles.target, style]}
    >
      {children}
      <ToggleTrack isOn={value} isDimmed={pending || disabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.control,
    outlineOffset: SPACING.xs,
  },
});
