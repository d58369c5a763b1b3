import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Quantity, type QuantityProps } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { SPACING, type ColorName } from '@/constants/theme';
import { appendUnit, MISSING_VALUE } from '@/i18n/numberFormat';

export interface QuantityFlag {
  icon: IconName;
  color: ColorName;
  /** What a screen reader says in place of `icon`. */
  description: string;
}

interface LabelledQuantityProps extends QuantityProps {
  label: string;
  flag?: QuantityFlag;
}

/** A value under its label, grouped as one accessibility element. */
export function LabelledQuantity({
  label,
  flag,
  ...quantityProps
}: LabelledQuantityProps): ReactElement {
  const { t } = useTranslation();
  const { text, unit } = quantityProps;
  const accessibleName = `${label} ${text === MISSING_VALUE ? t('common.noValue') : appendUnit(text, unit)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={flag ? `${accessibleName}, ${flag.description}` : accessibleName}
    >
      <View style={styles.labelRow}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {flag && <Icon name={flag.icon} size={14} color={flag.color} />}
      </View>
      <Quantity {...quantityProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
