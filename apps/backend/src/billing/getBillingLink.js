import { ADMIN_ROLES } from '@ramplight/domain';
import { emptySchema } from '@ramplight/domain/schemas';
import { findRecord } from '../firestore/records.js';

export const inputSchema = emptySchema;
export const allowedRoles = ADMIN_ROLES;

/** Returns the billing link without its token. */
export async function getBillingLink(context) {
  const link = await findRecord(context, 'private', 'billing');
  return {
    isEnabled: context.organization.billingLinkEnabled,
    url: link?.url ?? null,
    hasToken: Boolean(link?.token),
    guestAccountNo: link?.guestAccountNo ?? null,
  };
}
