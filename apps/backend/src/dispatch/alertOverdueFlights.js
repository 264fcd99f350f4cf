import { canFly, MINUTE_MS } from '@ramplight/domain';
import { iteratePages } from '../firestore/iteratePages.js';
import {
  loadOrganizationContext,
  omitTransaction,
  readRecord,
  runTransaction,
  updateRecord,
} from '../firestore/records.js';
import { readStaffIds, writeSafetyNotifications } from '../notifications/notifyStaff.js';
import { buildOverdueText } from '../text/notificationText.js';

const ALERT_DELAY_MS = 30 * MINUTE_MS;

function isAlertDue({ status, aircraftId, endAt, overdueAlertDueAt }, now) {
  return (
    status === 'checked_out' && Boolean(aircraftId) && endAt <= now - ALERT_DELAY_MS && overdueAlertDueAt !== endAt
  );
}

async function alertOverdueFlight(transactionContext, bookingId) {
  const booking = await readRecord(transactionContext, 'bookings', bookingId);
  if (!isAlertDue(booking, transactionContext.now)) {
    return;
  }
  const [aircraft, pilot, staffIds] = await Promise.all([
    readRecord(omitTransaction(transactionContext), 'aircraft', booking.aircraftId),
    readRecord(omitTransaction(transactionContext), 'memberProfiles', booking.memberId),
    readStaffIds(transactionContext),
  ]);
  updateRecord(transactionContext, 'bookings', { id: bookingId, overdueAlertDueAt: booking.endAt });
  if (canFly(aircraft)) {
    writeSafetyNotifications(transactionContext, [...booking.participantIds, ...staffIds], {
      ...buildOverdueText({ booking, aircraft, pilot }, transactionContext.organization),
      subjectId: booking.memberId,
      target: { type: 'booking', bookingId },
    });
  }
}

/** Tells everyone concerned, once for each due time, of a flight that is 30 minutes overdue. A later run catches up. */
export async function alertOverdueFlights(services) {
  const query = services.firestore
    .collectionGroup('bookings')
    .where('status', '==', 'checked_out')
    .where('endAt', '<=', services.now - ALERT_DELAY_MS);
  for await (const bookings of iteratePages(query)) {
    for (const { id, orgId } of bookings.filter((booking) => isAlertDue(booking, services.now))) {
      await runTransaction(await loadOrganizationContext(services, orgId), (transactionContext) =>
        alertOverdueFlight(transactionContext, id),
      );
    }
  }
}
