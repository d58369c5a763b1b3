import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Invite } from '@/domain/teams/types';
import { useCallable } from '@/hooks/useCallable';
import { useToast } from '@/hooks/useToast';

interface RevokeInviteDialogProps {
  invite: Invite;
  onDismiss: () => void;
}

export function RevokeInviteDialog({ invite, onDismiss }: RevokeInviteDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const revokeInvite = useCallable('revokeInvite', { showsErrorToast: false });

  async function confirmRevocation(): Promise<void> {
    const result = await revokeInvite.call({ inviteId: invite.id });
    if (result.status !== 'success') return;
    onDismiss();
    showToast({ message: t('members.invites.revoked') });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('members.invites.revokeTitle')}
      message={t('members.invites.revokeMessage', { email: invite.email })}
      confirmLabel={t('members.invites.confirmRevoke')}
      cancelLabel={t('members.invites.keep')}
      error={revokeInvite.errorMessage ?? undefined}
      onConfirm={confirmRevocation}
      onDismiss={onDismiss}
    />
  );
}
