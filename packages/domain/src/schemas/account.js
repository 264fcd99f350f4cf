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

export const inviteTokenSchema = z.object({ token: z.string().min(1).max(200) });

/** `password` creates the account. A signed-in caller omits it. */
export const acceptInviteSchema = inviteTokenSchema.extend({ password: newPasswordSchema.nullable().default(null) });
