import {
  assertDecreasesConfirmed,
  assertEligible,
  assertNoViolation,
  assertReadingsPresent,
  checkBookingEligibility,
  checkOutSchema,
  DomainError,
  findAircraftDispatchError,
  findDepartureConflict,
  findInstructorViolation,
  getDepartingFlight,
  getEarlyInterval,
  getLocalDate,
  getStartAfterCheckOut,
  HOUR_MS,
  INSTRUCTOR_AND_STAFF_ROLES,
  isHoldingSlots,
  isOverridable,
  isStaff,
  LIMITS,
  listMeterDecreases,
  listMeterFields,
  SLOT_MS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { readBookingRecords, readUnavailabilities } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { readTakenSlots } from '../bookings/slots.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { findRecordsById, updateRecord } from '../firestore/records.js';

export const inputSchema = checkOutSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Returns the bookings that hold the aircraft or a participant between now and the booked start. */
async function readEarlierBookings(transactionContext, booking) {
  if (booking.startAt - transactionContext.now > LIMITS.earlyCheckOutHours * HOUR_MS - SLOT_MS) {
    throw new DomainError('check_out_too_early', 'startAt is beyond earlyCheckOutHours', { startAt: booking.startAt });
  }
  const takenSlots = await readTakenSlots(
    transactionContext,
    [{ ...booking, ...getEarlyInterval(booking, transactionContext) }],
    booking,
  );
  const bookingsById = await findRecordsById(
    transactionContext,
    'bookings',
    takenSlots.map(({ bookingId }) => bookingId),
  );
  return [...bookingsById.values()].filter(isHoldingSlots);
}

async function assertNotUnavailable(transactionContext, booking, { aircraftById }) {
  const unavailabilities = await readUnavailabilities(transactionContext, {
    ...booking,
    startAt: transactionContext.now,
  });
  const error = findDepartureConflict(booking, { unavailabilities, aircraftById }, transactionContext);
  if (error) {
    throw error;
  }
}

/** Returns the fields that change on the aircraft, or fails when it cannot leave at the readings of `input`. */
function buildAircraftCheckOut({ now, organization }, { booking, aircraft }, input) {
  const { hobbsOut, tachOut } = input;
  assertReadingsPresent(pick(input, listMeterFields(aircraft, 'Out')));
  const dispatchError = findAircraftDispatchError(aircraft, getLocalDate(now, organization.timezone), tachOut);
  if (dispatchError) {
    throw dispatchError;
  }
  const decreases = listMeterDecreases(aircraft, { hobbs: hobbsOut, tach: tachOut }, booking.id);
  assertDecreasesConfirmed(decreases, input);
  return {
    id: aircraft.id,
    openBookingId: booking.id,
    openFlightDueAt: booking.endAt,
    meterDecreases: [...aircraft.meterDecreases, ...decreases],
  };
}

/** Starts a flight. An early one holds its aircraft and participants from now. */
export function checkOutBooking(context, input) {
  return runBookingAction(context, 'checkOut', input, async (transactionContext, booking) => {
    const { aircraft, recordLookup } = await readBookingRecords(transactionContext, booking);
    assertNoViolation(findInstructorViolation(booking, recordLookup));
    const eligibility = checkBookingEligibility(getDepartingFlight(booking, context.now), recordLookup);
    const canOverride = Boolean(input.overrideReason) && isStaff(context.member) && isOverridable(eligibility);
    if (!canOverride) {
      assertEligible(eligibility);
    }
    const aircraftFields = aircraft && buildAircraftCheckOut(context, { booking, aircraft }, input);
    const startAt = getStartAfterCheckOut(booking, await readEarlierBookings(transactionContext, booking), context);
    await assertNotUnavailable(transactionContext, booking, recordLookup);
    if (context.now < booking.startAt && !input.isEarlyConfirmed) {
      throw new DomainError('early_check_out_unconfirmed', 'Check-out before startAt requires isEarlyConfirmed', {
        startAt: booking.startAt,
      });
    }
    if (aircraft) {
      updateRecord(transactionContext, 'aircraft', aircraftFields);
    }
    await writeBookingChange(transactionContext, {
      before: booking,
      after: {
        ...booking,
        ...(aircraft && pick(input, listMeterFields(aircraft, 'Out'))),
        status: 'checked_out',
        startAt,
        bookedStartAt: booking.startAt,
        bookedEndAt: booking.endAt,
      },
      event: {
        kind: 'checked_out',
        note: eligibility.isEligible ? null : input.overrideReason,
        details: { overriddenCodes: eligibility.failureCodes },
      },
    });
  });
}
