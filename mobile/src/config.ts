import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What `app.config.ts` fixes at build time. */
export interface AppSettings {
  /** Empty in a browser, where the API shares the page's origin. */
  apiUrl: string;
  /** Turns on the stand-ins: fixed runs and test purchases. */
  localMode: boolean;
  supportEmail?: string;
  privacyPolicyUrl?: string;
  /** Crash reports are off without one. */
  sentryDsn?: string;
  /** Without a Google Maps key, Android shows routes on a plain ground. */
  hasAndroidMapKey?: boolean;
  /** A MapLibre style for the browser's map. Without one, no tile host is contacted. */
  mapStyleUrl?: string;
}

const built: AppSettings = { apiUrl: '', localMode: false, ...Constants.expoConfig?.extra };
const isBrowser = Platform.OS === 'web';
const isStoreBuild = !isBrowser && !__DEV__;

export const config: AppSettings = {
  ...built,
  apiUrl: isBrowser ? '' : built.apiUrl,
  localMode: built.localMode && !isStoreBuild,
};
