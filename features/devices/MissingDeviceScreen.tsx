import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';

export function MissingDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <UnavailableScreen
      screenTitle={t('devices.title')}
      icon="hardware-chip-outline"
      title={t('devices.missing.title')}
      message={t('devices.missing.message')}
    />
  );
}
