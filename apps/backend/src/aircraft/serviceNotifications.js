import { isStaff, SCHEDULED_STATUSES } from '@ramplight/domain';
import { uniq, without } from 'es-toolkit';
import { readUpcomingBookings } from '../bookings/affectedBookings.js';
import { omitTransaction } from '../firestore/records.js';
import { readStaffIds, writeSafetyNotifications } from '../notifications/notifyStaff.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildMaintenanceText, buildServiceChangeText } from '../text/notificationText.js';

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

export async function notifyOfServiceChange(transactionContext, aircraft, serviceState) {
  const upcomingBookings = await readUpcomingBookings(omitTransaction(transactionContext), { aircraftId: aircraft.id });
  const bookings = upcomingBookings.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
  notifyBookedMembers(transactionContext, { aircraft, serviceState, bookings });
  if (serviceState !== 'available') {
    await notifyStaffOfMaintenance(transactionContext, aircraft, bookings);
  }
}
