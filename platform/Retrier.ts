import { SECOND_MS } from '@/domain/time';

import { logError } from './logError';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Repeats a background operation until it succeeds, another replaces it, or `stop` is called. */
export class Retrier {
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly operationName: string) {}

  runOperation(operation: () => Promise<unknown>): void {
    clearTimeout(this.retryTimer);
    operation().catch((error: unknown) => {
      logError(this.operationName, error);
      if (this.isStopped) return;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.runOperation(operation), RETRY_DELAY_MS);
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }
}
