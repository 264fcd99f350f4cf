import { DomainError, isInstructorOrStaff, reportSquawkSchema, ROLES } from '@ramplight/domain';
import { findRecord, readRecord, runTransaction } from '../firestore/records.js';
import { writeNewSquawk } from './writeNewSquawk.js';

export const inputSchema = reportSquawkSchema;
export const allowedRoles = ROLES;

export function reportSquawk(context, input) {
  if (input.isGrounding && !isInstructorOrStaff(context.member)) {
    throw new DomainError('forbidden', 'Only instructors and staff can set isGrounding', { role: context.member.role });
  }
  return runTransaction(context, async (scope) => {
    if (!(await findRecord(scope, 'squawks', scope.requestId))) {
      writeNewSquawk(scope, await readRecord(scope, 'aircraft', input.aircraftId), input);
    }
    return { squawkId: scope.requestId };
  });
}
