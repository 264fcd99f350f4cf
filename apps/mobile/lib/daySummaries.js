import { BOOKING_DEFAULTS, listLocalDates } from '@ramplight/domain';
import { compact } from 'es-toolkit';

/** Returns the entries of a DaySummary, which can be null, as bookings with `isSummary`. An action needs the whole booking. */
export function listSummaryBookings(daySummary, timeZone) {
  return Object.entries(daySummary?.bookings ?? {}).map(([id, entry]) => ({
    ...BOOKING_DEFAULTS,
    ...entry,
    id,
    participantIds: compact([entry.memberId, entry.instructorId]),
    localDates: listLocalDates(entry, timeZone),
    isSummary: true,
  }));
}
