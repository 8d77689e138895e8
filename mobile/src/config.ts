import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What `app.config.ts` fixes at build time. */
export interface AppSettings {
  /** Empty in a browser, where the API shares the page's origin. */
  apiUrl: string;
  /** Turns on the stand-ins: fixed runs and test purchases. */
  localMode: boolean;
  supportEmail?: string;
  /** Crash reports are off without one. */
  sentryDsn?: string;
}

const built: AppSettings = { apiUrl: '', localMode: false, ...Constants.expoConfig?.extra };
const isStoreBuild = Platform.OS !== 'web' && !__DEV__;

export const config: AppSettings = { ...built, localMode: built.localMode && !isStoreBuild };
