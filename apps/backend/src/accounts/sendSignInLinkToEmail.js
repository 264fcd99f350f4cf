import { emailFormSchema } from '@ramplight/domain/schemas';
import { queueAccountEmail } from './queueAccountEmail.js';

export const inputSchema = emailFormSchema;

export function sendSignInLinkToEmail(context, { email }) {
  return queueAccountEmail(context, { kind: 'sign_in', email });
}
