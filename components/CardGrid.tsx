import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColumnCount } from '@/hooks/useColumnCount';

const GAP = SPACING.md;

interface GridCellProps {
  index: number;
  columnCount: number;
  children: ReactNode;
}

/** One of `columnCount` equal columns. It also serves as the item of a FlatList with `numColumns`. */
export function GridCell({ index, columnCount, children }: GridCellProps): ReactElement {
  const columnIndex = index % columnCount;
  return (
    <View
      style={{
        // Rounding down prevents a floating-point excess from wrapping the last column.
        width: `${Math.floor(10_000 / columnCount) / 100}%`,
        paddingLeft: (GAP * columnIndex) / columnCount,
        paddingRight: (GAP * (columnCount - 1 - columnIndex)) / columnCount,
      }}
    >
      {children}
    </View>
  );
}

interface CardGridProps {
  /** Defaults to one column on a phone, and more from 768 px. */
  columnCount?: number;
  children: ReactNode;
}

export function CardGrid({ columnCount, children }: CardGridProps): ReactElement {
  const defaultColumnCount = useColumnCount();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <GridCell key={child.key} index={index} columnCount={columnCount ?? defaultColumnCount}>
            {child}
          </GridCell>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
});
