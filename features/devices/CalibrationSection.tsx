import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MetricIcon } from '@/components/MetricIcon';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import type { Calibration } from '@/domain/devices/types';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';
import type { SensorMetricKey } from '@/domain/metrics';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CalibrationDialog } from './CalibrationDialog';
import { formatCalibration } from './calibrationInput';
import type { DeviceProps } from './LatestValues';

interface CalibrationRowProps {
  metric: SensorMetricKey;
  name: string;
  calibration: Calibration | undefined;
  onPress: () => void;
}

function CalibrationRow({ metric, name, calibration, onPress }: CalibrationRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const summary = calibration ? formatCalibration(calibration) : t('devices.calibration.none');
  const summaryLabel = calibration ? (
    <StatusChip label={summary} tone="primary" style={styles.summary} />
  ) : (
    <Text variant="bodySmall" color="textSecondary" style={styles.summary}>
      {summary}
    </Text>
  );
  return (
    <ListRow
      title={name}
      subtitle={isLargeText && summary}
      aria-label={`${name}: ${summary}`}
      leading={<MetricIcon metric={metric} size={20} />}
      trailing={
        <>
          {!isLargeText && summaryLabel}
          <Icon name="chevron-forward" color="textSecondary" />
        </>
      }
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}

export function CalibrationSection({ greenhouse, device }: DeviceProps): ReactElement {
  const { t } = useTranslation();
  const { getMetricName, getMetricNameInSentence } = useFormatters();
  const [editedMetric, setEditedMetric] = useState<SensorMetricKey | null>(null);
  return (
    <>
      <SectionHeader title={t('devices.calibration.title')} />
      <Card padded={false}>
        {TILE_METRICS.map((metric, index) => (
          <Fragment key={metric}>
            {index > 0 && <Divider inset />}
            <CalibrationRow
              metric={metric}
              name={getMetricName(metric, greenhouse.type)}
              calibration={device.calibrations[metric]}
              onPress={() => setEditedMetric(metric)}
            />
          </Fragment>
        ))}
      </Card>
      {editedMetric !== null && (
        <CalibrationDialog
          device={device}
          metric={editedMetric}
          metricName={getMetricNameInSentence(editedMetric, greenhouse.type)}
          onDismiss={() => setEditedMetric(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '45%' } });
