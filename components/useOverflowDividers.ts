import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Props that put a divider above and below a dialog's scroll view while its content overflows. */
export function useOverflowDividers(): ScrollViewProps {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const borderColor = contentHeight > viewportHeight ? colors.divider : colors.surface;
  return {
    persistentScrollbar: true,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    style: { borderTopWidth: 1, borderBottomWidth: 1, borderColor },
  };
}
