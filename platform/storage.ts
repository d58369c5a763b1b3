import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from './logError';

// Everything stored is a copy or a preference, so the app keeps working when the storage is full,
// blocked or corrupt. None of these functions rejects.

export async function readStoredValue(key: string): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  } catch (error) {
    logError(`Reading storage key ${key}`, error);
    return null;
  }
}

export async function writeStoredValue(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    logError(`Writing storage key ${key}`, error);
  }
}

export async function removeStoredValues(shouldRemove: (key: string) => boolean): Promise<void> {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter(shouldRemove);
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  } catch (error) {
    logError('Removing storage keys', error);
  }
}
