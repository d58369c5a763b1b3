import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from '../Card';
import { Text } from '../Text';

interface EntryCardProps {
  heading?: { title: string; message: string };
  children: ReactNode;
}

export function EntryCard({ heading, children }: EntryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {heading && (
        <View>
          <Text role="heading" variant="title">
            {heading.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {heading.message}
          </Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.xl } });
