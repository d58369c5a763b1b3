import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useCallable } from '@/hooks/useCallable';
import { useMemberSession, usePermission } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { EndMembershipDialog } from './EndMembershipDialog';

export function LeaveOrganisationDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { organisation } = useMemberSession();
  const canInvite = usePermission('manageMembers');
  const { call, isPending, errorMessage } = useCallable('leaveOrganisation', {
    showsErrorToast: false,
  });

  async function leaveOrganisation(): Promise<void> {
    const result = await call({ orgId: organisation.id });
    if (result.status !== 'success') return;
    onDismiss();
    showToast({ message: t('settings.leave.done', { organisation: organisation.name }) });
  }

  return (
    <EndMembershipDialog
      organisations={[organisation]}
      title={t('settings.leave.title', { organisation: organisation.name })}
      confirmLabel={t('settings.leave.confirm')}
      error={errorMessage ?? undefined}
      isPending={isPending}
      onConfirm={leaveOrganisation}
      onDismiss={onDismiss}
    >
      <Text color="textSecondary">{t('settings.leave.message')}</Text>
      {canInvite && <Notice message={t('settings.leave.revokedInvites')} />}
    </EndMembershipDialog>
  );
}
