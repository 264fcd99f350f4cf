import {
  assertEligible,
  assertNoViolation,
  canOverrideDeparture,
  checkDeparture,
  DomainError,
  findAircraftDispatchError,
  findDepartureConflict,
  findInstructorViolation,
  getEarlyInterval,
  getLocalDate,
  getStartAfterCheckOut,
  HOUR_MS,
  isSelfDispatcher,
  LIMITS,
  listMeterFields,
  NO_BRIEFING,
  retimeBooking,
  ROLES,
  SLOT_MS,
} from '@ramplight/domain';
import { checkOutSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { readBookingRecords, readUnavailabilities } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { readSlotHolders, readTakenSlots } from '../bookings/slots.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { getCollection, queryRecords, updateRecord } from '../firestore/records.js';
import { buildOutReadingFields } from './outReadings.js';

export const inputSchema = checkOutSchema;
export const allowedRoles = ROLES;

/** Returns the bookings that hold the aircraft or a participant between now and the booked start. */
async function readEarlierBookings(transactionContext, booking) {
  if (booking.startAt - transactionContext.now > LIMITS.earlyCheckOutHours * HOUR_MS - SLOT_MS) {
    throw new DomainError('check_out_too_early', 'startAt is beyond earlyCheckOutHours', { startAt: booking.startAt });
  }
  const takenSlots = await readTakenSlots(
    transactionContext,
    [{ ...booking, ...NO_BRIEFING, ...getEarlyInterval(booking, transactionContext) }],
    booking,
  );
  return readSlotHolders(transactionContext, takenSlots);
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

async function assertSquawksRead(transactionContext, { aircraftId }, { readSquawkIds }) {
  const query = getCollection(transactionContext, 'squawks')
    .where('aircraftId', '==', aircraftId)
    .where('state', 'in', ['open', 'deferred']);
  const squawks = await queryRecords(transactionContext, query);
  if (squawks.some(({ id }) => !readSquawkIds.includes(id))) {
    throw new DomainError('squawks_unread', 'readSquawkIds lacks an unresolved squawk', { aircraftId });
  }
}

/** Returns the fields that change on the aircraft, or fails when it cannot leave at the readings of `input`. */
function buildAircraftCheckOut(context, { booking, aircraft }, input) {
  const dispatchError = findAircraftDispatchError(
    aircraft,
    getLocalDate(context.now, context.organization.timezone),
    input.tachOut,
  );
  if (dispatchError) {
    throw dispatchError;
  }
  return {
    ...buildOutReadingFields(context, { booking, aircraft }, input),
    openBookingId: booking.id,
    openFlightDueAt: booking.endAt,
  };
}

/** Starts a flight. An early one holds its aircraft and participants from now. */
export function checkOutBooking(context, input) {
  return runBookingAction(context, 'checkOut', input, async (transactionContext, booking) => {
    const { aircraft, recordLookup } = await readBookingRecords(transactionContext, booking);
    assertNoViolation(findInstructorViolation(booking, recordLookup));
    const eligibility = checkDeparture(booking, recordLookup, context);
    const isSelfDispatched = isSelfDispatcher(booking, context.member);
    const canOverride = Boolean(input.overrideReason) && canOverrideDeparture(eligibility, booking, context.member);
    if (!canOverride) {
      assertEligible(eligibility);
    }
    const aircraftFields = aircraft && buildAircraftCheckOut(context, { booking, aircraft }, input);
    const slotHolders = await readEarlierBookings(transactionContext, booking);
    const startAt = getStartAfterCheckOut(booking, slotHolders, context);
    await assertNotUnavailable(transactionContext, booking, recordLookup);
    if (isSelfDispatched) {
      await assertSquawksRead(transactionContext, booking, input);
    }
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
      slotHolders,
      after: {
        ...retimeBooking(booking, { startAt }),
        ...(aircraft && pick(input, listMeterFields(aircraft, 'Out'))),
        status: 'checked_out',
        isSelfDispatched,
        checkedOutAt: context.now,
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
