import { ADMIN_ROLES } from '@ramplight/domain';
import { sendUnsentFlightsSchema } from '@ramplight/domain/schemas';
import { compact, uniq } from 'es-toolkit';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { createRecord, findRecord, readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertBillingLinkEnabled, buildDelivery, readCurrentCharge } from './deliveries.js';

export const inputSchema = sendUnsentFlightsSchema;
export const allowedRoles = ADMIN_ROLES;

/** A flight without a FlightCharge takes the current account number and rate code. */
async function readUnsentFlight(transactionContext, bookingId) {
  const [booking, charge] = await Promise.all([
    readRecord(transactionContext, 'bookings', bookingId),
    findRecord(transactionContext, 'flightCharges', bookingId),
  ]);
  const isUnsent = booking.status === 'completed' && booking.billingSyncState === 'none';
  return isUnsent ? { booking, charge: charge ?? (await readCurrentCharge(transactionContext, booking)) } : null;
}

/** Queues flights that were checked in while the billing link was off. One that is no longer unsent is skipped. */
export function sendUnsentFlights(context, { bookingIds }) {
  assertBillingLinkEnabled(context);
  return commitRequest(context, async (transactionContext) => {
    const flights = compact(await Promise.all(uniq(bookingIds).map((id) => readUnsentFlight(transactionContext, id))));
    for (const { booking, charge } of flights) {
      createRecord(transactionContext, 'billingDeliveries', buildDelivery(context, booking, charge));
      await writeBookingChange(transactionContext, {
        before: booking,
        after: { ...booking, billingSyncState: 'pending' },
        event: { kind: 'billing_queued' },
      });
    }
    return { queuedCount: flights.length };
  });
}
