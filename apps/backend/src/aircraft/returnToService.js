import { aircraftIdSchema, STAFF_ROLES } from '@ramplight/domain';
import { runTransaction } from '../firestore/records.js';
import { writeReturnToService } from './writeReturnToService.js';

export const inputSchema = aircraftIdSchema;
export const allowedRoles = STAFF_ROLES;

export async function returnToService(context, { aircraftId }) {
  await runTransaction(context, (transactionContext) => writeReturnToService(transactionContext, aircraftId));
  return { aircraftId };
}
