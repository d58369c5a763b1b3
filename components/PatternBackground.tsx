import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const ICONS: IconName[] = [
  'leaf-outline',
  'thermometer-outline',
  'rainy-outline',
  'water-outline',
  'flower-outline',
  'nutrition-outline',
  'sunny-outline',
  'flask-outline',
];
const MIN_CELL_WIDTH = 60;
/** Cells grow on wide windows, which bounds the number of rendered icons. */
const MAX_COLUMN_COUNT = 16;

const Pattern = memo(function Pattern(): ReactElement {
  const { width, height } = useWindowDimensions();
  const cellWidth = Math.max(MIN_CELL_WIDTH, width / MAX_COLUMN_COUNT);
  const cellHeight = cellWidth * 0.85;
  const columnCount = Math.ceil(width / cellWidth) + 1;
  const rowCount = Math.ceil(height / cellHeight);

  return (
    <View aria-hidden style={styles.pattern}>
      {Array.from({ length: rowCount * columnCount }, (_, cellIndex) => {
        const row = Math.floor(cellIndex / columnCount);
        const column = cellIndex % columnCount;
        return (
          <Icon
            key={cellIndex}
            name={ICONS[(column + row * 3) % ICONS.length] ?? 'leaf-outline'}
            size={24}
            color="entryPattern"
            style={{
              position: 'absolute',
              top: row * cellHeight,
              left: (column + (row % 2) / 2) * cellWidth - 8,
              transform: [{ rotate: `${(((row + column * 2) % 5) - 2) * 12}deg` }],
            }}
          />
        );
      })}
    </View>
  );
});

/** Fills the screen with the entry screens' outline pattern, behind `children`. */
export function PatternBackground({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.entryBackground }]}>
      <Pattern />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pattern: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
