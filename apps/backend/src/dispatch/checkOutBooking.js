import {
  assertEligible,
  assertReadingsPresent,
  checkOutSchema,
  DomainError,
  findAircraftDispatchError,
  getDepartingFlight,
  getLocalDate,
  INSTRUCTOR_AND_STAFF_ROLES,
  isOverridable,
  isStaff,
  OPEN_STATUSES,
} from '@ramplight/domain';
import { assertValidInstructor, readFlight } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { getCollection, queryRecords, updateRecord } from '../firestore/records.js';

export const inputSchema = checkOutSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

async function assertNoEarlierBooking(scope, { aircraftId, startAt }) {
  const query = getCollection(scope, 'bookings')
    .where('aircraftId', '==', aircraftId)
    .where('status', 'in', OPEN_STATUSES)
    .where('endAt', '>', scope.now)
    .where('endAt', '<=', startAt)
    .limit(1);
  const [earlierBooking] = await queryRecords(scope, query);
  if (earlierBooking) {
    throw new DomainError('earlier_booking_open', 'Another booking holds the aircraft first', { aircraftId });
  }
}

async function assertAircraftReady(scope, booking, aircraft) {
  const dispatchError = findAircraftDispatchError(aircraft, getLocalDate(scope.now, scope.organization.timezone));
  if (dispatchError) {
    throw dispatchError;
  }
  if (scope.now < booking.startAt) {
    await assertNoEarlierBooking(scope, booking);
  }
}

export function checkOutBooking(context, input) {
  return runBookingAction(context, 'checkOut', input, async (scope, booking) => {
    const flight = await readFlight(scope, getDepartingFlight(booking, scope.now));
    const { aircraft, eligibility } = flight;
    assertValidInstructor(flight);
    const canOverride = Boolean(input.overrideReason) && isStaff(scope.member) && isOverridable(eligibility);
    if (!canOverride) {
      assertEligible(eligibility);
    }

    const readings = aircraft ? { hobbsOut: input.hobbsOut, tachOut: input.tachOut } : {};
    assertReadingsPresent(readings);
    if (aircraft) {
      await assertAircraftReady(scope, booking, aircraft);
      updateRecord(scope, 'aircraft', { id: aircraft.id, openBookingId: booking.id });
    }
    if (scope.now < booking.startAt && !input.isEarlyConfirmed) {
      throw new DomainError('early_check_out_unconfirmed', 'Check-out before startAt requires isEarlyConfirmed', {
        startAt: booking.startAt,
      });
    }

    writeBookingChange(scope, {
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
