import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
export const BULK_REQUEST_TIMEOUT_MS = 120_000;

/** For SDK calls that have no timeout option. */
export function rejectAfterTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('timeout')), REQUEST_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
