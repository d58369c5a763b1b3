import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

interface FormCardProps {
  heading?: { title: string; message: string };
  children: ReactNode;
}

export function FormCard({ heading, children }: FormCardProps): ReactElement {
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
