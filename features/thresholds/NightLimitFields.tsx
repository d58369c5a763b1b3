import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { withForm } from '@/components/form/useAppForm';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants/theme';
import { getInitialNightLimits } from '@/domain/alerts/thresholdSettings';
import type { DayHours } from '@/domain/greenhouses/types';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DayHoursDialog } from './DayHoursDialog';
import { THRESHOLD_FORM_OPTIONS, type MetricSectionProps } from './formOptions';
import { formatThreshold, parseThreshold } from './formValues';
import { LimitFields } from './LimitFields';
import { useControlName } from './useControlName';

export const NightLimitFields = withForm({
  ...THRESHOLD_FORM_OPTIONS,
  props: {} as MetricSectionProps,
  render: function NightLimitFields({ form, ...section }) {
    const { metric } = section;
    const { t } = useTranslation();
    const getControlName = useControlName(section);
    const isOnline = useIsOnline();
    const values = useSelector(form.store, (state) => state.values[metric]);
    const dayHours = useSelector(form.store, (state) => state.values.dayHours);
    const [isEditingHours, setIsEditingHours] = useState(false);
    const nightHoursText = t('thresholds.night.hours', { from: dayHours.to, to: dayHours.from });

    function setHasNightLimits(hasNightLimits: boolean): void {
      const threshold = parseThreshold(metric, values);
      const nightLimits = hasNightLimits ? getInitialNightLimits(threshold) : null;
      const { nightMin, nightMax } = formatThreshold({ ...threshold, nightLimits });
      form.setFieldValue(metric, { ...values, hasNightLimits, nightMin, nightMax });
    }

    function confirmDayHours(newDayHours: DayHours): void {
      form.setFieldValue('dayHours', newDayHours);
      setIsEditingHours(false);
    }

    return (
      <>
        <Toggle
          label={getControlName(t('thresholds.night.toggle'))}
          value={values.hasNightLimits}
          disabled={!isOnline}
          onChange={setHasNightLimits}
        >
          <RowText
            title={t('thresholds.night.toggle')}
            subtitle={values.hasNightLimits ? t('thresholds.night.hint') : nightHoursText}
          />
        </Toggle>
        {values.hasNightLimits && (
          <View>
            <LimitFields form={form} period="night" {...section} />
            <View style={styles.hoursRow}>
              <Text variant="caption" color="textSecondary" style={styles.hours}>
                {nightHoursText}
              </Text>
              <Button
                label={t('thresholds.dayHours.change')}
                variant="text"
                compact
                disabled={!isOnline}
                onPress={() => setIsEditingHours(true)}
              />
            </View>
          </View>
        )}
        {isEditingHours && (
          <DayHoursDialog
            initialDayHours={dayHours}
            onConfirm={confirmDayHours}
            onDismiss={() => setIsEditingHours(false)}
          />
        )}
      </>
    );
  },
});

const styles = StyleSheet.create({
  hoursRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  hours: { flex: 1 },
});
