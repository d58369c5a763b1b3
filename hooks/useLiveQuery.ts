import { createContext, useMemo, useSyncExternalStore } from 'react';

import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { DocumentSource } from '@/firebase/documentQuery';

import { createQueryObserver, type DocumentSelector } from './queries/createQueryObserver';
import { LOADING_STATE, type QueryState } from './queries/queryState';
import type { QueryStore } from './queries/QueryStore';
import { useIsOnline } from './useIsOnline';
import { useRequiredContext } from './useRequiredContext';

const OFFLINE_STATE = { status: 'error', reason: 'offline' } as const;

export const QueryStoreContext = createContext<QueryStore | null>(null);

export function useQueryStore(): QueryStore {
  return useRequiredContext(QueryStoreContext, 'QueryStoreContext');
}

/** Returns a function that synchronises every open query with the server again. */
export function useRefreshQueries(): () => Promise<void> {
  return useQueryStore().refresh;
}

/**
 * Listens to one source, or to several whose documents are concatenated. Sources are compared by
 * value, so they need no memoisation. `selectDocuments` filters or sorts and must be stable; the
 * component renders again only when its result changes.
 */
export function useLiveQuery<Name extends CollectionName>(
  sources: DocumentSource<Name> | DocumentSource<Name>[],
  selectDocuments?: DocumentSelector<CollectionDocuments[Name]>,
): QueryState<CollectionDocuments[Name][]> {
  const store = useQueryStore();
  const isOnline = useIsOnline();
  const serialisedSources = JSON.stringify(Array.isArray(sources) ? sources : [sources]);
  const observer = useMemo(
    () => createQueryObserver<Name>(store, JSON.parse(serialisedSources), selectDocuments),
    [store, serialisedSources, selectDocuments],
  );
  const state = useSyncExternalStore(observer.subscribe, observer.getState);

  if (state.status === 'restoring') return LOADING_STATE;
  return state.status === 'loading' && !isOnline ? OFFLINE_STATE : state;
}
