import { SCHEDULED_STATUSES } from '@ramplight/domain';
import { compact, uniq, without } from 'es-toolkit';
import { readUpcomingBookings } from '../bookings/affectedBookings.js';
import { createRecord, omitTransaction, setRecord } from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildServiceChangeText } from '../text/userText.js';

/** Returns the aircraft in maintenance, unless it is retired. */
export function applyGrounding(aircraft) {
  return aircraft.status === 'available' ? { ...aircraft, status: 'maintenance' } : aircraft;
}

async function notifyOfServiceChange(transactionContext, aircraft) {
  const { member, organization } = transactionContext;
  const upcomingBookings = await readUpcomingBookings(omitTransaction(transactionContext), { aircraftId: aircraft.id });
  const bookings = upcomingBookings.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
  for (const memberId of without(uniq(bookings.flatMap(({ participantIds }) => participantIds)), member.id)) {
    const ownBookings = bookings.filter(({ participantIds }) => participantIds.includes(memberId));
    writeNotification(transactionContext, {
      memberId,
      category: 'bookingChange',
      ...buildServiceChangeText(aircraft, ownBookings, organization.timezone),
      target: { type: 'booking', bookingId: ownBookings[0].id },
    });
  }
}

/**
 * Writes an aircraft with `event`, { kind, details }, in its history. A change of status is an event too, and notifies
 * everyone who has the aircraft booked, unless `areBookingsCancelled`.
 */
export async function writeAircraftChange(transactionContext, { before, after, event, areBookingsCancelled = false }) {
  const { requestId, member, now } = transactionContext;
  const hasStatusChanged = after.status !== before.status;
  setRecord(transactionContext, 'aircraft', after);
  for (const { kind, details } of compact([
    event,
    hasStatusChanged && { kind: 'status_changed', details: { status: after.status } },
  ])) {
    createRecord(transactionContext, 'aircraftEvents', {
      id: `${requestId}-${kind}`,
      aircraftId: after.id,
      actorId: member.id,
      at: now,
      kind,
      details,
    });
  }
  if (hasStatusChanged && !areBookingsCancelled) {
    await notifyOfServiceChange(transactionContext, after);
  }
}
