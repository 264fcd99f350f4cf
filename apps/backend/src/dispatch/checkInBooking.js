import {
  buildBillingBody,
  checkInSchema,
  DomainError,
  getEndAfterCheckIn,
  INSTRUCTOR_AND_STAFF_ROLES,
} from '@ramplight/domain';
import { buildDelivery } from '../billing/buildDelivery.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords } from '../currency/currencyRecords.js';
import { createRecord, readRecord, updateRecord } from '../firestore/records.js';
import { writeNewSquawk } from '../squawks/writeNewSquawk.js';
import { applyReadings } from './applyReadings.js';
import { writeFlightLandings } from './writeFlightLandings.js';

export const inputSchema = checkInSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Completes the booking, updates the meters, records the landings and queues the billing delivery in one commit. */
export function checkInBooking(context, input) {
  return runBookingAction(context, 'checkIn', input, async (transactionContext, booking) => {
    const { billingLinkEnabled, timezone } = transactionContext.organization;
    const after = {
      ...applyReadings(booking, input),
      status: 'completed',
      endAt: getEndAfterCheckIn(booking, transactionContext.now, timezone),
      completedAt: transactionContext.now,
      billingSyncState: billingLinkEnabled ? 'pending' : 'none',
    };
    const [member, aircraft, currencyRecords] = await Promise.all([
      readRecord(transactionContext, 'members', booking.memberId),
      readRecord(transactionContext, 'aircraft', booking.aircraftId),
      readCurrencyRecords(transactionContext, booking.memberId),
    ]);
    if (!member.billingAccountNo) {
      throw new DomainError('account_no_missing', 'Member has no billingAccountNo', { memberId: member.id });
    }

    if (aircraft) {
      updateRecord(transactionContext, 'aircraft', {
        id: aircraft.id,
        hobbs: after.hobbsIn,
        tach: after.tachIn,
        hobbsBookingId: booking.id,
        tachBookingId: booking.id,
        openBookingId: null,
      });
      writeFlightLandings(transactionContext, currencyRecords, after);
    }
    if (aircraft && input.squawk) {
      writeNewSquawk(transactionContext, aircraft, input.squawk);
    }
    if (billingLinkEnabled) {
      const body = buildBillingBody({ booking: after, member, aircraft });
      createRecord(transactionContext, 'billingDeliveries', buildDelivery(transactionContext, after, body));
    }
    writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'checked_in' } });
  });
}
