import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RangePicker } from '@/components/charts/RangePicker';
import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { buildNameOptions } from '@/components/options';
import { Text } from '@/components/Text';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MAX_EXPORT_DAYS, resolveRange, type RangeSelection } from '@/domain/history/ranges';
import { SENSOR_METRIC_KEYS, type MetricKey } from '@/domain/metrics';
import { getOldestRetainedDayStart } from '@/domain/readings/retention';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useTimezoneNote } from '@/hooks/useTimezoneNote';

import { createExportRequest } from './exportRequest';
import { ExportStatus } from './ExportStatus';
import { MetricCheckboxGroup } from './MetricCheckboxGroup';
import { useCsvExport } from './useCsvExport';

interface ExportFormProps {
  greenhouses: Greenhouse[];
  /** Selected unless the URL names another of `greenhouses`. */
  defaultGreenhouse: Greenhouse;
  /** Called when the progress or the result appears, which can be outside the viewport. */
  onStatusLayout: () => void;
}

export function ExportForm({
  greenhouses,
  defaultGreenhouse,
  onStatusLayout,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow();
  const { greenhouseId } = useLocalSearchParams();
  const greenhouse = greenhouses.find(({ id }) => id === greenhouseId) ?? defaultGreenhouse;
  const { timezone } = greenhouse;
  const timezoneNote = useTimezoneNote(timezone);
  const [selection, setSelection] = useState<RangeSelection>({ kind: '24h' });
  const [metrics, setMetrics] = useState<MetricKey[]>([...SENSOR_METRIC_KEYS]);
  const { state, startExport, cancelExport, deliverFile } = useCsvExport();
  const [exportedSettingsKey, setExportedSettingsKey] = useState<string | null>(null);

  const settingsKey = JSON.stringify([greenhouse.id, selection, metrics]);
  const isRunning = state.status === 'running';
  // A failure stays visible, because losing access to the greenhouse also changes `settingsKey`.
  const isResultStale =
    !isRunning && state.status !== 'failed' && settingsKey !== exportedSettingsKey;
  const retentionStart = getOldestRetainedDayStart(now);
  const exceedsRetention = resolveRange(selection, timezone, now).startTime < retentionStart;

  function submitExport(): void {
    setExportedSettingsKey(settingsKey);
    void startExport(createExportRequest({ greenhouse, selection, metrics }, now));
  }

  return (
    <>
      <Card>
        <SelectField
          label={t('greenhouses.title')}
          options={buildNameOptions(greenhouses)}
          value={greenhouse.id}
          onChange={(id) => router.setParams({ greenhouseId: id })}
          disabled={isRunning}
        />
        <RangePicker
          value={selection}
          onChange={setSelection}
          timezone={timezone}
          maxDayCount={MAX_EXPORT_DAYS}
          disabled={isRunning}
        />
        <Text variant="caption" color="textSecondary">
          {`${t('export.rangeHint', { dayCount: MAX_EXPORT_DAYS })} · ${timezoneNote}`}
        </Text>
        {exceedsRetention && (
          <Notice
            kind="warning"
            message={t('export.retentionWarning', { date: formatDate(retentionStart, timezone) })}
          />
        )}
      </Card>
      <Card>
        <Text role="heading" aria-level={2} variant="subheading">
          {t('export.metrics')}
        </Text>
        <MetricCheckboxGroup
          value={metrics}
          onChange={setMetrics}
          greenhouseType={greenhouse.type}
          disabled={isRunning}
        />
      </Card>
      <Button
        label={t('export.submit')}
        icon="download-outline"
        loading={isRunning}
        disabled={!isOnline || metrics.length === 0}
        onPress={submitExport}
      />
      {state.status !== 'idle' && !isResultStale && (
        <View role="status" onLayout={onStatusLayout}>
          <ExportStatus state={state} onCancel={cancelExport} onDeliver={deliverFile} />
        </View>
      )}
    </>
  );
}
