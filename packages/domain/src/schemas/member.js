import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import {
  affectedBookingsSchema,
  allowBlank,
  buildLabelSchema,
  emailSchema,
  flagSchema,
  idSchema,
  openedValuesSchema,
  optionalLabelSchema,
} from './common.js';

export const memberIdSchema = z.object({ memberId: idSchema });

export const memberFormSchema = z.object({
  fullName: buildLabelSchema('Enter a name.'),
  role: z.enum(ROLES),
  email: allowBlank(emailSchema),
  phone: optionalLabelSchema,
  billingAccountNo: optionalLabelSchema,
  active: z.boolean().default(true),
  canInstruct: flagSchema,
});

export const updateMemberSchema = memberIdSchema.extend({
  ...memberFormSchema.shape,
  openedValues: openedValuesSchema,
  affectedBookings: affectedBookingsSchema,
});

export const setAccountNoSchema = memberIdSchema.extend({
  billingAccountNo: buildLabelSchema('Enter the account number.'),
  openedValues: openedValuesSchema,
});

export const inviteMembersSchema = z.object({ memberIds: z.array(idSchema).min(1).max(LIMITS.invitesPerRequest) });
