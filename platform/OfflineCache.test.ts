import AsyncStorage from '@react-native-async-storage/async-storage';

import { MIN_WRITE_INTERVAL_MS, OfflineCache } from './OfflineCache';

async function createCacheWithDocuments() {
  const cache = new OfflineCache('owner');
  await cache.retainKeys(['devices']);
  cache.writeDocuments('devices', [{ id: 'first' }]);
  return cache;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

it('returns the documents to a new instance for the same user', async () => {
  await createCacheWithDocuments();
  expect(await new OfflineCache('owner').readDocuments('devices')).toEqual([{ id: 'first' }]);
});

it('returns nothing to another user', async () => {
  await createCacheWithDocuments();
  expect(await new OfflineCache('viewer').readDocuments('devices')).toBeNull();
});

it('stores nothing under a key that is not retained', async () => {
  const cache = await createCacheWithDocuments();
  cache.writeDocuments('logEntries', [{ id: 'entry' }]);
  expect(await cache.readDocuments('logEntries')).toBeNull();
});

it('removes the copies of another format version', async () => {
  await AsyncStorage.setItem('offline/v0/owner/devices', '[]');
  await createCacheWithDocuments();
  expect(await AsyncStorage.getAllKeys()).toEqual(['offline/v1/owner/devices']);
});

it('treats a corrupt copy as missing', async () => {
  await AsyncStorage.setItem('offline/v1/owner/devices', '[{"id":');
  expect(await new OfflineCache('owner').readDocuments('devices')).toBeNull();
});

it('stores a burst of changes with one write of the last', async () => {
  const cache = await createCacheWithDocuments();
  jest.mocked(AsyncStorage.setItem).mockClear();

  cache.writeDocuments('devices', [{ id: 'second' }]);
  cache.writeDocuments('devices', [{ id: 'third' }]);
  await jest.advanceTimersByTimeAsync(MIN_WRITE_INTERVAL_MS);

  expect(jest.mocked(AsyncStorage.setItem).mock.calls).toEqual([
    ['offline/v1/owner/devices', '[{"id":"third"}]'],
  ]);
});

it('drops a throttled write after stopWriting', async () => {
  const cache = await createCacheWithDocuments();
  cache.writeDocuments('devices', [{ id: 'second' }]);

  cache.stopWriting();
  await jest.advanceTimersByTimeAsync(MIN_WRITE_INTERVAL_MS);

  expect(await cache.readDocuments('devices')).toEqual([{ id: 'first' }]);
});
