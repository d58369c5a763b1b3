import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { PermissionGuard } from '@/components/navigation/PermissionGuard';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { TopLevelScreen } from '@/components/navigation/TopLevelScreen';
import { Pill } from '@/components/Pill';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberSession } from '@/hooks/useSession';

import { TeamList } from './TeamList';
import { TeamSkeleton } from './TeamSkeleton';
import { useTeam } from './useTeam';

function UsersContent(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMemberSession();
  const isOnline = useIsOnline();
  const state = useTeam();
  const subtitle =
    state.status === 'ready'
      ? `${organisation.name} · ${t('members.memberCount', { count: state.data.members.length })}`
      : organisation.name;
  const inviteAction: ButtonProps = {
    label: t('members.invitePeople'),
    icon: 'person-add',
    disabled: !isOnline,
    onPress: () => router.navigate('/users/invite'),
  };

  return (
    <TopLevelScreen
      title={t('navigation.users')}
      subtitle={subtitle}
      action={<Pill {...inviteAction} selected label={t('members.invite')} />}
    >
      {state.status === 'ready' ? (
        <TeamList team={state.data} inviteAction={inviteAction} />
      ) : (
        <ScreenScrollView width="list">
          <QueryFallback state={state} skeleton={<TeamSkeleton />} />
        </ScreenScrollView>
      )}
    </TopLevelScreen>
  );
}

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionGuard permission="manageMembers" title={t('navigation.users')}>
      <UsersContent />
    </PermissionGuard>
  );
}
