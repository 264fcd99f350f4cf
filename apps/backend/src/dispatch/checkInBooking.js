import { randomUUID } from 'node:crypto';
import {
  addFlownType,
  buildFlightCharge,
  checkInSchema,
  getBookedInterval,
  getEndAfterCheckIn,
  INSTRUCTOR_AND_STAFF_ROLES,
} from '@ramplight/domain';
import { applyGrounding, writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { buildDelivery } from '../billing/deliveries.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords, writeCurrencyChanges } from '../currency/currencyRecords.js';
import { buildLandingChanges, getFlownDate, writeFlownType } from '../currency/flightLandings.js';
import { createRecord, readRecord } from '../firestore/records.js';
import { writeNewSquawk } from '../squawks/writeNewSquawk.js';
import { applyReadings } from './applyReadings.js';

export const inputSchema = checkInSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Completes the booking, updates the meters, records the landings and queues the billing delivery in one commit. */
export function checkInBooking(context, input) {
  return runBookingAction(context, 'checkIn', input, async (transactionContext, booking) => {
    const { billingLinkEnabled, timezone } = transactionContext.organization;
    const [member, aircraft, instructor, currencyRecords] = await Promise.all([
      readRecord(transactionContext, 'members', booking.memberId),
      readRecord(transactionContext, 'aircraft', booking.aircraftId),
      readRecord(transactionContext, 'memberProfiles', booking.instructorId),
      readCurrencyRecords(transactionContext, booking.memberId),
    ]);
    const after = {
      ...applyReadings(booking, aircraft, input),
      landingEntryId: randomUUID(),
      status: 'completed',
      endAt: getEndAfterCheckIn(booking, transactionContext.now, timezone),
      bookedEndAt: getBookedInterval(booking).endAt,
      completedAt: transactionContext.now,
      billingSyncState: billingLinkEnabled ? 'pending' : 'none',
    };
    const charge = buildFlightCharge(member, aircraft);
    if (aircraft) {
      const returnedAircraft = {
        ...aircraft,
        hobbs: after.hobbsIn,
        tach: after.tachIn ?? aircraft.tach,
        hobbsBookingId: booking.id,
        tachBookingId: booking.id,
        openBookingId: null,
        openFlightDueAt: null,
      };
      if (input.squawk) {
        writeNewSquawk(transactionContext, aircraft.id, input.squawk);
      }
      await writeAircraftChange(transactionContext, {
        before: aircraft,
        after: input.squawk?.isGrounding ? applyGrounding(returnedAircraft) : returnedAircraft,
      });
      const flownType = { aircraftType: aircraft.type, date: getFlownDate(after, timezone) };
      writeCurrencyChanges(transactionContext, currencyRecords, {
        ...buildLandingChanges(transactionContext, after, aircraft),
        flownTypes: addFlownType(currencyRecords.profile.currency.flownTypes, flownType),
      });
      writeFlownType(transactionContext, instructor, flownType);
    }
    createRecord(transactionContext, 'flightCharges', { id: booking.id, ...charge });
    if (billingLinkEnabled) {
      createRecord(transactionContext, 'billingDeliveries', buildDelivery(transactionContext, after, charge));
    }
    await writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'checked_in' } });
  });
}
