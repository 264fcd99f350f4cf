import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { emailSchema } from './common.js';

const currentPasswordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters.`)
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({ password: currentPasswordSchema });

export const newPasswordFormSchema = z.object({ password: newPasswordSchema });

export const changePasswordFormSchema = newPasswordFormSchema.extend({ currentPassword: currentPasswordSchema });

export const linkTokenSchema = z.object({ token: z.string().min(1).max(200) });

/** `password` creates the account. A signed-in caller omits it. */
export const acceptInviteSchema = linkTokenSchema.extend({ password: newPasswordSchema.nullable().default(null) });

export const changeEmailFormSchema = emailFormSchema.extend({ currentPassword: currentPasswordSchema });

/** The app draws the token, so that no stored reply holds it. */
export const saveCalendarFeedSchema = z.object({ token: z.uuidv4().nullable() });
