import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { Locale, UserPreferences } from '@/domain/teams/types';

import type { BackendError } from './backendError';
import type { DocumentSource } from './documentQuery';

export type Unsubscribe = () => void;

/** The Firebase Authentication user. It exists before the User document does. */
export interface Account {
  userId: string;
  email: string;
  displayName: string;
  isEmailVerified: boolean;
}

export interface AuthClient {
  /** Calls `listener` once the stored session has been restored, and on every change. */
  subscribeToAccount(listener: (account: Account | null) => void): Unsubscribe;
  signIn(email: string, password: string): Promise<Account>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signUp(email: string, password: string, displayName: string): Promise<void>;
  signOut(): Promise<void>;
  sendPasswordResetEmail(email: string, locale: Locale): Promise<void>;
  sendVerificationEmail(locale: Locale): Promise<void>;
  /** Also refreshes the ID token, from which the server reads `email_verified`. */
  reloadAccount(): Promise<Account>;
  reauthenticate(password: string): Promise<void>;
}

export interface DocumentsSnapshot<Document> {
  documents: Document[];
  /** True while the listener is not in sync with the server; `documents` may then be incomplete. */
  isFromCache: boolean;
}

export interface DatabaseClient {
  /** A listener receives nothing more after `onError`. */
  subscribeToDocuments<Name extends CollectionName>(
    source: DocumentSource<Name>,
    onSnapshot: (snapshot: DocumentsSnapshot<CollectionDocuments[Name]>) => void,
    onError: (error: BackendError) => void,
  ): Unsubscribe;
  fetchDocuments<Name extends CollectionName>(
    source: DocumentSource<Name>,
  ): Promise<CollectionDocuments[Name][]>;
  updateUserPreferences(userId: string, preferences: Partial<UserPreferences>): Promise<void>;
  /** Replaces the connection, after which every listener synchronises with the server again. */
  reconnect(): Promise<void>;
}

export interface FunctionsClient {
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
}

/** Everything that the app asks of Firebase. Every promise rejects with a `BackendError`. */
export interface Backend extends DatabaseClient, FunctionsClient {
  auth: AuthClient;
}
