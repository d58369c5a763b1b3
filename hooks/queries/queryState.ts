import isDeepEqual from 'fast-deep-equal';

import type { FailureReason } from '@/firebase/backendError';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error'; reason: FailureReason }
  | { status: 'ready'; data: Data };

export const LOADING_STATE = { status: 'loading' } as const;

/** Ready when every state is ready. An error takes precedence over loading. */
export function combineQueryStates<Data extends object>(states: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(states);
  const data: Record<string, unknown> = {};
  for (const [key, state] of entries) {
    if (state.status === 'error') return state;
    if (state.status === 'ready') data[key] = state.data;
  }
  const isReady = Object.keys(data).length === entries.length;
  return isReady ? { status: 'ready', data: data as Data } : LOADING_STATE;
}

export function getQueryData<Data>(state: QueryState<Data>): Data | null {
  return state.status === 'ready' ? state.data : null;
}

export function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Keeps the identity of each unchanged document, and of the list when nothing in it changed. */
export function reuseUnchangedDocuments<Document extends { id: string }>(
  previousDocuments: Document[],
  nextDocuments: Document[],
): Document[] {
  const previousById = new Map(previousDocuments.map((document) => [document.id, document]));
  const documents = nextDocuments.map((document) => {
    const previous = previousById.get(document.id);
    return previous !== undefined && isDeepEqual(previous, document) ? previous : document;
  });
  return hasSameItems(previousDocuments, documents) ? previousDocuments : documents;
}
