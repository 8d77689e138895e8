import type { User } from '@running-routes/core/contract';
import { persistedStore } from './persistedStore';

export type Preferences = Pick<User, 'locale' | 'units'>;

/** Kept on the device as well as in the account, so they hold offline and before signing in. */
export const usePreferences = persistedStore<Preferences>('preferences', {
  locale: 'system',
  units: 'km',
});
