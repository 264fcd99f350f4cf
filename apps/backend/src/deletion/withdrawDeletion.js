import { ROLES } from '@ramplight/domain';
import { emptySchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { closeDeletionRequest } from './deletionRequests.js';

export const inputSchema = emptySchema;
export const allowedRoles = ROLES;
export const allowsInactive = true;

export function withdrawDeletion(context) {
  return commitRequest(context, (transactionContext) => closeDeletionRequest(transactionContext, context.member.id));
}
