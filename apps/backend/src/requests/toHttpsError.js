import { DomainError } from '@ramplight/domain';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  slot_taken: 'already-exists',
  email_rate_limited: 'resource-exhausted',
};

/** The client reads `details.code`. An unexpected error is logged and reaches the client without its message. */
export function toHttpsError(error) {
  if (error instanceof DomainError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { ...error.details, code: error.code });
  }
  logger.error('Operation failed unexpectedly', error);
  return new HttpsError('internal', 'Operation failed unexpectedly', { code: 'internal' });
}
