import { ADMIN_ROLES } from '@ramplight/domain';
import { memberIdSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { closeDeletionRequest } from './deletionRequests.js';

export const inputSchema = memberIdSchema;
export const allowedRoles = ADMIN_ROLES;

/** Withdraws a request on its member's behalf. */
export function removeDeletionRequest(context, { memberId }) {
  return commitRequest(context, (transactionContext) => closeDeletionRequest(transactionContext, memberId));
}
