import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';

/** The first of `actions` is the main one. */
export function ButtonStack({ actions }: { actions: ButtonProps[] }): ReactElement {
  return (
    <View style={styles.stack}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });
