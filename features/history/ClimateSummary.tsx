import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getEffectiveLimits, getViolatedLimit } from '@/domain/alerts/limits';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { AirClimate } from '@/domain/history/airClimate';
import { METRICS } from '@/domain/metrics';
import { getQueryData } from '@/hooks/queries/queryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useThresholds } from '@/hooks/useGreenhouseData';
import { formatLimitWithUnit, formatMetricValue } from '@/i18n/numberFormat';

import { LabelledQuantity, type QuantityFlag } from './LabelledQuantity';
import { SPARKLINE_RANGE } from './MetricSparkline';
import { DLI_UNIT, formatDli, useDailyLight } from './useDailyLight';

interface ClimateSummaryProps {
  greenhouse: Greenhouse;
  air: AirClimate | null;
  lightDeviceId: string | null;
}

function useVpdFlag(greenhouse: Greenhouse, air: AirClimate | null): QuantityFlag | undefined {
  const { t } = useTranslation();
  const thresholds = getQueryData(useThresholds(greenhouse.id));
  if (air === null || air.isStale) return undefined;

  const threshold = thresholds?.find(({ metric }) => metric === 'vpdKpa');
  const violation = getViolatedLimit(air.vpdKpa, getEffectiveLimits(threshold, greenhouse, air.ts));
  if (violation === null) return undefined;
  return {
    icon: violation.bound === 'high' ? 'arrow-up-circle' : 'arrow-down-circle',
    color: 'error',
    description: t(`greenhouses.metricStatus.red.${violation.bound}`, {
      limit: formatLimitWithUnit('vpdKpa', violation.limit),
    }),
  };
}

export function ClimateSummary({
  greenhouse,
  air,
  lightDeviceId,
}: ClimateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { getMetricName } = useFormatters();
  const vpdFlag = useVpdFlag(greenhouse, air);
  // The sparklines' range contains today, so this shares their listener.
  const today = getQueryData(useDailyLight(greenhouse, lightDeviceId, SPARKLINE_RANGE))?.at(-1);
  const dliMolM2 = today?.dliMolM2 ?? null;
  const airColor = air?.isStale ? 'textSecondary' : 'text';
  const missingDataFlag: QuantityFlag = {
    icon: 'warning',
    color: 'warning',
    description: t('history.climate.missingData'),
  };

  return (
    <View style={styles.row}>
      <LabelledQuantity
        label={getMetricName('vpdKpa')}
        text={formatMetricValue('vpdKpa', air?.vpdKpa ?? null)}
        unit={METRICS.vpdKpa.unit}
        size="small"
        color={vpdFlag?.color ?? airColor}
        flag={vpdFlag}
      />
      <LabelledQuantity
        label={t('history.climate.dewPoint')}
        text={formatMetricValue('airTempC', air?.dewPointC ?? null)}
        unit={METRICS.airTempC.unit}
        size="small"
        color={airColor}
      />
      <LabelledQuantity
        label={t('history.climate.lightToday')}
        text={formatDli(dliMolM2)}
        unit={DLI_UNIT}
        size="small"
        flag={dliMolM2 !== null && today?.hasMissingData ? missingDataFlag : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
