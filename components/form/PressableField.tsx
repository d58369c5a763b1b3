import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame, type FieldProps } from './FieldFrame';

interface PressableFieldProps extends FieldProps {
  /** An empty string shows a prompt to choose. */
  valueText: string;
  icon: IconName;
  isOpen: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PressableField({
  valueText,
  icon,
  isOpen,
  onPress,
  ...fieldProps
}: PressableFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayedText = valueText || t('common.choose');
  return (
    <FieldFrame {...fieldProps} focused={isOpen}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayedText}`}
        aria-expanded={isOpen}
        disabled={fieldProps.disabled}
        style={styles.content}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
