// PLACEHOLDER: replaced by Greenhouse detail.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';

export default function GreenhouseScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GreenhouseGuard title={t('navigation.greenhouses')}>
      {({ name, type }) => (
        <PushedScreen title={name} subtitle={t(`common.greenhouseTypes.${type}`)}>
          <ScreenScrollView refreshable />
        </PushedScreen>
      )}
    </GreenhouseGuard>
  );
}
