import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureButtonProps {
  icon: IconName;
  label: string;
  expanded: boolean;
  onChange: (expanded: boolean) => void;
  'aria-label'?: string;
}

/** Shows or hides the content after it. It has no horizontal padding. */
export function DisclosureButton({
  icon,
  label,
  expanded,
  onChange,
  'aria-label': ariaLabel = label,
}: DisclosureButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-expanded={expanded}
      feedback="opacity"
      onPress={() => onChange(!expanded)}
      style={styles.button}
    >
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
