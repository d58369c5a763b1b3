import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';

/** The part of a pill's touch target that lies above or below its visible shape. */
const PILL_TOUCH_MARGIN = 6;

interface PillRowProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  scrollRef?: Ref<ScrollView>;
}

/** Scrolls from edge to edge on a phone. Wraps on wider windows, where a mouse cannot swipe. */
export function PillRow({ scrollRef, ...viewProps }: PillRowProps): ReactElement {
  const isPhone = useBreakpoint() === 'phone';
  // One element type serves both layouts: a remount on rotation would close a pill's open dialog.
  return (
    <ScrollView
      {...viewProps}
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, !isPhone && styles.wrappingContent]}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -PAGE_MARGIN,
    marginVertical: -PILL_TOUCH_MARGIN,
  },
  content: { paddingHorizontal: PAGE_MARGIN, columnGap: SPACING.sm },
  wrappingContent: { width: '100%', flexWrap: 'wrap' },
});
