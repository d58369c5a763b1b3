import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form/FieldMessage';
import { toggleValue } from '@/components/options';
import { Pill } from '@/components/Pill';
import { SPACING } from '@/constants/theme';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { METRIC_KEYS, type MetricKey } from '@/domain/metrics';
import { useFormatters } from '@/hooks/useFormatters';

interface MetricCheckboxGroupProps {
  value: MetricKey[];
  onChange: (metrics: MetricKey[]) => void;
  greenhouseType: GreenhouseType;
  disabled: boolean;
}

export function MetricCheckboxGroup({
  value,
  onChange,
  greenhouseType,
  disabled,
}: MetricCheckboxGroupProps): ReactElement {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  return (
    <View role="group" aria-label={t('export.metrics')} style={styles.group}>
      <View style={styles.pills}>
        {METRIC_KEYS.map((metric) => {
          const isChecked = value.includes(metric);
          return (
            <Pill
              key={metric}
              role="checkbox"
              aria-checked={isChecked}
              label={getMetricName(metric, greenhouseType)}
              icon={isChecked ? 'checkmark' : 'add'}
              selected={isChecked}
              disabled={disabled}
              onPress={() => onChange(toggleValue(value, metric))}
            />
          );
        })}
      </View>
      <FieldMessage error={value.length === 0 ? t('export.metricRequired') : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
