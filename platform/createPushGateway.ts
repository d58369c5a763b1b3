import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_CHANNEL_ID } from '@/domain/alerts/pushMessage';
import type { PushToken } from '@/domain/teams/types';

import {
  unsupportedPushGateway,
  type NotificationTap,
  type PushGateway,
  type PushPermission,
} from './pushGateway';

/** Android lets a user turn off one channel while the app's permission stays granted. */
async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission(
  status: Notifications.NotificationPermissionsStatus,
): Promise<PushPermission> {
  if (status.granted) return (await isAlertChannelBlocked()) ? 'denied' : 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function convertToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

function subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    const greenhouseId = response.notification.request.content.data?.greenhouseId;
    listener({ greenhouseId: typeof greenhouseId === 'string' ? greenhouseId : null });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse !== null) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Android's notification settings show `channelName`. */
export function createPushGateway(channelName: string): PushGateway {
  if (isRunningInExpoGo()) return unsupportedPushGateway;

  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  /** Android 13 shows no permission prompt until the app has a channel. */
  async function createAndroidChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  async function getPermission(): Promise<PushPermission> {
    return resolvePermission(await Notifications.getPermissionsAsync());
  }

  let unregistration: Promise<unknown> = Promise.resolve();

  return {
    getPermission,

    async requestPermission() {
      await createAndroidChannel();
      return resolvePermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      if ((await getPermission()) !== 'granted') return null;
      await createAndroidChannel();
      // Android would return the token that it is still deleting.
      await Promise.allSettled([unregistration]);
      return convertToken(await Notifications.getDevicePushTokenAsync());
    },

    async unregister() {
      unregistration = Notifications.unregisterForNotificationsAsync();
      await Promise.all([unregistration, Notifications.dismissAllNotificationsAsync()]);
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(convertToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps,
  };
}
