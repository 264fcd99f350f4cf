import { inspectionIdSchema, STAFF_ROLES } from '@ramplight/domain';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = inspectionIdSchema;
export const allowedRoles = STAFF_ROLES;

export function deleteInspection(context, { aircraftId, inspectionId }) {
  return commitRequest(context, async (transactionContext) => {
    const { inspections } = await readRecord(transactionContext, 'aircraft', aircraftId);
    updateRecord(transactionContext, 'aircraft', {
      id: aircraftId,
      inspections: inspections.filter(({ id }) => id !== inspectionId),
    });
    return { inspectionId };
  });
}
