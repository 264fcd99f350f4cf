import { canGroundAircraft, DomainError, SQUAWK_DEFAULTS } from '@ramplight/domain';
import { applyGrounding } from '../aircraft/serviceStatus.js';
import { createRecord } from '../firestore/records.js';
import { readStaffIds, writeSafetyNotifications } from '../notifications/notifyStaff.js';
import { buildUnsafeSquawkText } from '../text/notificationText.js';

/** `booking` is the flight that the squawk is reported with, if any. */
export function assertSquawkAllowed(member, { isGrounding, isUnsafe }, booking) {
  const canMarkUnsafe = member.canSelfDispatch || canGroundAircraft(member) || booking?.isSelfDispatched;
  if ((isGrounding && !canGroundAircraft(member)) || (isUnsafe && !canMarkUnsafe)) {
    throw new DomainError('forbidden', 'Caller cannot set isGrounding or isUnsafe', { role: member.role });
  }
}

/** Writes a squawk under the request id, and returns its aircraft as the squawk leaves it. */
export async function writeNewSquawk(transactionContext, aircraft, { description, isGrounding, isUnsafe }) {
  const { requestId, member, now } = transactionContext;
  const squawk = {
    ...SQUAWK_DEFAULTS,
    id: requestId,
    aircraftId: aircraft.id,
    description,
    isGrounding,
    isUnsafe,
    reportedBy: member.id,
    reportedAt: now,
    updatedAt: now,
  };
  createRecord(transactionContext, 'squawks', squawk);
  if (isGrounding || !isUnsafe) {
    return isGrounding ? applyGrounding(aircraft) : aircraft;
  }
  writeSafetyNotifications(transactionContext, await readStaffIds(transactionContext, { includesMaintainers: true }), {
    ...buildUnsafeSquawkText(aircraft, squawk),
    target: { type: 'aircraft', aircraftId: aircraft.id },
  });
  return { ...aircraft, unsafeSquawkIds: [...aircraft.unsafeSquawkIds, squawk.id] };
}
