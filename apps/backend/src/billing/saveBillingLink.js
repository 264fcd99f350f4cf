import { ADMIN_ROLES, saveBillingLinkSchema } from '@ramplight/domain';
import { findRecord, getOrganizationRef, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = saveBillingLinkSchema;
export const allowedRoles = ADMIN_ROLES;

/** A stored token stays with its origin. Otherwise an admin could read it by pointing the URL at their own server. */
function getRetainedToken(storedLink, { url, shouldRemoveToken }) {
  const isSameOrigin = Boolean(url && storedLink?.url) && new URL(url).origin === new URL(storedLink.url).origin;
  return isSameOrigin && !shouldRemoveToken ? storedLink.token : null;
}

export function saveBillingLink(context, input) {
  return runTransaction(context, async (transactionContext) => {
    const token = input.token ?? getRetainedToken(await findRecord(transactionContext, 'private', 'billing'), input);
    setRecord(transactionContext, 'private', { id: 'billing', url: input.url, token });
    transactionContext.transaction.update(getOrganizationRef(transactionContext), {
      billingLinkEnabled: input.isEnabled,
      isBillingReviewed: true,
    });
    return { isEnabled: input.isEnabled, url: input.url, hasToken: token !== null };
  });
}
