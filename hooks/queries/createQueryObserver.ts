import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { Unsubscribe } from '@/firebase/backend';
import type { DocumentSource } from '@/firebase/documentQuery';

import { hasSameItems } from './queryState';
import type { QueryStore } from './QueryStore';
import type { ListenerState } from './SharedListener';

export type DocumentSelector<Document> = (documents: Document[]) => Document[];

interface QueryObserver<Document> {
  subscribe: (subscriber: () => void) => Unsubscribe;
  getState: () => ListenerState<Document>;
}

function mergeStates<Document>(
  states: ListenerState<Document>[],
  selectDocuments: DocumentSelector<Document> | undefined,
): ListenerState<Document> {
  const unreadyState =
    states.find((state) => state.status === 'error') ??
    states.find((state) => state.status !== 'ready');
  if (unreadyState !== undefined) return unreadyState;

  const documents = states.flatMap((state) => (state.status === 'ready' ? state.data : []));
  return { status: 'ready', data: selectDocuments?.(documents) ?? documents };
}

/** `getState` returns the same object until the selected documents change, as React requires. */
export function createQueryObserver<Name extends CollectionName>(
  store: QueryStore,
  sources: DocumentSource<Name>[],
  selectDocuments: DocumentSelector<CollectionDocuments[Name]> | undefined,
): QueryObserver<CollectionDocuments[Name]> {
  let sourceStates = sources.map((source) => store.getState(source));
  let mergedState = mergeStates(sourceStates, selectDocuments);

  return {
    subscribe(subscriber) {
      const unsubscribes = sources.map((source) => store.subscribe(source, subscriber));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },

    getState() {
      const nextSourceStates = sources.map((source) => store.getState(source));
      if (hasSameItems(sourceStates, nextSourceStates)) return mergedState;
      sourceStates = nextSourceStates;

      const nextState = mergeStates(sourceStates, selectDocuments);
      const isUnchanged =
        nextState.status === 'ready' &&
        mergedState.status === 'ready' &&
        hasSameItems(nextState.data, mergedState.data);
      if (!isUnchanged) mergedState = nextState;
      return mergedState;
    },
  };
}
