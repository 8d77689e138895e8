import { ERROR_MESSAGES, type ErrorCode } from '@running-routes/core/contract';

/** By error code: the server's, and those that arise in the app. */
export const errors = {
  ...(ERROR_MESSAGES as Record<ErrorCode, string>),
  unreachable: "Can't reach server, try again",
  storage_failed: "Couldn't save to this device. Free some space and try again.",
  runs_unreadable: "Couldn't read the runs on this device",
  run_damaged: "This run's stored route is damaged",
  route_was_removed: 'This run was removed after reports, and cannot be uploaded again',
  store_unreachable: "Can't reach the store, try again",
  purchase_failed: "The purchase didn't go through",
  purchase_unconfirmed: "Can't reach server. Your purchase is safe, and completes once it is back.",
  unexpected: 'Something went wrong, try again',
};

/** For someone who counts in miles, in place of the errors that name kilometres. */
export const errorsInMiles = {
  route_too_short: 'Route must be at least 0.31 mi',
  route_too_long: 'Route must be at most 62 mi',
  trimmed_too_short: 'The privacy trim leaves less than 0.31 mi of this route',
};
