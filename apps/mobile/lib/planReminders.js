import {
  addDaysToDate,
  buildReminderText,
  formatTimeRange,
  getInstant,
  HOUR_MS,
  isChannelEnabled,
  NO_EXPIRY,
  REMINDER_DAY_OFFSETS,
} from '@ramplight/domain';
import { formatAircraftName } from './text/bookingText';

const FLIGHT_REMINDER_LEAD_HOURS = 2;
const EXPIRY_REMINDER_LOCAL_MINUTE = 9 * 60;

function listFlightReminders({ bookings, aircraftById, organization }) {
  return bookings
    .filter((booking) => booking.status === 'confirmed')
    .map((booking) => ({
      id: `booking:${booking.id}`,
      at: booking.startAt - FLIGHT_REMINDER_LEAD_HOURS * HOUR_MS,
      title: `Your ${booking.aircraftId ? 'flight' : 'lesson'} is in ${FLIGHT_REMINDER_LEAD_HOURS} hours`,
      body: `${formatTimeRange(booking, organization.timezone)} · ${formatAircraftName(booking, aircraftById)}`,
      target: { type: 'booking', bookingId: booking.id, orgId: organization.id },
    }));
}

function listExpiryReminders({ currencyStatuses, organization }) {
  return currencyStatuses
    .filter(({ expiresAt, isIncomplete }) => expiresAt !== null && expiresAt !== NO_EXPIRY && !isIncomplete)
    .flatMap((status) =>
      REMINDER_DAY_OFFSETS.map((dayOffset) => ({
        id: `${organization.id}:${status.key}:${dayOffset}`,
        at: getInstant(
          addDaysToDate(status.expiresAt, -dayOffset),
          EXPIRY_REMINDER_LOCAL_MINUTE,
          organization.timezone,
        ),
        ...buildReminderText({ ...status, daysRemaining: dayOffset }),
        target: { type: 'currency', orgId: organization.id },
      })),
    );
}

/** Returns the local notifications that should be pending for one organization, earliest first. */
export function planReminders({ preferences, now, ...sources }) {
  return [
    ...(isChannelEnabled(preferences, 'flightReminder', 'Device') ? listFlightReminders(sources) : []),
    ...(isChannelEnabled(preferences, 'currency', 'Device') ? listExpiryReminders(sources) : []),
  ]
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at - second.at);
}
