import { getNextSlotStart, getSlotStart, PLACEMENT_FIELDS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { getDefaultDuration } from './bookingDrafts';

/** How many days back "Need attention" looks for bookings that were neither flown nor cancelled. */
export const LEFT_OPEN_DAY_COUNT = 7;

/** Returns the readings that a past flight in `aircraft` most likely had: those around a Hobbs gap, or else from the meters on. */
export function getLikelyReadings(aircraft, gap) {
  const from = gap?.from ?? aircraft;
  return {
    hobbsOut: from?.hobbs ?? null,
    tachOut: from?.tach ?? null,
    hobbsIn: gap?.to.hobbs ?? null,
    tachIn: gap?.to.tach ?? null,
  };
}

/** Returns the values with which the form opens for `booking`, for the `gap` of `aircraft`, or for a flight that has just ended. */
export function buildPastFlightValues({ booking, aircraft, gap }, { organization, now }) {
  const endAt = getSlotStart(gap?.at ?? now, organization.timezone);
  const placement = booking
    ? {
        ...pick(booking, ['memberId', ...PLACEMENT_FIELDS]),
        endAt: Math.min(booking.endAt, getNextSlotStart(now, organization.timezone)),
      }
    : {
        memberId: null,
        aircraftId: aircraft?.id ?? null,
        instructorId: null,
        startAt: endAt - getDefaultDuration(organization),
        endAt,
      };

  return {
    ...placement,
    ...getLikelyReadings(aircraft, gap ?? aircraft?.hobbsGaps.find(({ at }) => at > placement.startAt)),
    fuelGal: null,
    instructorTime: null,
    dayLandingCount: 1,
    nightLandingCount: 0,
  };
}
