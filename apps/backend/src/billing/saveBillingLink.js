import { ADMIN_ROLES, BILLING_LINK_DEFAULTS, DomainError, mergeEdit } from '@ramplight/domain';
import { saveBillingLinkSchema } from '@ramplight/domain/schemas';
import { omit } from 'es-toolkit';
import { findRecord, getOrganizationRef, readOrganization, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveBillingLinkSchema;
export const allowedRoles = ADMIN_ROLES;

/** A stored token stays with its origin. Otherwise an admin could read it by pointing the URL at their own server. */
function getRetainedToken(storedLink, { url, shouldRemoveToken }) {
  const isSameOrigin = Boolean(url && storedLink?.url) && new URL(url).origin === new URL(storedLink.url).origin;
  return isSameOrigin && !shouldRemoveToken ? storedLink.token : null;
}

export function saveBillingLink(context, input) {
  return commitRequest(context, async (transactionContext) => {
    const [organization, storedLink] = await Promise.all([
      readOrganization(transactionContext),
      findRecord(transactionContext, 'private', 'billing'),
    ]);
    const storedValues = { ...BILLING_LINK_DEFAULTS, ...storedLink, isEnabled: organization.billingLinkEnabled };
    const values = mergeEdit(input, omit(storedValues, ['token']), inputSchema);
    const { isEnabled, url, guestAccountNo = storedValues.guestAccountNo } = values;
    // A token is typed for the address that the form shows, so it must not go to one that someone else saved.
    if (values.token && url !== input.url) {
      throw new DomainError('record_changed', 'url changed while the form was open', { storedValues: { url } });
    }
    const token = values.token ?? getRetainedToken(storedLink, values);
    setRecord(transactionContext, 'private', { id: 'billing', url, token, guestAccountNo });
    transactionContext.transaction.update(getOrganizationRef(context), {
      billingLinkEnabled: isEnabled,
      hasGuestAccount: guestAccountNo !== null,
      isBillingReviewed: true,
    });
    return { isEnabled, url, hasToken: token !== null };
  });
}
