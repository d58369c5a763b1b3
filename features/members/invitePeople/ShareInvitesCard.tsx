import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { useInviteSharing } from '../useInviteSharing';
import type { InviteResult } from './inviteResults';

/** Offers one message for all of `results`, each of which has a pending invite. */
export function ShareInvitesCard({ results }: { results: InviteResult[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = results.length;
  const [firstResult] = results;
  const sharing = useInviteSharing(
    count === 1 && firstResult?.status === 'invited'
      ? { id: firstResult.inviteId, email: firstResult.entry }
      : undefined,
  );
  const title = t('members.results.readyTitle', { count });
  useAnnouncement(title);

  return (
    <EmptyState
      icon="paper-plane-outline"
      title={title}
      message={t('members.results.readyMessage', { count })}
      action={{
        label: sharing.getLabel('message'),
        icon: sharing.icon,
        onPress: sharing.shareMessage,
      }}
    >
      <View style={[styles.preview, { backgroundColor: colors.primaryContainer }]}>
        <Text selectable variant="bodySmall">
          {sharing.message}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  preview: { padding: SPACING.md, borderRadius: RADIUS.row },
});
