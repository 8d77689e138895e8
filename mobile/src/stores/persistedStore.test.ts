import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadPersistedStores, persistedStore } from './persistedStore';

const store = persistedStore('notes', { notes: [] as string[] });

test('what could not be read is not written over', async () => {
  await store.save({ notes: ['kept'] });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
  await loadPersistedStores();
  await expect(store.save({ notes: [] })).rejects.toMatchObject({ code: 'storage_failed' });

  await loadPersistedStores();
  expect(store.getState().notes).toEqual(['kept']);
});
