import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useScrollIndicator, type ScrollIndicatorProps } from '@/hooks/useScrollIndicator';
import { useTheme } from '@/hooks/useTheme';

/** Props that put a divider above and below a dialog's scroll view while its content overflows. */
export function useOverflowDividers(): ScrollViewProps & ScrollIndicatorProps {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight;
  const indicatorProps = useScrollIndicator(isOverflowing);
  const borderColor = isOverflowing ? colors.divider : colors.surface;
  return {
    ...indicatorProps,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    style: { borderTopWidth: 1, borderBottomWidth: 1, borderColor },
  };
}
