import type { StoreApi } from 'zustand';

export const stores = new Set<StoreApi<unknown>>();

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
