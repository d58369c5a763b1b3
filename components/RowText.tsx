import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { FontWeight } from '@/constants/typography';

import { Text } from './Text';

interface RowTextProps {
  title: string;
  titleColor?: ColorName;
  titleWeight?: FontWeight;
  subtitle?: ReactNode;
}

/** The text column of a row. It takes the width that the row's other children leave. */
export function RowText({ title, titleColor, titleWeight, subtitle }: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      <Text color={titleColor} weight={titleWeight}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
