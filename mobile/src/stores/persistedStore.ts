import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { onStoredElsewhere } from '../device/otherTabs';
import { StorageError } from '../device/storageError';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /**
   * Changes the state at once, and resolves when the device has it. When the device refuses,
   * the change is undone and this rejects with a `StorageError`.
   */
  save(change: Partial<State>): Promise<void>;
};

const loaders: (() => Promise<void> | void)[] = [];

/** Reads every persisted store. Nothing may write to one before this has resolved. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(loaders.map(async (load) => load()));
}

/** zustand takes a failed read for an empty store, and would then write over what is there. */
function guardedStorage(): StateStorage<Promise<void>> {
  let readFailed = false;
  return {
    async getItem(key) {
      const [read] = await Promise.allSettled([AsyncStorage.getItem(key)]);
      readFailed = read.status === 'rejected';
      return read.status === 'fulfilled' ? read.value : null;
    },
    async setItem(key, value) {
      if (readFailed) throw new Error(`${key} could not be read, so it must not be replaced`);
      await AsyncStorage.setItem(key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** A zustand store of plain data in AsyncStorage. Change its shape with `version` and `migrate`. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
  upgrade: { version: number; migrate?: (stored: unknown, from: number) => State } = { version: 1 },
): PersistedStore<State> {
  const storage = createJSONStorage<State>(guardedStorage);
  const store = create<State>()(
    persist(() => initial, { name, storage, skipHydration: true, ...upgrade }),
  );
  loaders.push(store.persist.rehydrate);
  // A save writes the whole state, so a stale copy would undo what another tab stored.
  onStoredElsewhere(name, store.persist.rehydrate);

  async function save(change: Partial<State>): Promise<void> {
    const before = store.getState();
    const written = store.setState(change);
    const after = store.getState();
    try {
      await written;
    } catch (cause) {
      // The device still holds the earlier state, so it does not matter if this write fails too.
      if (store.getState() === after) await Promise.allSettled([store.setState(before, true)]);
      throw new StorageError(`Could not store ${name}`, { cause });
    }
  }
  return Object.assign(store, { save });
}
