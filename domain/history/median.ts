/** The lower median, which is always one of `values`. Undefined for an empty list. */
export function getMedian(values: readonly number[]): number | undefined {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)];
}
