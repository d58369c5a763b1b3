import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { Text } from '@/components/Text';
import { useMembership } from '@/hooks/useSession';

import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { NotificationSection } from './NotificationSection';
import { OrganisationSection } from './OrganisationSection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  return (
    <TopLevelScreen title={t('navigation.settings')}>
      <ScreenScrollView width="form">
        <ProfileCard />
        <DisplaySection />
        <NotificationSection />
        {/* The key closes an open dialog, which would otherwise apply to the next organisation. */}
        <OrganisationSection key={orgId} />
        <AccountSection />
        <Text variant="caption" color="textSecondary" align="center" selectable>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenScrollView>
    </TopLevelScreen>
  );
}
