import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatTime } from '@/i18n/dateFormat';

import { LogEntryBadge } from './LogEntryBadge';
import { LogEntryText, type LogEntryTextProps } from './LogEntryText';

interface LogEntryRowProps extends LogEntryTextProps {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** The rows of a day look like one card, and are separate items so that the list can virtualise them. */
export const LogEntryRow = memo(function LogEntryRow({
  isFirstOfDay,
  isLastOfDay,
  ...textProps
}: LogEntryRowProps): ReactElement {
  const { entry, timezone } = textProps;
  return (
    <Card
      padded={false}
      style={[styles.card, !isFirstOfDay && styles.joinedAbove, !isLastOfDay && styles.joinedBelow]}
    >
      {!isFirstOfDay && <Divider inset />}
      <View accessible role="article" style={styles.row}>
        <LogEntryBadge entry={entry} />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            <Text variant="caption" weight="bold" color="textSecondary">
              {formatTime(entry.ts, timezone)}
            </Text>
            {entry.greenhouseName !== null && ` · ${entry.greenhouseName}`}
          </Text>
          <LogEntryText {...textProps} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A row's shadow would fall on the previous row.
  card: { boxShadow: 'none' },
  // The margin cancels the list's gap.
  joinedAbove: { marginTop: -SPACING.md, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
