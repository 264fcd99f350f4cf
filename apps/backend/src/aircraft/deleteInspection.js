import { STAFF_ROLES } from '@ramplight/domain';
import { inspectionIdSchema } from '@ramplight/domain/schemas';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = inspectionIdSchema;
export const allowedRoles = STAFF_ROLES;
export const allowsMaintainers = true;

export function deleteInspection(context, { aircraftId, inspectionId }) {
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    const inspections = aircraft.inspections.filter(({ id }) => id !== inspectionId);
    await writeAircraftChange(transactionContext, { before: aircraft, after: { ...aircraft, inspections } });
    return { inspectionId };
  });
}
