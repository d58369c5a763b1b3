import type { EpochMs } from './time';

export function sortByCreationTime<Document extends { createdAt: EpochMs }>(
  documents: readonly Document[],
): Document[] {
  return [...documents].sort((first, second) => first.createdAt - second.createdAt);
}
