import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import {
  affectedBookingsSchema,
  allowBlank,
  buildLabelSchema,
  buildNoteSchema,
  emailSchema,
  flagSchema,
  idSchema,
  openedValuesSchema,
  optionalIdSchema,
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
  canSelfDispatch: z.boolean().optional(),
  canMaintain: z.boolean().optional(),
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

export const completeDeletionSchema = memberIdSchema.extend({ affectedBookings: affectedBookingsSchema });

export const inviteMembersSchema = z.object({ memberIds: z.array(idSchema).min(1).max(LIMITS.invitesPerRequest) });

export const guestFormSchema = memberFormSchema.pick({ fullName: true, email: true, phone: true });

/** Without `memberId`, it adds a guest. */
export const saveGuestSchema = guestFormSchema.extend({ memberId: optionalIdSchema, openedValues: openedValuesSchema });

export const setGuestSchema = memberIdSchema.extend({ isGuest: z.boolean() });

export const holdFormSchema = z.object({ reason: buildNoteSchema('Give the reason. The member sees it.') });

/** A null `reason` lifts the hold. */
export const setHoldSchema = memberIdSchema.extend({
  reason: holdFormSchema.shape.reason.nullable(),
  openedValues: openedValuesSchema,
});

export const setSelfDispatchSchema = z.object({
  members: z
    .array(memberIdSchema.extend({ canSelfDispatch: z.boolean() }))
    .min(1)
    .max(LIMITS.permissionsPerRequest),
});
