import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SPACING, type Tone } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { MemberAccess, Role } from '@/domain/permissions';

import { formatGreenhouseNames, listGreenhouseNames } from './accessText';

export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  owner: { icon: 'key', tone: 'primary' },
  manager: { icon: 'options', tone: 'success' },
  operator: { icon: 'power', tone: 'success' },
  viewer: { icon: 'eye', tone: 'neutral' },
};

export interface AccessSummaryProps {
  access: MemberAccess;
  greenhouses: Greenhouse[];
}

export function AccessSummary({ access, greenhouses }: AccessSummaryProps): ReactElement {
  const { t } = useTranslation();
  const greenhouseNames = listGreenhouseNames(access, greenhouses);
  return (
    <View style={styles.summary}>
      <StatusChip label={t(`common.roles.${access.role}`)} {...ROLE_STYLES[access.role]} />
      <Text
        variant="caption"
        color={greenhouseNames?.length === 0 ? 'warning' : 'textSecondary'}
        numberOfLines={2}
        style={styles.greenhouses}
      >
        {formatGreenhouseNames(t, greenhouseNames)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  greenhouses: { flexShrink: 1 },
});
