import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { InviteSummary } from '@/domain/teams/types';
import { ROLE_STYLES } from '@/features/members/AccessSummary';
import { formatGreenhouseNames } from '@/features/members/accessText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { SYSTEM_TIMEZONE } from '@/i18n/dateFormat';

export function InviteDetails({ invite }: { invite: InviteSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayMonth } = useFormatters();
  const date = formatDayMonth(Date.parse(invite.expiresAt), SYSTEM_TIMEZONE);

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={invite.organisationName} size={64} style={styles.avatar} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('invites.offer.title', { organisation: invite.organisationName })}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('invites.offer.sender', { name: invite.invitedByName, date })}
        </Text>
      </View>
      <View style={[styles.access, { borderColor: colors.divider }]}>
        <ListRow
          leading={<IconBadge icon={ROLE_STYLES[invite.role].icon} />}
          title={t(`common.roles.${invite.role}`)}
          subtitle={t(`members.access.roleDescriptions.${invite.role}`)}
        />
        <Divider inset />
        <ListRow
          leading={<IconBadge icon="leaf" tone="success" />}
          title={formatGreenhouseNames(t, invite.greenhouseNames)}
          subtitle={t('invites.offer.greenhouses')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  avatar: { alignSelf: 'center', marginBottom: SPACING.xs },
  access: { borderWidth: 1, borderRadius: RADIUS.row, marginVertical: SPACING.xs },
});
