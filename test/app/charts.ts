import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './phone';

/** A width at which the plot is 300 px wide. */
const CHART_WIDTH = 340;

/** A chart draws only after its first layout, which the test renderer does not perform. */
export async function layOutCharts(testID = 'chart') {
  for (const chart of screen.queryAllByTestId(testID, { includeHiddenElements: true })) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
  await advanceTime(0);
}

/** The number of separate strokes or shapes in each drawn path with `testID`. */
export function countSubpaths(testID: string): number[] {
  return screen.queryAllByTestId(testID, { includeHiddenElements: true }).map((element) => {
    const [path] = element.findAll(({ props }) => typeof props.d === 'string');
    return path.props.d.match(/M/g).length;
  });
}

export function getCursorText(): string {
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

export function adjustCursor(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}
