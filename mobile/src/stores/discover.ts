import type { Bbox } from '@running-routes/core/geo';
import type { CachedRoutes } from './discoverCache';
import { persistedStore } from './persistedStore';
import { currentUserId, useSession } from './session';

export type RecentSearch = { name: string; detail: string } & (
  { bbox: Bbox } | { routeId: string }
);

const MOST_RECENT_SEARCHES = 6;

interface Memory<Value> {
  /** Blank while it is not needed, so that a write does not redraw. */
  use(isNeeded?: boolean): Value;
  read(): Value;
  write(value: Value): void;
}

/** A stored value that tells where someone runs, so it is theirs alone and goes when they sign out. */
function accountMemory<Value>(name: string, blank: Value): Memory<Value> {
  type Stored = { userId: string | null; value: Value };
  const nobodys: Stored = { userId: null, value: blank };
  const useStored = persistedStore(name, nobodys);
  const own = ({ userId, value }: Stored): Value => (userId === currentUserId() ? value : blank);
  // Discover works on when a full device can't store this.
  const store = (stored: Stored): void => void Promise.allSettled([useStored.setState(stored)]);
  useSession.subscribe(({ session }, previous) => {
    if (previous.session && !session) store(nobodys);
  });
  return {
    use: function useOwn(isNeeded = true) {
      return useStored((stored) => (isNeeded ? own(stored) : blank));
    },
    read: () => own(useStored.getState()),
    write(value) {
      const userId = currentUserId();
      if (userId) store({ userId, value });
    },
  };
}

export const lastView = accountMemory<Bbox | null>('discover-view', null);
export const lastRoutes = accountMemory<CachedRoutes | null>('discover-routes', null);
export const recentSearches = accountMemory<RecentSearch[]>('discover-searches', []);

export function rememberSearch(search: RecentSearch): void {
  const others = recentSearches
    .read()
    .filter(({ name, detail }) => name !== search.name || detail !== search.detail);
  recentSearches.write([search, ...others].slice(0, MOST_RECENT_SEARCHES));
}
