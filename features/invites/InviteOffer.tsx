import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EntryCard } from '@/components/navigation/EntryCard';
import type { InviteSummary } from '@/domain/teams/types';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';

import { InviteDetails } from './InviteDetails';
import { useInitialProfile } from './useInitialProfile';
import { useJoinContext } from './useJoinContext';

interface InviteOfferProps {
  invite: InviteSummary;
  /** Called when the invite may no longer be pending. */
  onStale: () => Promise<void>;
}

export function InviteOffer({ invite, onStale }: InviteOfferProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const profile = useInitialProfile();
  const { openOrganisation } = useJoinContext();
  const acceptInvite = useCallable('acceptInvite');
  const declineInvite = useCallable('declineInvite', { showsErrorToast: false });
  const [isDeclineDialogVisible, setIsDeclineDialogVisible] = useState(false);
  const { inviteId, organisationName: organisation } = invite;

  async function joinOrganisation(): Promise<void> {
    const result = await acceptInvite.call({ inviteId, ...profile });
    if (result.status !== 'success') return onStale();
    showToast({ message: t('invites.offer.joined', { organisation }) });
    openOrganisation(result.output.orgId);
  }

  async function confirmDecline(): Promise<void> {
    const result = await declineInvite.call({ inviteId });
    await onStale();
    if (result.status === 'success') setIsDeclineDialogVisible(false);
  }

  return (
    <EntryCard>
      <InviteDetails invite={invite} />
      <ButtonStack
        actions={[
          { label: t('invites.offer.accept'), disabled: !isOnline, onPress: joinOrganisation },
          {
            label: t('invites.offer.decline'),
            disabled: !isOnline || acceptInvite.isPending,
            onPress: () => setIsDeclineDialogVisible(true),
          },
        ]}
      />
      <ConfirmDialog
        visible={isDeclineDialogVisible}
        destructive
        title={t('invites.offer.declineTitle')}
        message={t('invites.offer.declineMessage', { organisation })}
        confirmLabel={t('invites.offer.confirmDecline')}
        error={declineInvite.errorMessage ?? undefined}
        onConfirm={confirmDecline}
        onDismiss={() => setIsDeclineDialogVisible(false)}
      />
    </EntryCard>
  );
}
