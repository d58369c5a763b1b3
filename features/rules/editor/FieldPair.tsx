import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form/FieldMessage';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface FieldPairProps {
  hint?: string;
  children: ReactNode;
}

/** Two fields side by side, or stacked with large text, and one hint under both. */
export function FieldPair({ hint, children }: FieldPairProps): ReactElement {
  const isRow = !useIsLargeText();
  return (
    <View>
      <View style={[styles.fields, isRow && styles.row]}>
        {Children.map(children, (field) => (
          <View style={isRow && styles.cell}>{field}</View>
        ))}
      </View>
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
