import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentCard } from '@/components/AccentCard';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getInviteState } from '@/domain/teams/invites';
import type { Invite } from '@/domain/teams/types';
import { useCallable } from '@/hooks/useCallable';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { SYSTEM_TIMEZONE } from '@/i18n/dateFormat';

import { TeamRow } from './TeamRow';
import { useInviteSharing } from './useInviteSharing';
import { useRenewInvites } from './useRenewInvites';

const STATE_STYLES = {
  pending: { icon: 'mail', tone: 'warning' },
  expired: { icon: 'time', tone: 'error' },
  declined: { icon: 'close-circle', tone: 'neutral' },
} as const;

interface InviteRowProps {
  invite: Invite;
  greenhouses: Greenhouse[];
  /** Called for a pending invite. Any other is removed without a confirmation. */
  onRevoke: (invite: Invite) => void;
}

export const InviteRow = memo(function InviteRow({
  invite,
  greenhouses,
  onRevoke,
}: InviteRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const isOnline = useIsOnline();
  const sharing = useInviteSharing(invite);
  const renewInvites = useRenewInvites();
  const revokeInvite = useCallable('revokeInvite');
  const state = getInviteState(invite, useNow());
  if (state === 'accepted' || state === 'revoked') return null;

  function getActionLabel(action: string): string {
    return t('members.invites.actionLabel', { action, email: invite.email });
  }

  function renderAction(label: string, onPress: () => unknown): ReactElement {
    return (
      <Button
        variant="text"
        compact
        label={label}
        aria-label={getActionLabel(label)}
        disabled={!isOnline}
        onPress={onPress}
      />
    );
  }

  return (
    <AccentCard tone={STATE_STYLES[state].tone} padded={false}>
      <TeamRow
        leading={<IconBadge {...STATE_STYLES[state]} />}
        title={invite.email}
        access={invite}
        greenhouses={greenhouses}
      />
      <Divider inset />
      <View style={styles.footer}>
        <Text
          variant="caption"
          color={state === 'expired' ? 'error' : 'textSecondary'}
          style={styles.state}
        >
          {t(`members.invites.${state}`, {
            date: formatDayMonth(invite.expiresAt, SYSTEM_TIMEZONE),
          })}
        </Text>
        <View style={styles.actions}>
          {renderAction(t('members.invites.renew'), () => renewInvites([invite]))}
          {state === 'pending'
            ? renderAction(t('members.invites.revoke'), () => onRevoke(invite))
            : renderAction(t('common.remove'), () => revokeInvite.call({ inviteId: invite.id }))}
          {state === 'pending' && (
            <IconButton
              icon={sharing.icon}
              size={20}
              color="primary"
              label={getActionLabel(sharing.getLabel('link'))}
              onPress={sharing.shareMessage}
              style={styles.shareButton}
            />
          )}
        </View>
      </View>
    </AccentCard>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  state: { flexGrow: 1, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  shareButton: { marginHorizontal: -SPACING.md },
});
