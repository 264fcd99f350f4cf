import {
  assertNoViolation,
  findHoldViolation,
  findTimeLimitViolation,
  ROLES,
  STANDBY_REQUEST_DEFAULTS,
} from '@ramplight/domain';
import { joinStandbySchema } from '@ramplight/domain/schemas';
import { readRecord, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = joinStandbySchema;
export const allowedRoles = ROLES;

/** Asks for a notification when the aircraft becomes free for the interval. Asking twice keeps one request. */
export function joinStandby(context, input) {
  assertNoViolation(findHoldViolation({ memberId: context.member.id }, {}, context));
  assertNoViolation(findTimeLimitViolation(input, {}, context));
  return commitRequest(context, async (transactionContext) => {
    await Promise.all([
      readRecord(transactionContext, 'aircraft', input.aircraftId),
      readRecord(transactionContext, 'instructors', input.instructorId),
    ]);
    const standbyId = `${transactionContext.member.id}_${input.aircraftId}_${input.startAt}`;
    setRecord(transactionContext, 'standbyRequests', {
      ...STANDBY_REQUEST_DEFAULTS,
      ...input,
      id: standbyId,
      memberId: transactionContext.member.id,
    });
    return { standbyId };
  });
}
