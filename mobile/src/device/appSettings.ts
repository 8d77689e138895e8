import { openSettings } from 'expo-linking';

/** Opens the system's settings for this app, where there are any. */
export const openAppSettings: (() => Promise<void>) | undefined = openSettings;
