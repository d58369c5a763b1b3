import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getGreenhousePath } from '@/constants/paths';
import { SPACING } from '@/constants/theme';
import { findTileDevice } from '@/domain/devices/metricSources';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getAirClimate } from '@/domain/history/airClimate';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';

import { ClimateSummary } from './ClimateSummary';
import { DailyLightList } from './DailyLightList';
import { DLI_UNIT } from './useDailyLight';

const EXPLANATION_KEYS = [
  ['metrics.names.vpdKpa', 'history.climate.vpdExplanation'],
  ['history.climate.dewPoint', 'history.climate.dewPointExplanation'],
  ['history.climate.lightToday', 'history.climate.lightExplanation'],
] as const;

function ClimateExplanations({ greenhouseId }: { greenhouseId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      {EXPLANATION_KEYS.map(([nameKey, explanationKey]) => (
        <View key={nameKey}>
          <Text variant="label">{t(nameKey)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(explanationKey)}
          </Text>
        </View>
      ))}
      <Button
        label={t('history.climate.openVpdHistory')}
        icon="stats-chart"
        variant="text"
        compact
        style={styles.link}
        onPress={() => router.navigate(getGreenhousePath(greenhouseId, 'history?metric=vpdKpa'))}
      />
    </View>
  );
}

/** VPD, dew point and today's light. Renders nothing when no device measures their inputs. */
export function ClimateCard({ greenhouse }: { greenhouse: Greenhouse }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const devices = getQueryData(useDevices(greenhouse.id)) ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const lightDeviceId = findTileDevice(devices, 'lightLux', now)?.id ?? null;
  if (lightDeviceId === null && findTileDevice(devices, 'vpdKpa', now) === null) return null;

  return (
    <Card padded={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.section, styles.row]}
      >
        <ClimateSummary
          greenhouse={greenhouse}
          air={getAirClimate(devices, now)}
          lightDeviceId={lightDeviceId}
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <>
          <Divider inset />
          <ClimateExplanations greenhouseId={greenhouse.id} />
        </>
      )}
      {isExpanded && lightDeviceId !== null && (
        <>
          <Divider inset />
          <View style={styles.section}>
            <View style={styles.row}>
              <Text role="heading" aria-level={2} variant="label" style={styles.heading}>
                {t('history.climate.dailyLight')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {DLI_UNIT}
              </Text>
            </View>
            <DailyLightList greenhouse={greenhouse} deviceId={lightDeviceId} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
