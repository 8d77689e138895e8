import { init, type ErrorEvent, type ReactNativeOptions } from '@sentry/react-native';

export { captureException } from '@sentry/react-native';

/** What an error's message may have picked up from the user. The order matters. */
const PRIVATE_PARTS = [
  /\?\S+/g, // A query string: search text, a position, a map's bounds.
  /\S+@\S+/g,
  /"[^"]*"/g, // Quoted input, as in a parser's complaint.
  /-?\d+\.\d{2,}/g, // A coordinate.
  /[\w-]{32,}/g, // A token, hash or id.
];

function scrub(message: string): string {
  return PRIVATE_PARTS.reduce((text, part) => text.replace(part, '[removed]'), message);
}

/** Keeps what it names and nothing else, so a field that Sentry adds one day can't leak. */
function withoutPrivateData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const values = event.exception?.values?.map((error) => ({
    ...error,
    value: error.value && scrub(error.value),
  }));
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: { os, device: { model: device?.model } },
    exception: { values },
  };
}

export function startSentry(dsn: string): void {
  // The native SDKs report native crashes without asking `beforeSend`, and iOS would add the
  // address of every request to them. These options reach them, although one is not typed.
  const options: ReactNativeOptions & { enableNetworkBreadcrumbs: boolean } = {
    dsn,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    beforeSend: withoutPrivateData,
  };
  init(options);
}
