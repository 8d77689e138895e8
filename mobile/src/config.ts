import Constants from 'expo-constants';

/** What `app.config.ts` fixes at build time. */
export interface AppSettings {
  /** Empty in a browser, where the API shares the page's origin. */
  apiUrl: string;
  /** Turns on the stand-ins: fixed runs and test purchases. */
  localMode: boolean;
  supportEmail?: string;
}

export const config: AppSettings = { apiUrl: '', localMode: false, ...Constants.expoConfig?.extra };
