import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY, RADIUS, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  icon?: IconName;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox or radio button with its label. It belongs in a padded card or a dialog. */
export function ChoiceRow({
  role,
  label,
  description,
  icon,
  checked,
  onPress,
  disabled = false,
  style,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled, style]}
    >
      <Icon
        name={INDICATOR_ICONS[role][checked ? 'checked' : 'unchecked']}
        size={24}
        color={checked ? 'primary' : 'textSecondary'}
      />
      <RowText
        title={label}
        titleWeight={checked ? 'semibold' : 'regular'}
        subtitle={description}
      />
      {icon && <Icon name={icon} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: OPACITY.disabled },
});
