import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let networkState = { isConnected: true } as NetInfoState;

export interface PhoneOptions {
  /** The phone's language. */
  locale?: string;
  isConnected?: boolean;
  windowWidth?: number;
}

export function configurePhone({
  locale = 'en',
  isConnected = true,
  windowWidth = 390,
}: PhoneOptions) {
  networkState = { isConnected } as NetInfoState;
  Dimensions.set({ window: { width: windowWidth, height: 844, scale: 3, fontScale: 1 } });
  (getLocales as jest.Mock).mockReturnValue([{ languageCode: locale }]);
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export function emitNetworkChange(isConnected: boolean) {
  networkState = { isConnected } as NetInfoState;
  networkListeners.forEach((listener) => listener(networkState));
}

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the app to the background and back. As on a phone, no timer runs in between. */
export async function suspendApp(durationMs: number) {
  await act(async () => {
    appStateListeners.forEach((listener) => listener('background'));
    jest.setSystemTime(Date.now() + durationMs);
    appStateListeners.forEach((listener) => listener('active'));
  });
}
