import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { Invite } from '@/domain/teams/types';
import { getInvitePath, PENDING_INVITES_PATH } from '@/features/invites/invitePaths';
import { useServices } from '@/hooks/useServices';
import { useMemberSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { logError } from '@/platform/logError';
import { textSharer } from '@/platform/textSharer';

interface InviteSharing {
  icon: IconName;
  getLabel: (subject: 'link' | 'all' | 'message') => string;
  message: string;
  shareMessage: () => Promise<void>;
}

/** Without `invite`, the message links to each reader's own invites, so one serves a whole group. */
export function useInviteSharing(invite?: Pick<Invite, 'id' | 'email'>): InviteSharing {
  const { t } = useTranslation();
  const showToast = useToast();
  const { websiteUrl } = useServices().settings;
  const organisation = useMemberSession().organisation.name;
  const usesClipboard = textSharer.method === 'clipboard';
  const message = invite
    ? t('members.share.personalMessage', {
        organisation,
        email: invite.email,
        link: websiteUrl + getInvitePath(invite.id),
      })
    : t('members.share.groupMessage', { organisation, link: websiteUrl + PENDING_INVITES_PATH });

  async function shareMessage(): Promise<void> {
    try {
      await textSharer.shareText(message);
      if (usesClipboard) showToast({ message: t('members.share.copied') });
    } catch (error) {
      logError('shareText', error);
      showToast({ kind: 'error', message: t('members.share.failed') });
    }
  }

  return {
    icon: usesClipboard ? 'copy-outline' : 'share-outline',
    getLabel: (subject) => t(`members.share.${textSharer.method}.${subject}`),
    message,
    shareMessage,
  };
}
