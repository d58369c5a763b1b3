import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, StyleSheet, View, type PointerEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CHART_PADDING, type ChartLayout } from './chartLayout';
import type { ChartCursor } from './useChartCursor';

/** A drag scrubs if it first moves this far sideways, and scrolls the page if vertically. */
const DRAG_THRESHOLD = 8;

/** The number of Page Up presses, or screen reader swipes, that cross the chart. */
const LARGE_STEP_COUNT = 24;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** VoiceOver's adjust gesture needs this role, and iOS does not derive it from `slider`. */
const PHONE_PROPS = { accessibilityRole: 'adjustable' } as const;

export interface ChartScrubberProps {
  /** The accessible name. */
  label: string;
  /** What a screen reader says for the cursor's position. */
  valueText: string;
  cursor: ChartCursor;
  layout: ChartLayout;
}

/** A transparent slider over the plot, for touch, mouse, keyboard and screen reader. */
export function ChartScrubber({
  label,
  valueText,
  cursor,
  layout,
}: ChartScrubberProps): ReactElement {
  const largeStep = Math.ceil(cursor.pointCount / LARGE_STEP_COUNT);

  function selectPosition({ x }: { x: number }): void {
    cursor.selectTime(layout.getTime(CHART_PADDING.left + x));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offsetsByKey: Partial<Record<string, number>> = {
      ArrowLeft: -1,
      ArrowRight: 1,
      ArrowDown: -1,
      ArrowUp: 1,
      PageDown: -largeStep,
      PageUp: largeStep,
      Home: -cursor.pointCount,
    };
    const offset = offsetsByKey[event.key];
    if (offset !== undefined) cursor.moveSelection(offset);
    else if (event.key === 'End' || event.key === 'Escape') cursor.selectTime(null);
    else return;
    event.preventDefault();
  }

  const browserProps = {
    role: 'slider' as const,
    tabIndex: 0 as const,
    onKeyDown: handleKeyDown,
    onPointerMove: ({ nativeEvent }: PointerEvent) => {
      if (nativeEvent.pointerType === 'mouse') selectPosition({ x: nativeEvent.offsetX });
    },
    onPointerLeave: ({ nativeEvent }: PointerEvent) => {
      if (nativeEvent.pointerType === 'mouse') cursor.selectTime(null);
    },
  };
  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectPosition)
    .onUpdate(selectPosition);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(selectPosition);

  const plotWidth = layout.width - CHART_PADDING.left - CHART_PADDING.right;
  const cursorOffset = cursor.point ? layout.getX(cursor.point.time) - CHART_PADDING.left : 0;
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        {...(Platform.OS === 'web' ? browserProps : PHONE_PROPS)}
        accessible
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((100 * cursorOffset) / plotWidth)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          cursor.moveSelection(nativeEvent.actionName === 'increment' ? largeStep : -largeStep)
        }
        style={styles.target}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, right: 0, bottom: 0, left: CHART_PADDING.left },
});
