import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING, TONES } from '@/constants/theme';
import type { Alert } from '@/domain/alerts/types';
import { useTheme } from '@/hooks/useTheme';
import type { TranslationKey } from '@/i18n/createI18n';

import { getAlertTone } from './alertAppearance';

function getAdviceKey(alert: Alert): TranslationKey | null {
  switch (alert.kind) {
    case 'threshold':
      return null;
    case 'offline':
      return alert.isClockWrong ? 'alerts.advice.wrongClock' : 'alerts.advice.offline';
    case 'sensorFault':
      return 'alerts.advice.sensorFault';
    case 'equipmentFault':
      return `alerts.advice.equipmentFault.${alert.failedAction}`;
  }
}

/** What to check, for a fault that has not resolved. */
export function AlertAdvice({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const adviceKey = getAdviceKey(alert);
  if (adviceKey === null || alert.status === 'resolved') return null;

  const { content, container } = TONES[getAlertTone(alert)];
  return (
    <View style={[styles.row, { backgroundColor: colors[container] }]}>
      <Icon name="build" size={14} color={content} style={styles.icon} />
      <Text variant="caption" style={styles.text}>
        {t(adviceKey)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
