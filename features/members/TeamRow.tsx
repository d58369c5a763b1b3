import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { AccessSummary, type AccessSummaryProps } from './AccessSummary';

export const ACCESS_COLUMN_WIDTH = '48%';

interface TeamRowProps extends AccessSummaryProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** A member or an invite. Its access is below the title on a phone, and otherwise in a column. */
export function TeamRow({
  access,
  greenhouses,
  subtitle,
  ...rowProps
}: TeamRowProps): ReactElement {
  const isPhone = useBreakpoint() === 'phone';
  const summary = <AccessSummary access={access} greenhouses={greenhouses} />;
  const accessColumn = (
    <View style={styles.accessColumn}>
      <View style={styles.columnSummary}>{summary}</View>
      {rowProps.onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      subtitle={
        <>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {isPhone && <View style={styles.phoneSummary}>{summary}</View>}
        </>
      }
      trailing={isPhone ? undefined : accessColumn}
    />
  );
}

const styles = StyleSheet.create({
  accessColumn: {
    width: ACCESS_COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  columnSummary: { flex: 1 },
  phoneSummary: { marginTop: SPACING.xs },
});
