import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { withForm } from '@/components/form/useAppForm';
import { IconBadge } from '@/components/IconBadge';
import { METRIC_ICONS } from '@/components/MetricIcon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants/theme';
import { canOpenAlert, hasAllDayLightMinimum } from '@/domain/alerts/thresholdSettings';
import type { MetricKey } from '@/domain/metrics';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TranslationKey } from '@/i18n/createI18n';

import { CurrentValueGauge } from './CurrentValueGauge';
import { THRESHOLD_FORM_OPTIONS, type MetricSectionProps } from './formOptions';
import { parseThreshold } from './formValues';
import { LimitFields } from './LimitFields';
import { ThresholdOptions } from './ThresholdOptions';
import { useControlName } from './useControlName';

const EXPLANATION_KEYS: Partial<Record<MetricKey, TranslationKey>> = {
  vpdKpa: 'history.climate.vpdExplanation',
};

export const ThresholdCard = withForm({
  ...THRESHOLD_FORM_OPTIONS,
  props: {} as MetricSectionProps,
  render: function ThresholdCard({ form, ...section }) {
    const { metric, greenhouse } = section;
    const { t } = useTranslation();
    const { getMetricName } = useFormatters();
    const getControlName = useControlName(section);
    const isLargeText = useIsLargeText();
    const isOnline = useIsOnline();
    const values = useSelector(form.store, (state) => state.values[metric]);
    const dayHours = useSelector(form.store, (state) => state.values.dayHours);
    const threshold = parseThreshold(metric, values);
    const explanationKey = EXPLANATION_KEYS[metric];
    const isMissingBound =
      values.enabled && values.min === '' && values.max === '' && !canOpenAlert(threshold);

    return (
      <Card>
        <View style={styles.header}>
          {!isLargeText && (
            <IconBadge
              icon={METRIC_ICONS[metric].filled}
              tone={values.enabled ? 'primary' : 'neutral'}
              size={32}
            />
          )}
          <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
            {getMetricName(metric, greenhouse.type)}
          </Text>
          <Toggle
            label={getControlName(t('thresholds.alerting'))}
            value={values.enabled}
            disabled={!isOnline}
            onChange={(enabled) => form.setFieldValue(`${metric}.enabled`, enabled)}
          >
            <Text variant="caption" color="textSecondary">
              {t('thresholds.alerting')}
            </Text>
          </Toggle>
        </View>
        {explanationKey && (
          <Text variant="caption" color="textSecondary">
            {t(explanationKey)}
          </Text>
        )}
        <CurrentValueGauge greenhouse={{ ...greenhouse, dayHours }} threshold={threshold} />
        <LimitFields form={form} period="day" {...section} />
        {isMissingBound && <Notice message={t('thresholds.needsBound')} />}
        {values.enabled && hasAllDayLightMinimum(threshold) && (
          <Notice kind="warning" message={t('thresholds.allDayLightMinimum')} />
        )}
        <ThresholdOptions form={form} {...section} />
      </Card>
    );
  },
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
});
