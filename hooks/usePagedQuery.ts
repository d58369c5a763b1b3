import { useCallback, useMemo, useState } from 'react';

import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import { compareCursors, getCursor, sortDocuments } from '@/firebase/documentOrder';
import type { DocumentQuery, QueryCursor } from '@/firebase/documentQuery';
import { buildPageQueries, type PageOptions } from '@/firebase/pageQueries';

import type { QueryState } from './queries/queryState';
import { useLiveQuery } from './useLiveQuery';

export interface PagedQuery<Document> {
  /** Stays ready, with the documents loaded so far, while the next page loads or has failed. */
  state: QueryState<Document[]>;
  nextPageStatus: 'available' | 'loading' | 'error' | 'none';
  loadNextPage: () => void;
}

interface ClosedPages<Document> {
  queriesKey: string;
  /** The end of each page but the last. */
  cursors: QueryCursor[];
  documents: Document[];
}

/** A live list over the merged results of `queries`. Different queries start at the first page. */
export function usePagedQuery<Name extends CollectionName>(
  queries: DocumentQuery<Name>[],
  options: PageOptions<Name>,
): PagedQuery<CollectionDocuments[Name]> {
  type Document = CollectionDocuments[Name];
  const { pageSize } = options;
  const [field, direction] = options.orderBy;
  const queriesKey = JSON.stringify([queries, options]);
  const [storedPages, setStoredPages] = useState<ClosedPages<Document> | null>(null);
  const closedPages = storedPages?.queriesKey === queriesKey ? storedPages : null;
  if (closedPages !== storedPages) setStoredPages(null);
  const cursors = closedPages?.cursors ?? [];

  const liveState = useLiveQuery(
    queries.flatMap((query) => buildPageQueries(query, cursors, options)),
    useCallback(
      (documents: Document[]) => sortDocuments<Name>(documents, [field, direction]),
      [field, direction],
    ),
  );

  const { state, nextPageStatus } = useMemo((): Omit<PagedQuery<Document>, 'loadNextPage'> => {
    if (liveState.status !== 'ready') {
      return closedPages === null
        ? { state: liveState, nextPageStatus: 'none' }
        : {
            state: { status: 'ready', data: closedPages.documents },
            nextPageStatus: liveState.status,
          };
    }
    const lastCursor = closedPages?.cursors.at(-1);
    const isInClosedPage = (document: Document): boolean =>
      lastCursor !== undefined &&
      compareCursors(getCursor<Name>(document, [field, direction]), lastCursor, direction) <= 0;
    const visibleCount = liveState.data.filter(isInClosedPage).length + pageSize;
    return {
      state: { status: 'ready', data: liveState.data.slice(0, visibleCount) },
      nextPageStatus: liveState.data.length > visibleCount ? 'available' : 'none',
    };
  }, [liveState, closedPages, field, direction, pageSize]);

  function loadNextPage(): void {
    if (state.status !== 'ready' || nextPageStatus !== 'available') return;
    const endCursors = state.data.slice(-1).map((last) => getCursor(last, options.orderBy));
    setStoredPages({ queriesKey, cursors: [...cursors, ...endCursors], documents: state.data });
  }

  return { state, nextPageStatus, loadNextPage };
}
