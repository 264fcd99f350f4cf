import { aircraftIdSchema, STAFF_ROLES } from '@ramplight/domain';
import { commitRequest } from '../requests/receipts.js';
import { writeReturnToService } from './writeReturnToService.js';

export const inputSchema = aircraftIdSchema;
export const allowedRoles = STAFF_ROLES;

export function returnToService(context, { aircraftId }) {
  return commitRequest(context, async (transactionContext) => {
    await writeReturnToService(transactionContext, aircraftId);
    return { aircraftId };
  });
}
