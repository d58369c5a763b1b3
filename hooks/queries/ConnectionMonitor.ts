import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/firebase/backend';

/** The Firestore SDK waits this long before it, too, considers itself offline. */
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

type ConnectionStatus = 'connected' | 'connecting' | 'unreachable';

/** Detects a network that does not reach the server, such as WiFi with no internet. */
export class ConnectionMonitor {
  private status: ConnectionStatus = 'connected';
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly subscribers = new Set<() => void>();

  readonly isUnreachable = (): boolean => this.status === 'unreachable';

  readonly subscribe = (subscriber: () => void): Unsubscribe => {
    this.subscribers.add(subscriber);
    return () => this.subscribers.delete(subscriber);
  };

  setIsAwaitingServer(isAwaitingServer: boolean): void {
    if (!isAwaitingServer) {
      clearTimeout(this.timeoutTimer);
      this.setStatus('connected');
    } else if (this.status === 'connected') {
      this.timeoutTimer = setTimeout(() => this.setStatus('unreachable'), CONNECTION_TIMEOUT_MS);
      this.setStatus('connecting');
    }
  }

  /** Resolves when the current attempt to connect succeeds or times out. */
  waitUntilSettled(): Promise<void> {
    if (this.status !== 'connecting') return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private setStatus(status: ConnectionStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.subscribers.forEach((subscriber) => subscriber());
  }
}
