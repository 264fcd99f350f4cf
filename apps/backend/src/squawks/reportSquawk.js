import { DomainError, isInstructorOrStaff, reportSquawkSchema, ROLES } from '@ramplight/domain';
import { applyGrounding, writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeNewSquawk } from './writeNewSquawk.js';

export const inputSchema = reportSquawkSchema;
export const allowedRoles = ROLES;

export function reportSquawk(context, input) {
  if (input.isGrounding && !isInstructorOrStaff(context.member)) {
    throw new DomainError('forbidden', 'Only instructors and staff can set isGrounding', { role: context.member.role });
  }
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', input.aircraftId);
    writeNewSquawk(transactionContext, aircraft.id, input);
    if (input.isGrounding) {
      await writeAircraftChange(transactionContext, { before: aircraft, after: applyGrounding(aircraft) });
    }
    return { squawkId: transactionContext.requestId };
  });
}
