import { getLocalDate, getServiceState, isStaff, SCHEDULED_STATUSES } from '@ramplight/domain';
import { compact, uniq, without } from 'es-toolkit';
import { readUpcomingBookings } from '../bookings/affectedBookings.js';
import { createRecord, omitTransaction, setRecord } from '../firestore/records.js';
import { readStaffIds, writeSafetyNotifications } from '../notifications/notifyStaff.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildMaintenanceText, buildServiceChangeText } from '../text/userText.js';

/** Returns the aircraft in maintenance, unless it is retired. */
export function applyGrounding(aircraft) {
  return aircraft.status === 'available' ? { ...aircraft, status: 'maintenance' } : aircraft;
}

/** A maintainer sees no customers, so what their action does to `bookings` goes to staff. */
export async function notifyStaffOfMaintenance(transactionContext, aircraft, bookings) {
  const { member, organization } = transactionContext;
  if (!isStaff(member) && member.canMaintain && bookings.length > 0) {
    writeSafetyNotifications(transactionContext, await readStaffIds(transactionContext), {
      ...buildMaintenanceText(aircraft, bookings, organization.timezone),
      target: { type: 'aircraft', aircraftId: aircraft.id },
    });
  }
}

/** Tells the participants of `bookings` that their aircraft is in `serviceState`, or 'blocked'. */
export function notifyBookedMembers(transactionContext, { aircraft, serviceState, bookings }) {
  const { member, organization } = transactionContext;
  for (const memberId of without(uniq(bookings.flatMap(({ participantIds }) => participantIds)), member.id)) {
    const ownBookings = bookings.filter(({ participantIds }) => participantIds.includes(memberId));
    writeNotification(transactionContext, {
      memberId,
      category: 'bookingChange',
      ...buildServiceChangeText(aircraft, serviceState, ownBookings, organization.timezone),
      target: { type: 'booking', bookingId: ownBookings[0].id },
    });
  }
}

async function notifyOfServiceChange(transactionContext, aircraft, serviceState) {
  const upcomingBookings = await readUpcomingBookings(omitTransaction(transactionContext), { aircraftId: aircraft.id });
  const bookings = upcomingBookings.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
  notifyBookedMembers(transactionContext, { aircraft, serviceState, bookings });
  if (serviceState !== 'available') {
    await notifyStaffOfMaintenance(transactionContext, aircraft, bookings);
  }
}

/**
 * Writes an aircraft with `event`, { kind, details }, in its history. A change of status is an event too. A change in
 * whether it can fly notifies everyone who has it booked, unless `areBookingsCancelled`.
 */
export async function writeAircraftChange(transactionContext, { before, after, event, areBookingsCancelled = false }) {
  const { requestId, member, organization, now } = transactionContext;
  const statusEvent = after.status !== before.status && { kind: 'status_changed', details: { status: after.status } };
  setRecord(transactionContext, 'aircraft', after);
  for (const { kind, details } of compact([event, statusEvent])) {
    createRecord(transactionContext, 'aircraftEvents', {
      id: `${requestId}-${kind}`,
      aircraftId: after.id,
      actorId: member.id,
      at: now,
      kind,
      details,
    });
  }
  const [previousState, serviceState] = [before, after].map((aircraft) =>
    getServiceState(aircraft, getLocalDate(now, organization.timezone)),
  );
  if (serviceState !== previousState && !areBookingsCancelled) {
    await notifyOfServiceChange(transactionContext, after, serviceState);
  }
}
