import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { getGreenhousePath } from '@/constants/paths';

export function MissingDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const { greenhouseId } = useLocalSearchParams<{ greenhouseId: string }>();
  return (
    <UnavailableScreen
      screenTitle={t('devices.title')}
      icon="hardware-chip-outline"
      title={t('devices.missing.title')}
      message={t('devices.missing.message')}
      destination={{ label: t('navigation.goToGreenhouse'), path: getGreenhousePath(greenhouseId) }}
    />
  );
}
