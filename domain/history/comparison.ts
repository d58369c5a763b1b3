import type { Greenhouse } from '../greenhouses/types';

export const MIN_COMPARED_GREENHOUSES = 2;
export const MAX_COMPARED_GREENHOUSES = 4;

/** The greenhouses of `requestedIds` that exist, in that order, filled up to the minimum. */
export function selectComparedGreenhouses(
  greenhouses: readonly Greenhouse[],
  requestedIds: readonly string[],
): Greenhouse[] {
  const selected = new Set(
    requestedIds.flatMap((requestedId) => greenhouses.find(({ id }) => id === requestedId) ?? []),
  );
  for (const greenhouse of greenhouses) {
    if (selected.size < MIN_COMPARED_GREENHOUSES) selected.add(greenhouse);
  }
  return [...selected].slice(0, MAX_COMPARED_GREENHOUSES);
}
