// PLACEHOLDER: replaced by the Dashboard.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TopLevelScreen title={t('navigation.greenhouses')}>
      <ScreenScrollView refreshable />
    </TopLevelScreen>
  );
}
