import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { EpochMs } from '@/domain/time';

import type { BackupExporter } from '../backup/backupExporter';
import type { PushSender } from '../push/pushSender';

/** What an entry point passes to `createFunctions`. */
export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  pushSender: PushSender;
  backupExporter: BackupExporter;
}

/** Handlers and jobs read the time from `now`, so a test can pass any time. */
export interface RequestContext extends ServerServices {
  now: EpochMs;
  /** Aborts when the request times out. A scheduled job has none. */
  signal?: AbortSignal;
  /** Set by `runScheduledJob`. */
  isScheduledJob?: boolean;
}

export interface Caller {
  userId: string;
  email: string;
  isEmailVerified: boolean;
  /** When the user last entered their password. Null if the session began with a custom token. */
  authenticatedAt: EpochMs | null;
}

/** `caller` is null when the request is signed out. */
export interface PublicCallContext extends RequestContext {
  caller: Caller | null;
}

export interface CallContext extends RequestContext {
  caller: Caller;
}
