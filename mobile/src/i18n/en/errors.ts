import { ERROR_MESSAGES, type ErrorCode } from '@running-routes/core/contract';

/** By error code: the server's, and those that arise in the app. */
export const errors = {
  ...(ERROR_MESSAGES as Record<ErrorCode, string>),
  unreachable: "Can't reach server, try again",
  storage_failed: "Couldn't save to this device. Free some space and try again.",
  unexpected: 'Something went wrong, try again',
};
