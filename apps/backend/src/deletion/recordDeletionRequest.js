import { ADMIN_ROLES } from '@ramplight/domain';
import { memberIdSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { openDeletionRequest } from './deletionRequests.js';

export const inputSchema = memberIdSchema;
export const allowedRoles = ADMIN_ROLES;

/** Records the request of someone who asked outside the app. */
export function recordDeletionRequest(context, { memberId }) {
  return commitRequest(context, (transactionContext) => openDeletionRequest(transactionContext, memberId));
}
