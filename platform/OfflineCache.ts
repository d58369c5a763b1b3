import { SECOND_MS } from '@/domain/time';

import { readStoredValue, removeStoredValues, writeStoredValue } from './storage';

const KEY_PREFIX = 'offline/';

/** Increase this when a cached document type changes. Copies of another version are discarded. */
const FORMAT_VERSION = 1;

/** A large farm's devices change several times a second. */
export const MIN_WRITE_INTERVAL_MS = 2 * SECOND_MS;

/** One user's copy of the last documents that the server sent, by source key. */
export class OfflineCache {
  private retainedKeys = new Set<string>();
  private readonly unwrittenDocuments = new Map<string, unknown[]>();
  private readonly throttledKeys = new Set<string>();

  constructor(private readonly userId: string | null) {}

  async readDocuments<Document>(key: string): Promise<Document[] | null> {
    const documents = await readStoredValue(this.getStorageKey(key));
    return Array.isArray(documents) ? (documents as Document[]) : null;
  }

  /** Does nothing unless `key` is retained. */
  writeDocuments(key: string, documents: unknown[]): void {
    if (!this.retainedKeys.has(key)) return;
    this.unwrittenDocuments.set(key, documents);
    if (!this.throttledKeys.has(key)) this.flushDocuments(key);
  }

  /** Removes every other copy, including those of other users and format versions. */
  retainKeys(keys: string[]): Promise<void> {
    this.retainedKeys = new Set(keys);
    return removeStoredValues(
      (storageKey) =>
        storageKey.startsWith(KEY_PREFIX) &&
        ![...this.retainedKeys].some((key) => this.getStorageKey(key) === storageKey),
    );
  }

  /** Also cancels throttled writes, which would otherwise restore a copy after sign-out. */
  stopWriting(): void {
    this.retainedKeys = new Set();
  }

  private flushDocuments(key: string): void {
    const documents = this.unwrittenDocuments.get(key);
    this.unwrittenDocuments.delete(key);
    this.throttledKeys.delete(key);
    if (documents === undefined || !this.retainedKeys.has(key)) return;

    void writeStoredValue(this.getStorageKey(key), documents);
    this.throttledKeys.add(key);
    setTimeout(() => this.flushDocuments(key), MIN_WRITE_INTERVAL_MS);
  }

  private getStorageKey(key: string): string {
    return `${KEY_PREFIX}v${FORMAT_VERSION}/${this.userId}/${key}`;
  }
}
