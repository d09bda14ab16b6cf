import {getErrorCode, getErrorStatus} from './errors';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];
const PAYLOAD_TOO_LARGE = 413;

/** Tells whether repeating the request that failed with `error` would fail again. */
export function isRefusal(error) {
  const status = getErrorStatus(error);
  // A response without a code comes from a proxy, not from the API.
  if (!getErrorCode(error)) {
    return status === PAYLOAD_TOO_LARGE;
  }
  return status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}
