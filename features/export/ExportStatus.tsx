import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatNumber } from '@/i18n/numberFormat';
import type { CsvFile } from '@/platform/csvFile';

import type { ExportState } from './useCsvExport';

/** A bar that starts empty looks stalled until the first page arrives. */
const MIN_VISIBLE_PROGRESS = 0.04;

interface ExportStatusProps {
  state: Exclude<ExportState, { status: 'idle' }>;
  onCancel: () => void;
  onDeliver: (file: CsvFile) => Promise<void>;
}

export function ExportStatus({ state, onCancel, onDeliver }: ExportStatusProps): ReactElement {
  const { t } = useTranslation();
  const formatRowCount = (count: number): string =>
    t('export.rowCount', { count, rowCount: formatNumber(count) });

  useAnnouncement(state.status === 'empty' ? t('history.empty.title') : undefined);

  switch (state.status) {
    case 'running':
      return (
        <Card>
          <View style={styles.progressLabels}>
            <Text variant="label">{t('export.progress')}</Text>
            {state.rowCount > 0 && (
              <Text variant="bodySmall" color="textSecondary">
                {formatRowCount(state.rowCount)}
              </Text>
            )}
          </View>
          <ProgressBar
            label={t('export.progress')}
            progress={Math.max(state.completedFraction, MIN_VISIBLE_PROGRESS)}
          />
          <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
        </Card>
      );
    case 'complete':
      return (
        <Notice
          kind="success"
          title={t('export.exported', { rows: formatRowCount(state.rowCount) })}
          message={state.fileName}
          action={{
            label: t(Platform.OS === 'web' ? 'export.downloadAgain' : 'export.shareAgain'),
            onPress: () => onDeliver(state.file),
          }}
        />
      );
    case 'empty':
      return <Notice kind="warning" title={t('history.empty.title')} message={t('export.empty')} />;
    case 'cancelled':
      return <Notice message={t('export.cancelled')} />;
    case 'failed':
      return (
        <Notice
          kind="error"
          title={t('export.failed')}
          message={t(state.reason === 'fileError' ? 'export.fileError' : `errors.${state.reason}`)}
        />
      );
  }
}

const styles = StyleSheet.create({
  progressLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
