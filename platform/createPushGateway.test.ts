import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './createPushGateway';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

function createGateway() {
  return createPushGateway('Greenhouse alerts');
}

function buildResponse(data: object | null) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the system status %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createGateway().getPermission()).toBe(expected);
});

it('reads a blocked alert channel as denied, on Android only', async () => {
  notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
  expect(await createGateway().getPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('shows and sounds a push that arrives while the app is open', async () => {
  createGateway();
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('does not register a token that is being deleted', async () => {
  notifications.unregisterForNotificationsAsync.mockImplementation(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token-2' });
  });
  const gateway = createGateway();

  void gateway.unregister();

  expect(await gateway.register()).toMatchObject({ token: 'token-2' });
});

it('registers with the device token of the platform', async () => {
  expect(await createGateway().register()).toEqual({ platform: Platform.OS, token: 'token-1' });
});

describe('register without the permission', () => {
  beforeEach(() => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  });

  it('returns no token', async () => {
    expect(await createGateway().register()).toBeNull();
  });

  it('shows no prompt', async () => {
    await createGateway().register();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

it('registers nothing in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  expect(await createGateway().register()).toBeNull();
});

it('has created the channel by the time of the prompt, on Android only', async () => {
  let channelsAtPrompt;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...notifications.setNotificationChannelAsync.mock.calls];
    return { granted: true };
  });

  await createGateway().requestPermission();

  const androidChannel = ['alerts', { name: 'Greenhouse alerts', importance: 6 }];
  expect(channelsAtPrompt).toEqual(Platform.OS === 'android' ? [androidChannel] : []);
});

it('reports a changed token', () => {
  const listener = jest.fn();
  createGateway().subscribeToTokenChanges(listener);

  notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'token-2' });

  expect(listener).toHaveBeenCalledWith({ platform: Platform.OS, token: 'token-2' });
});

it.each([
  [{ greenhouseId: 'melon-house' }, 'melon-house'],
  [{}, null],
  [null, null],
])('reports a tap with data %j as greenhouseId %s', (data, greenhouseId) => {
  const listener = jest.fn();
  createGateway().subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));

  expect(listener).toHaveBeenCalledWith({ greenhouseId });
});

describe('the tap that launched the app', () => {
  beforeEach(() => {
    notifications.getLastNotificationResponse.mockReturnValue(
      buildResponse({ greenhouseId: 'melon-house' }),
    );
  });

  it('is reported to the first subscriber', () => {
    const listener = jest.fn();
    createGateway().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith({ greenhouseId: 'melon-house' });
  });

  it('is cleared once it has been reported', () => {
    createGateway().subscribeToTaps(jest.fn());
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
