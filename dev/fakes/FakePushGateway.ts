import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushToken } from '@/domain/teams/types';
import type { PushGateway, PushPermission } from '@/platform/pushGateway';

import { PUSH_PERMISSION_KEY, PUSH_TOKEN_KEY } from './pushStorageKeys';

/** Registers a random token, so that the server's `FakePushSender` has a recipient. */
export class FakePushGateway implements PushGateway {
  async getPermission(): Promise<PushPermission> {
    return ((await AsyncStorage.getItem(PUSH_PERMISSION_KEY)) ?? 'granted') as PushPermission;
  }

  async requestPermission(): Promise<PushPermission> {
    if ((await this.getPermission()) === 'undetermined') {
      await AsyncStorage.setItem(PUSH_PERMISSION_KEY, 'granted');
    }
    return this.getPermission();
  }

  async register(): Promise<PushToken | null> {
    if ((await this.getPermission()) !== 'granted') return null;
    const storedToken = await AsyncStorage.getItem(PUSH_TOKEN_KEY);
    const token = storedToken ?? `fake-${Math.random().toString(36).slice(2)}`;
    await AsyncStorage.setItem(PUSH_TOKEN_KEY, token);
    return { platform: 'android', token };
  }

  unregister(): Promise<void> {
    return AsyncStorage.removeItem(PUSH_TOKEN_KEY);
  }

  subscribeToTokenChanges(): () => void {
    return () => undefined;
  }

  subscribeToTaps(): () => void {
    return () => undefined;
  }
}
