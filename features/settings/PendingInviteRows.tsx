import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { getInvitePath, PENDING_INVITES_PATH } from '@/features/invites/invitePaths';
import { getQueryData } from '@/hooks/queries/queryState';
import { useInviteQuery } from '@/hooks/useInviteQuery';

interface PendingInviteRowProps {
  title: string;
  subtitle: string;
  path: string;
}

function PendingInviteRow({ path, ...textProps }: PendingInviteRowProps): ReactElement {
  return (
    <>
      <ListRow
        {...textProps}
        leading={<IconBadge icon="mail-unread" tone="success" />}
        onPress={() => router.navigate(path)}
      />
      <Divider inset />
    </>
  );
}

/** Renders nothing after a failed lookup; the "Join" row below leads to a screen that retries it. */
export function PendingInviteRows(): ReactNode {
  const { t } = useTranslation();
  const pendingInvites = getQueryData(useInviteQuery('listPendingInvites', {}).state);
  if (pendingInvites === null) return null;

  if (pendingInvites.state === 'emailNotVerified') {
    return (
      pendingInvites.hasInvites && (
        <PendingInviteRow
          title={t('settings.organisation.unverifiedInvite')}
          subtitle={t('settings.organisation.unverifiedInviteHint')}
          path={PENDING_INVITES_PATH}
        />
      )
    );
  }
  return pendingInvites.invites.map(({ inviteId, organisationName, invitedByName, role }) => (
    <PendingInviteRow
      key={inviteId}
      title={t('settings.organisation.invite', { organisation: organisationName })}
      subtitle={t('settings.organisation.inviteSender', {
        name: invitedByName,
        role: t(`common.roles.${role}`),
      })}
      path={getInvitePath(inviteId)}
    />
  ));
}
