import type { PushToken } from '@/domain/teams/types';

/**
 * `undetermined` while the system prompt can still be shown, `denied` when only the system settings
 * can grant it, and `unsupported` on the web and in Expo Go.
 */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface NotificationTap {
  /** Null for the test push. */
  greenhouseId: string | null;
}

/** The app's half of push. The server's `PushSender` is the other half. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Never prompts: returns null unless the permission is already granted. */
  register(): Promise<PushToken | null>;
  /** Invalidates this installation's token and removes its delivered notifications. */
  unregister(): Promise<void>;
  subscribeToTokenChanges(listener: (pushToken: PushToken) => void): () => void;
  /** The tap that launched the app is delivered to the first subscriber. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}

export const unsupportedPushGateway: PushGateway = {
  getPermission: () => Promise.resolve('unsupported'),
  requestPermission: () => Promise.resolve('unsupported'),
  register: () => Promise.resolve(null),
  unregister: () => Promise.resolve(),
  subscribeToTokenChanges: () => () => undefined,
  subscribeToTaps: () => () => undefined,
};
