import {
  DomainError,
  INSTRUCTOR_AND_STAFF_ROLES,
  isSameAircraftType,
  isStaff,
  listEndorsementsOfType,
  requiresEndorsement,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { revokeEndorsementSchema } from '@ramplight/domain/schemas';
import { partition } from 'es-toolkit';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { findRecordsById, readRecord } from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildRevocationText } from '../text/notificationText.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = revokeEndorsementSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Returns the member's scheduled solo bookings that need an endorsement for the type. */
async function readDependentBookings(transactionContext, profile, aircraftType) {
  const bookings = (await readUpcomingBookings(transactionContext, { memberId: profile.id })).filter(
    ({ status, instructorId }) => SCHEDULED_STATUSES.includes(status) && !instructorId,
  );
  const aircraftById = await findRecordsById(
    transactionContext,
    'aircraft',
    bookings.map(({ aircraftId }) => aircraftId),
  );
  const isDependent = (aircraft) =>
    isSameAircraftType(aircraft.type, aircraftType) && requiresEndorsement(profile, aircraft);
  return bookings.filter(({ aircraftId }) => isDependent(aircraftById.get(aircraftId)));
}

/**
 * Also revokes the member's other endorsements for that type, since an earlier one may still be valid. The bookings that
 * need it stay, unless staff cancel them.
 */
export function revokeEndorsement(context, { endorsementId, affectedBookings }) {
  const { member, now, organization } = context;
  if (affectedBookings.shouldCancel && !isStaff(member)) {
    throw new DomainError('forbidden', 'Only staff can set shouldCancel', { role: member.role });
  }
  return commitWithCancellations(context, async (transactionContext) => {
    const { memberId, aircraftType, revokedAt } = await readRecord(transactionContext, 'endorsements', endorsementId);
    if (revokedAt) {
      return { endorsementId };
    }
    const records = await readCurrencyRecords(transactionContext, memberId);
    const bookings = await readDependentBookings(transactionContext, records.profile, aircraftType);
    assertBookingsReviewed(bookings, affectedBookings.bookingIds);
    const [cancelledBookings, keptBookings] = partition(bookings, () => affectedBookings.shouldCancel);
    queueOperatorCancellation(transactionContext, cancelledBookings, { reason: 'other' });

    const savedEndorsements = listEndorsementsOfType(records.endorsements, aircraftType)
      .filter((endorsement) => !endorsement.revokedAt)
      .map((endorsement) => ({ ...endorsement, revokedAt: now, revokedBy: member.id }));
    writeCurrencyChanges(transactionContext, records, { savedEndorsements });
    if (memberId !== member.id) {
      writeNotification(transactionContext, {
        memberId,
        category: 'bookingChange',
        ...buildRevocationText(aircraftType, keptBookings, organization.timezone),
        target: { type: 'currency' },
      });
    }
    return { endorsementId };
  });
}
