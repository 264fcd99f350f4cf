/** A failure with a code that lib/text/errorMessages.js has text for. */
export class ApiError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(`Request failed: code=${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** True when the request may or may not have taken effect: no answer arrived, or the server failed unexpectedly. */
export function isOutcomeUnknown(error) {
  return ['timeout', 'unreachable', 'internal'].includes(error?.code);
}
