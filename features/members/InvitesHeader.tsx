import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { getInviteState } from '@/domain/teams/invites';
import type { Invite } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { useInviteSharing } from './useInviteSharing';
import { useRenewInvites } from './useRenewInvites';

/** The section's title, with the actions that apply to several invites at once. */
export function InvitesHeader({ invites }: { invites: Invite[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const sharing = useInviteSharing();
  const renewInvites = useRenewInvites();
  const pendingInvites = invites.filter((invite) => getInviteState(invite, now) === 'pending');
  const expiredInvites = invites.filter((invite) => getInviteState(invite, now) === 'expired');
  const shareAction = {
    label: sharing.getLabel('all'),
    icon: sharing.icon,
    onPress: sharing.shareMessage,
  };

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t('members.invites.title')}
        action={pendingInvites.length > 1 ? shareAction : undefined}
      />
      {expiredInvites.length > 1 && (
        <Notice
          kind="warning"
          message={t('members.invites.expiredCount', { count: expiredInvites.length })}
          action={{
            label: t('members.invites.renewAll'),
            disabled: !isOnline,
            onPress: () => renewInvites(expiredInvites),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
