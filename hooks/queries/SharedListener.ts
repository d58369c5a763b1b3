import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { DatabaseClient, DocumentsSnapshot, Unsubscribe } from '@/firebase/backend';
import type { BackendError, FailureReason } from '@/firebase/backendError';
import { getSourceKey, type DocumentSource } from '@/firebase/documentQuery';
import type { OfflineCache } from '@/platform/OfflineCache';

import { LOADING_STATE, reuseUnchangedDocuments, type QueryState } from './queryState';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * When a user leaves an organisation, its listeners are refused just before their screens unmount.
 * A refusal is reported only if its listener still has subscribers after this delay.
 */
const REFUSAL_REPORT_DELAY_MS = 3 * SECOND_MS;

/** `restoring` lasts until the offline copy has been looked up. */
export type ListenerState<Document> = QueryState<Document[]> | { status: 'restoring' };

interface ListenerDependencies {
  database: DatabaseClient;
  offlineCache: OfflineCache;
  /** Called for the first failure of a series, not for each retry. */
  onFailure: (reason: FailureReason) => void;
  /** Called when a listener that has documents is refused. */
  onAccessRevoked: () => void;
  onResponseChange: () => void;
}

/** One Firestore listener and its latest documents, for every component that reads its source. */
export class SharedListener<Name extends CollectionName> {
  state: ListenerState<CollectionDocuments[Name]> = { status: 'restoring' };
  /** Whether the server has answered, with documents or an error, on the current connection. */
  hasServerResponse = false;
  readonly subscribers = new Set<() => void>();

  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly source: DocumentSource<Name>,
    private readonly dependencies: ListenerDependencies,
  ) {
    void this.restoreOfflineCopy();
  }

  /** Does nothing while the listener is running. */
  start(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe ??= this.dependencies.database.subscribeToDocuments(
      this.source,
      (snapshot) => this.handleSnapshot(snapshot),
      (error) => this.handleError(error),
    );
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  writeOfflineCopy(): void {
    if (this.state.status !== 'ready') return;
    this.dependencies.offlineCache.writeDocuments(getSourceKey(this.source), this.state.data);
  }

  private async restoreOfflineCopy(): Promise<void> {
    const documents = await this.dependencies.offlineCache.readDocuments<CollectionDocuments[Name]>(
      getSourceKey(this.source),
    );
    if (this.state.status !== 'restoring') return;
    this.setState(documents === null ? LOADING_STATE : { status: 'ready', data: documents });
  }

  private handleSnapshot(snapshot: DocumentsSnapshot<CollectionDocuments[Name]>): void {
    this.setHasServerResponse(!snapshot.isFromCache);
    // The SDK's memory cache is empty after a restart, and otherwise may hold part of a result.
    if (snapshot.isFromCache) return;

    this.failureCount = 0;
    const previousDocuments = this.state.status === 'ready' ? this.state.data : null;
    const documents = reuseUnchangedDocuments(previousDocuments ?? [], snapshot.documents);
    if (documents === previousDocuments) return;
    this.setState({ status: 'ready', data: documents });
    this.writeOfflineCopy();
  }

  private handleError({ reason }: BackendError): void {
    this.stop();
    this.setHasServerResponse(true);
    const isRefused = reason === 'permissionDenied';
    if (isRefused && this.state.status === 'ready') this.dependencies.onAccessRevoked();
    // The last documents stay visible unless the user may no longer read them.
    if (this.state.status !== 'ready' || isRefused) {
      this.setState({ status: 'error', reason });
    }

    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.start(), delayMs);

    if (this.failureCount === 1) {
      if (isRefused) setTimeout(() => this.reportFailure(reason), REFUSAL_REPORT_DELAY_MS);
      else this.reportFailure(reason);
    }
  }

  private reportFailure(reason: FailureReason): void {
    if (this.failureCount > 0 && this.subscribers.size > 0) this.dependencies.onFailure(reason);
  }

  private setHasServerResponse(hasServerResponse: boolean): void {
    this.hasServerResponse = hasServerResponse;
    this.dependencies.onResponseChange();
  }

  private setState(state: ListenerState<CollectionDocuments[Name]>): void {
    this.state = state;
    this.subscribers.forEach((subscriber) => subscriber());
  }
}
