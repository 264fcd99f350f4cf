import { inspectionIdSchema, STAFF_ROLES } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = inspectionIdSchema;
export const allowedRoles = STAFF_ROLES;

export function deleteInspection(context, { aircraftId, inspectionId }) {
  return runTransaction(context, async (scope) => {
    const { inspections } = await readRecord(scope, 'aircraft', aircraftId);
    updateRecord(scope, 'aircraft', {
      id: aircraftId,
      inspections: inspections.filter(({ id }) => id !== inspectionId),
    });
    return { inspectionId };
  });
}
