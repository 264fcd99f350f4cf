import { ROLES } from '@ramplight/domain';
import { emptySchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { openDeletionRequest } from './deletionRequests.js';

export const inputSchema = emptySchema;
export const allowedRoles = ROLES;
export const allowsInactive = true;

export function requestDeletion(context) {
  return commitRequest(context, (transactionContext) => openDeletionRequest(transactionContext, context.member.id));
}
