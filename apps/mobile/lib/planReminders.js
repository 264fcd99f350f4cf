import {
  addDaysToDate,
  buildReminderText,
  formatTime,
  formatTimeRange,
  getInstant,
  getParticipantInterval,
  HOUR_MS,
  isChannelEnabled,
  NO_EXPIRY,
  REMINDER_DAY_OFFSETS,
} from '@ramplight/domain';
import { upperFirst } from 'es-toolkit';
import { formatAircraftName } from './text/bookingText';
import { joinParts } from './text/commonText';

const FLIGHT_REMINDER_LEAD_HOURS = 2;
// Android can deliver a reminder this late, so it stays planned for that long, and names a time of day.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
const EXPIRY_REMINDER_LOCAL_MINUTE = 9 * 60;

function getFirstActivity({ briefingMinutes, aircraftId }) {
  if (briefingMinutes > 0) {
    return 'briefing';
  }
  return aircraftId ? 'flight' : 'lesson';
}

function listFlightReminders({ bookings, aircraftById, organization }) {
  return bookings
    .filter((booking) => booking.status === 'confirmed')
    .map((booking) => ({
      id: `booking:${booking.id}`,
      at: getParticipantInterval(booking).startAt - FLIGHT_REMINDER_LEAD_HOURS * HOUR_MS,
      title: `Your ${getFirstActivity(booking)} is at ${formatTime(getParticipantInterval(booking).startAt, organization.timezone)}`,
      body: upperFirst(
        joinParts(formatTimeRange(booking, organization.timezone), formatAircraftName(booking, aircraftById)),
      ),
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
    .filter(({ at }) => at > now - MAX_DELIVERY_DELAY_MS)
    .sort((first, second) => first.at - second.at);
}

/** Returns `reminders` by the phone's own clock, which is the one that fires them. */
export function toPhoneClock(reminders, clockOffsetMs) {
  return reminders.map((reminder) => ({ ...reminder, at: reminder.at - clockOffsetMs }));
}
