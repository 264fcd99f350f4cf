import { DomainError } from '@ramplight/domain';

/** Awaits one item of a bulk operation. Returns null on success, and { code, details } after an expected failure. */
export async function captureDomainError(promise) {
  try {
    await promise;
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return { code: error.code, details: error.details };
    }
    throw error;
  }
}
