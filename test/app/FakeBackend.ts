import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { Backend, DocumentsSnapshot } from '@/firebase/backend';
import { BackendError, type FailureReason } from '@/firebase/backendError';
import type { DocumentSource } from '@/firebase/documentQuery';
import { checkSourceIndex } from '@/test/indexes/checkQueryIndex';

import { createFakeAuth } from './createFakeAuth';
import { evaluateSource } from './evaluateSource';

export type DocumentsByCollection = { [Name in CollectionName]?: CollectionDocuments[Name][] };

type CallHandler<Name extends CallableName> = (
  input: CallableInput<Name>,
) => CallableOutput<Name> | Promise<CallableOutput<Name>>;

interface Listener {
  source: DocumentSource<CollectionName>;
  sendSnapshot: () => void;
}

/**
 * An in-memory backend for screen tests. It has no security rules, and a callable changes no
 * document and returns null unless the test says otherwise.
 */
export class FakeBackend implements Backend {
  readonly auth = createFakeAuth();
  private isReachable = true;
  private readonly documents: DocumentsByCollection = {};
  private readonly listeners = new Set<Listener>();
  private readonly readStates = new Map<CollectionName, 'ready' | 'pending' | FailureReason>();
  private readonly calls: { name: CallableName; input: unknown }[] = [];
  private readonly callHandlers = new Map<CallableName, unknown>([
    ['getServerTime', () => ({ serverTime: new Date().toISOString() })],
    ['listPendingInvites', () => ({ state: 'emailVerified', invites: [] })],
  ]);

  /** Adds the documents, replacing those with the same ID, and notifies the listeners. */
  setDocuments(documentsByCollection: DocumentsByCollection) {
    for (const [name, documents] of Object.entries(documentsByCollection)) {
      this.replaceDocuments(
        name as CollectionName,
        documents.map(({ id }) => id),
        documents,
      );
    }
  }

  deleteDocument(collectionName: CollectionName, documentId: string) {
    this.replaceDocuments(collectionName, [documentId], []);
  }

  /** Makes reads of a collection wait (`pending`), fail with a reason, or work again (`ready`). */
  setReadState(collectionName: CollectionName, state: 'ready' | 'pending' | FailureReason) {
    this.readStates.set(collectionName, state);
    this.listListeners(collectionName).forEach((listener) => listener.sendSnapshot());
  }

  /** While unreachable, listeners receive empty from-cache snapshots and requests fail. */
  setIsReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.listeners.forEach((listener) => listener.sendSnapshot());
  }

  setCallHandler<Name extends CallableName>(name: Name, handler: CallHandler<Name>) {
    this.callHandlers.set(name, handler);
  }

  setCallResult<Name extends CallableName>(
    name: Name,
    result: CallableOutput<Name> | Promise<CallableOutput<Name>>,
  ) {
    this.setCallHandler(name, () => result);
  }

  setCallFailure(name: CallableName, reason: FailureReason) {
    this.setCallHandler(name, () => Promise.reject(new BackendError(reason)));
  }

  listCallInputs<Name extends CallableName>(name: Name) {
    return this.calls
      .filter((call) => call.name === name)
      .map(({ input }) => input as CallableInput<Name>);
  }

  listListeners(collectionName: CollectionName) {
    return [...this.listeners].filter(({ source }) => source.collectionName === collectionName);
  }

  async callFunction<Name extends CallableName>(name: Name, input: CallableInput<Name>) {
    this.calls.push({ name, input });
    if (!this.isReachable) throw new BackendError('serverUnavailable');
    const handler = (this.callHandlers.get(name) ?? (() => null)) as CallHandler<Name>;
    return handler(input);
  }

  subscribeToDocuments<Name extends CollectionName>(
    source: DocumentSource<Name>,
    onSnapshot: (snapshot: DocumentsSnapshot<CollectionDocuments[Name]>) => void,
    onError: (error: BackendError) => void,
  ) {
    checkSourceIndex(source);
    const sendSnapshot = () => {
      const state = this.readStates.get(source.collectionName) ?? 'ready';
      if (!this.isReachable) {
        onSnapshot({ documents: [], isFromCache: true });
      } else if (state === 'ready') {
        onSnapshot({ documents: this.readDocuments(source), isFromCache: false });
      } else if (state !== 'pending') {
        this.listeners.delete(listener);
        onError(new BackendError(state));
      }
    };
    const listener = { source, sendSnapshot } as Listener;
    this.listeners.add(listener);
    // Like the SDK, this never calls back before the subscription has returned.
    void Promise.resolve().then(() => this.listeners.has(listener) && sendSnapshot());
    return () => void this.listeners.delete(listener);
  }

  async fetchDocuments<Name extends CollectionName>(source: DocumentSource<Name>) {
    checkSourceIndex(source);
    const state = this.readStates.get(source.collectionName) ?? 'ready';
    if (!this.isReachable) throw new BackendError('serverUnavailable');
    if (state === 'pending') return new Promise<never>(() => {});
    if (state !== 'ready') throw new BackendError(state);
    return this.readDocuments(source);
  }

  readonly updateUserPreferences = jest.fn<
    Promise<void>,
    Parameters<Backend['updateUserPreferences']>
  >(async (userId, preferences) => {
    const users = this.readDocuments({ collectionName: 'users', documentId: userId });
    this.setDocuments({ users: users.map((user) => ({ ...user, ...preferences })) });
  });

  readonly reconnect = jest.fn(async () => this.setIsReachable(this.isReachable));

  /** Returns copies, so that no test depends on an identity that Firestore would not keep. */
  private readDocuments<Name extends CollectionName>(source: DocumentSource<Name>) {
    const documents = (this.documents[source.collectionName] ?? []) as CollectionDocuments[Name][];
    return JSON.parse(JSON.stringify(evaluateSource(source, documents))) as typeof documents;
  }

  private replaceDocuments(name: CollectionName, removedIds: string[], added: { id: string }[]) {
    const kept = (this.documents[name] ?? []).filter(({ id }) => !removedIds.includes(id));
    Object.assign(this.documents, { [name]: [...kept, ...added] });
    this.listListeners(name).forEach((listener) => listener.sendSnapshot());
  }
}
