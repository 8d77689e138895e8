import { config } from '../config';

let reporter: Promise<typeof import('./sentry') | null> | undefined;

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports(): void {
  const dsn = config.sentryDsn;
  if (!dsn) return;
  reporter ??= import('./sentry').then(
    (sentry) => {
      sentry.startSentry(dsn);
      return sentry;
    },
    // A browser that is offline can't fetch it, and the app works without.
    () => null,
  );
}

export function reportCrash(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}
