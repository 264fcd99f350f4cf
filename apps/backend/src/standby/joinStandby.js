import { assertBookableTime, joinStandbySchema, ROLES } from '@ramplight/domain';
import { readRecord, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = joinStandbySchema;
export const allowedRoles = ROLES;

/** Asks for a notification when the aircraft becomes free for the interval. Asking twice keeps one request. */
export function joinStandby(context, input) {
  assertBookableTime(input, context);
  return runTransaction(context, async (scope) => {
    await Promise.all([
      readRecord(scope, 'aircraft', input.aircraftId),
      readRecord(scope, 'instructors', input.instructorId),
    ]);
    const standbyId = `${scope.member.id}_${input.aircraftId}_${input.startAt}`;
    setRecord(scope, 'standbyRequests', { ...input, id: standbyId, memberId: scope.member.id });
    return { standbyId };
  });
}
