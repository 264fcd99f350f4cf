import { STAFF_ROLES } from '@ramplight/domain';
import { aircraftIdSchema } from '@ramplight/domain/schemas';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { applyReturnToService } from './serviceStatus.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = aircraftIdSchema;
export const allowedRoles = STAFF_ROLES;
export const allowsMaintainers = true;

export function returnToService(context, { aircraftId }) {
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    await writeAircraftChange(transactionContext, {
      before: aircraft,
      after: await applyReturnToService(transactionContext, aircraft),
    });
    return { aircraftId };
  });
}
