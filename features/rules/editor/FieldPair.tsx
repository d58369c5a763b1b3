import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form/FieldMessage';
import { SPACING } from '@/constants/theme';

/** Two fields side by side, with one hint under both. */
export function FieldPair({
  hint,
  children,
}: {
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        {Children.map(children, (field) => (
          <View style={styles.cell}>{field}</View>
        ))}
      </View>
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
