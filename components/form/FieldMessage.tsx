import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from '../Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="caption" weight="semibold" color="error" style={styles.message}>
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.message}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
