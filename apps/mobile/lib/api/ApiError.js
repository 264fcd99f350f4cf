/** A failure with a code that lib/text/errorMessages.js has text for. */
export class ApiError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(`Request failed: code=${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** True when no answer arrived, so the request may or may not have taken effect. */
export function isConnectionError(error) {
  return error?.code === 'timeout' || error?.code === 'unreachable';
}
