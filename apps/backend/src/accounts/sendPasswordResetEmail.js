import { emailFormSchema } from '@ramplight/domain/schemas';
import { queueAccountEmail } from './queueAccountEmail.js';

export const inputSchema = emailFormSchema;

export function sendPasswordResetEmail(context, { email }) {
  return queueAccountEmail(context, { kind: 'password_reset', email });
}
