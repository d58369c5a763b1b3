import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { useIsOnSurface } from '@/hooks/useContentColor';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
  /** Rendered between the message and the action. */
  children?: ReactNode;
}

/** Renders its own card, unless it is already inside one. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isOnSurface = useIsOnSurface();
  const content = (
    <View style={styles.content}>
      <View style={styles.summary}>
        <Illustration icon={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
  return isOnSurface ? content : <Card>{content}</Card>;
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  summary: { alignItems: 'center' },
  title: { alignSelf: 'stretch', marginTop: SPACING.lg },
  message: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
