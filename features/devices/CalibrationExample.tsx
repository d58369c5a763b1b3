import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateFieldError } from '@/components/form/fieldError';
import { NumberField } from '@/components/form/NumberField';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { applyCalibration } from '@/domain/devices/calibration';
import type { Calibration } from '@/domain/devices/types';
import { isBetween } from '@/domain/isBetween';
import { METRICS, type SensorMetricKey } from '@/domain/metrics';
import { formatNumberInput, getMetricInputRules, parseNumberInput } from '@/domain/numberInput';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { formatLimitWithUnit, formatNumber, MISSING_VALUE } from '@/i18n/numberFormat';

/** Covers the raw count of a 24-bit converter. */
const MAX_RECEIVED_VALUE = 100_000_000;

interface CalibrationExampleProps {
  metric: SensorMetricKey;
  initialValue: number | null;
  /** Null while the scale or the offset is invalid. */
  calibration: Calibration | null;
}

export function CalibrationExample({
  metric,
  initialValue,
  calibration,
}: CalibrationExampleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const { unit, min, max } = METRICS[metric];
  const rules = {
    ...getMetricInputRules(metric),
    min: -MAX_RECEIVED_VALUE,
    max: MAX_RECEIVED_VALUE,
    optional: true,
  };
  const [text, setText] = useState(formatNumberInput(initialValue, rules));
  const input = parseNumberInput(text, rules);
  const storedValue =
    input.isValid && input.value !== null && calibration !== null
      ? applyCalibration(input.value, calibration)
      : null;
  const isOutOfRange = storedValue !== null && !isBetween(storedValue, METRICS[metric]);
  const backgroundColor = isOutOfRange ? colors.warningContainer : colors.primaryContainer;

  return (
    <>
      <Text variant="label" style={styles.title}>
        {t('devices.calibration.example')}
      </Text>
      <View style={isStacked ? styles.stack : styles.row}>
        <NumberField
          label={t('devices.calibration.exampleInput')}
          rules={rules}
          value={text}
          error={input.isValid ? undefined : translateFieldError(t, input.error)}
          onChangeText={setText}
          style={!isStacked && styles.column}
        />
        <Icon
          name={isStacked ? 'arrow-down' : 'arrow-forward'}
          size={16}
          color="textSecondary"
          style={isStacked ? styles.stackedArrow : styles.arrow}
        />
        <View accessible style={[!isStacked && styles.column, styles.result, { backgroundColor }]}>
          <Text variant="caption" color="textSecondary">
            {t(`devices.calibration.${isOutOfRange ? 'exampleRejected' : 'exampleResult'}`)}
          </Text>
          <Quantity
            size="small"
            text={storedValue === null ? MISSING_VALUE : formatNumber(storedValue)}
            unit={unit}
          />
        </View>
      </View>
      {isOutOfRange && (
        <Notice
          kind="warning"
          message={t('devices.calibration.exampleOutOfRange', {
            min: formatNumber(min),
            max: formatLimitWithUnit(metric, max),
          })}
        />
      )}
    </>
  );
}

// The top margins align the arrow and the result with the field's outline, below its label.
const styles = StyleSheet.create({
  title: { marginBottom: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  column: { flex: 1 },
  arrow: { marginTop: SPACING.xl },
  stack: { gap: SPACING.xs },
  stackedArrow: { alignSelf: 'center', marginTop: SPACING.xs },
  result: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
