import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { getInviteState } from '@/domain/teams/invites';
import type { Invite, Membership } from '@/domain/teams/types';
import { useNow } from '@/hooks/useNow';

interface RevokedInvitesNoticeProps {
  member: Membership;
  invites: Invite[];
}

/** The server revokes the pending invites of an Owner who is demoted or removed. */
export function RevokedInvitesNotice({
  member,
  invites,
}: RevokedInvitesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const count = invites.filter(
    (invite) => invite.invitedBy === member.userId && getInviteState(invite, now) === 'pending',
  ).length;
  if (count === 0) return null;
  const message = t('members.edit.revokedInvites', { count, name: member.displayName });
  return <Notice kind="warning" message={message} />;
}
