import type { PushToken } from '@/domain/teams/types';
import type { NotificationTap, PushGateway, PushPermission } from '@/platform/pushGateway';

export const PUSH_TOKEN: PushToken = { platform: 'android', token: 'test-push-token' };

/** `requestPermission` grants an undetermined permission and leaves any other as it is. */
export function createFakePushGateway(initialPermission: PushPermission = 'undetermined') {
  let permission = initialPermission;
  let launchTap: NotificationTap | null = null;
  const tokenListeners = new Set<(pushToken: PushToken) => void>();
  const tapListeners = new Set<(tap: NotificationTap) => void>();

  const gateway = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async (): Promise<PushPermission> => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    register: async () => (permission === 'granted' ? PUSH_TOKEN : null),
    unregister: jest.fn(async () => {}),
    subscribeToTokenChanges(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      if (launchTap !== null) listener(launchTap);
      launchTap = null;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  } satisfies PushGateway;

  return {
    ...gateway,
    setPermission(newPermission: PushPermission) {
      permission = newPermission;
    },
    emitTokenChange(pushToken: PushToken) {
      tokenListeners.forEach((listener) => listener(pushToken));
    },
    /** With no subscriber, this is the tap that launches the app. */
    emitTap(tap: NotificationTap) {
      if (tapListeners.size === 0) launchTap = tap;
      tapListeners.forEach((listener) => listener(tap));
    },
  };
}
