import AsyncStorage from '@react-native-async-storage/async-storage';
import type { tokenVault as phoneVault } from './tokenVault';

const KEY = 'session-token';

/** A browser has no keychain. */
export const tokenVault: typeof phoneVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
