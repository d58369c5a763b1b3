import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import { SECOND_MS } from '@/domain/time';
import type { DatabaseClient, Unsubscribe } from '@/firebase/backend';
import type { FailureReason } from '@/firebase/backendError';
import { getSourceKey, type DocumentSource } from '@/firebase/documentQuery';
import type { OfflineCache } from '@/platform/OfflineCache';

import { ConnectionMonitor } from './ConnectionMonitor';
import { SharedListener, type ListenerState } from './SharedListener';

/** A listener outlives its last subscriber, so that reopening a screen costs no reads. */
const IDLE_LISTENER_TIMEOUT_MS = 30 * SECOND_MS;

/** One change of membership refuses several listeners, which then share one reconnection. */
const RECONNECT_DEBOUNCE_MS = 100;

const RESTORING_STATE = { status: 'restoring' } as const;

/** One user's Firestore listeners, shared by source key. */
export class QueryStore {
  readonly connection = new ConnectionMonitor();
  private readonly listeners = new Map<string, SharedListener<CollectionName>>();
  private readonly idleTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failureSubscribers = new Set<(reason: FailureReason) => void>();
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: DatabaseClient,
    private readonly offlineCache: OfflineCache,
  ) {}

  getState<Name extends CollectionName>(
    source: DocumentSource<Name>,
  ): ListenerState<CollectionDocuments[Name]> {
    const state = this.listeners.get(getSourceKey(source))?.state ?? RESTORING_STATE;
    return state as ListenerState<CollectionDocuments[Name]>;
  }

  subscribe<Name extends CollectionName>(
    source: DocumentSource<Name>,
    subscriber: () => void,
  ): Unsubscribe {
    const key = getSourceKey(source);
    const listener =
      this.listeners.get(key) ?? this.addListener(source as DocumentSource<CollectionName>);
    clearTimeout(this.idleTimers.get(key));
    listener.subscribers.add(subscriber);
    listener.start();

    return () => {
      listener.subscribers.delete(subscriber);
      if (listener.subscribers.size > 0) return;
      clearTimeout(this.idleTimers.get(key));
      this.idleTimers.set(
        key,
        setTimeout(() => this.removeListener(key), IDLE_LISTENER_TIMEOUT_MS),
      );
    };
  }

  subscribeToFailures(subscriber: (reason: FailureReason) => void): Unsubscribe {
    this.failureSubscribers.add(subscriber);
    return () => this.failureSubscribers.delete(subscriber);
  }

  /** Reconnects and restarts failed listeners. Resolves when the server answers or times out. */
  readonly refresh = async (): Promise<void> => {
    for (const listener of this.listeners.values()) {
      listener.hasServerResponse = false;
      listener.start();
    }
    this.updateConnection();
    await this.database.reconnect();
    await this.connection.waitUntilSettled();
  };

  /** Limits the offline copy to the sources with these keys. */
  retainOfflineKeys(keys: string[]): void {
    void this.offlineCache.retainKeys(keys);
    this.listeners.forEach((listener) => listener.writeOfflineCopy());
  }

  stop(): void {
    clearTimeout(this.reconnectTimer);
    this.offlineCache.stopWriting();
    this.listeners.forEach((listener) => listener.stop());
  }

  private addListener(source: DocumentSource<CollectionName>): SharedListener<CollectionName> {
    const listener = new SharedListener(source, {
      database: this.database,
      offlineCache: this.offlineCache,
      onFailure: (reason) => this.failureSubscribers.forEach((subscriber) => subscriber(reason)),
      onAccessRevoked: () => this.scheduleReconnect(),
      onResponseChange: () => this.updateConnection(),
    });
    this.listeners.set(getSourceKey(source), listener);
    this.updateConnection();
    return listener;
  }

  /**
   * After it refuses a listener, the server can withhold the membership change that caused the
   * refusal from the connection's other listeners. A new connection receives it.
   */
  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => void this.database.reconnect(), RECONNECT_DEBOUNCE_MS);
  }

  private removeListener(key: string): void {
    this.listeners.get(key)?.stop();
    this.listeners.delete(key);
    this.idleTimers.delete(key);
    this.updateConnection();
  }

  private updateConnection(): void {
    const listeners = [...this.listeners.values()];
    this.connection.setIsAwaitingServer(
      listeners.length > 0 && listeners.every((listener) => !listener.hasServerResponse),
    );
  }
}
