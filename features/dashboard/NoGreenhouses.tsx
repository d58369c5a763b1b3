import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { RowText } from '@/components/RowText';
import { Text } from '@/components/Text';
import { SPACING, TONES } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberSession, usePermission } from '@/hooks/useSession';

const SETUP_STEPS = ['greenhouse', 'device', 'limits'] as const;

function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.steps}>
      {SETUP_STEPS.map((step, index) => {
        const tone = index === 0 ? 'primary' : 'neutral';
        const stepNumber = (
          <Text weight="bold" color={TONES[tone].content}>
            {index + 1}
          </Text>
        );
        return (
          <View key={step} role="listitem" style={styles.step}>
            <IconBadge tone={tone} icon={stepNumber} />
            <RowText
              title={t(`dashboard.firstGreenhouse.${step}.title`)}
              titleWeight="semibold"
              subtitle={t(`dashboard.firstGreenhouse.${step}.detail`)}
            />
          </View>
        );
      })}
    </View>
  );
}

export function NoGreenhouses(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMemberSession();
  const canAddGreenhouse = usePermission('manageGreenhouses');
  const isOnline = useIsOnline();

  if (!canAddGreenhouse) {
    return (
      <EmptyState
        icon="people-outline"
        tone="primary"
        title={t('dashboard.nothingShared.title')}
        message={t('dashboard.nothingShared.message', { organisation: organisation.name })}
      />
    );
  }
  return (
    <EmptyState
      title={t('dashboard.firstGreenhouse.title')}
      message={t('dashboard.firstGreenhouse.message')}
      action={{
        label: t('greenhouses.add'),
        disabled: !isOnline,
        onPress: () => router.navigate('/greenhouses/new'),
      }}
    >
      <SetupSteps />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
