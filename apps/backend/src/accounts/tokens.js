import { hash, randomBytes } from 'node:crypto';

export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** A token is stored only in this form. */
export function hashToken(token) {
  return hash('sha256', token);
}
