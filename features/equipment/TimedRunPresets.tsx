import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Equipment, EquipmentKind } from '@/domain/control/equipment/types';
import { MINUTE_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

const PRESET_DURATIONS_MIN: Record<EquipmentKind, number[]> = {
  pump: [5, 15, 30],
  fan: [15, 30, 60],
  led: [60, 120, 240],
};

interface TimedRunPresetsProps {
  equipment: Equipment;
  onStart: (durationMin: number) => void;
}

/** Each pill starts a timed run with one tap. */
export function TimedRunPresets({ equipment, onStart }: TimedRunPresetsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {t('equipment.timedRun.label')}
      </Text>
      <View style={styles.pills}>
        {PRESET_DURATIONS_MIN[equipment.kind].map((durationMin) => {
          const duration = formatDuration(durationMin * MINUTE_MS);
          return (
            <Pill
              key={durationMin}
              label={duration}
              aria-label={t('equipment.timedRun.startNamed', { name: equipment.name, duration })}
              disabled={!isOnline}
              onPress={() => onStart(durationMin)}
              style={styles.pill}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginVertical: -SPACING.xs,
  },
  label: { marginVertical: SPACING.xs },
  pills: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  pill: { flexGrow: 1 },
});
