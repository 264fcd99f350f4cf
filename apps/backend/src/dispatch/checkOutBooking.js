import {
  assertEligible,
  assertNoViolation,
  assertReadingsPresent,
  checkBookingEligibility,
  checkOutSchema,
  DomainError,
  findAircraftDispatchError,
  findInstructorViolation,
  getDepartingFlight,
  getLocalDate,
  INSTRUCTOR_AND_STAFF_ROLES,
  isOverridable,
  isStaff,
  OPEN_STATUSES,
} from '@ramplight/domain';
import { readBookingRecords } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { getCollection, queryRecords, updateRecord } from '../firestore/records.js';

export const inputSchema = checkOutSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

async function assertNoEarlierBooking(transactionContext, { aircraftId, startAt }) {
  const query = getCollection(transactionContext, 'bookings')
    .where('aircraftId', '==', aircraftId)
    .where('status', 'in', OPEN_STATUSES)
    .where('endAt', '>', transactionContext.now)
    .where('endAt', '<=', startAt)
    .limit(1);
  const [earlierBooking] = await queryRecords(transactionContext, query);
  if (earlierBooking) {
    throw new DomainError('earlier_booking_open', 'Another booking holds the aircraft first', { aircraftId });
  }
}

async function assertAircraftReady(transactionContext, booking, aircraft) {
  const dispatchError = findAircraftDispatchError(
    aircraft,
    getLocalDate(transactionContext.now, transactionContext.organization.timezone),
  );
  if (dispatchError) {
    throw dispatchError;
  }
  if (transactionContext.now < booking.startAt) {
    await assertNoEarlierBooking(transactionContext, booking);
  }
}

export function checkOutBooking(context, input) {
  return runBookingAction(context, 'checkOut', input, async (transactionContext, booking) => {
    const { aircraft, recordLookup } = await readBookingRecords(transactionContext, booking);
    assertNoViolation(findInstructorViolation(booking, recordLookup));
    const eligibility = checkBookingEligibility(getDepartingFlight(booking, context.now), recordLookup);
    const canOverride =
      Boolean(input.overrideReason) && isStaff(transactionContext.member) && isOverridable(eligibility);
    if (!canOverride) {
      assertEligible(eligibility);
    }

    const readings = aircraft ? { hobbsOut: input.hobbsOut, tachOut: input.tachOut } : {};
    assertReadingsPresent(readings);
    if (aircraft) {
      await assertAircraftReady(transactionContext, booking, aircraft);
      updateRecord(transactionContext, 'aircraft', { id: aircraft.id, openBookingId: booking.id });
    }
    if (transactionContext.now < booking.startAt && !input.isEarlyConfirmed) {
      throw new DomainError('early_check_out_unconfirmed', 'Check-out before startAt requires isEarlyConfirmed', {
        startAt: booking.startAt,
      });
    }

    writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, ...readings, status: 'checked_out' },
      event: {
        kind: 'checked_out',
        note: eligibility.isEligible ? null : input.overrideReason,
        details: { overriddenCodes: eligibility.failureCodes },
      },
    });
  });
}
