/** What expo-secure-store holds in tests. */
export const keychain = new Map<string, string>();
