import { summarizeCurrency } from '../src/currency/summary.js';
import { AIRCRAFT_DEFAULTS } from '../src/records/aircraft.js';
import { UNAVAILABILITY_DEFAULTS } from '../src/records/availability.js';
import { BOOKING_DEFAULTS } from '../src/records/booking.js';
import { ORGANIZATION_DEFAULTS } from '../src/records/organization.js';
import { getInstant } from '../src/time/timeZone.js';

export const TIME_ZONE = 'America/New_York';
export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

/** Returns the instant of a wall time such as '10:30' in TIME_ZONE. */
export function buildInstant(wallTime, date = TOMORROW) {
  const [hour, minute] = wallTime.split(':').map(Number);
  return getInstant(date, hour * 60 + minute, TIME_ZONE);
}

export function buildInterval(startTime, endTime, date = TOMORROW) {
  return { startAt: buildInstant(startTime, date), endAt: buildInstant(endTime, date) };
}

export function buildOrganization(fields) {
  return { ...ORGANIZATION_DEFAULTS, timezone: TIME_ZONE, ...fields };
}

export function buildLandingEntry(fields) {
  return {
    date: '2027-03-01',
    aircraftClass: 'asel',
    hasTailwheel: false,
    dayLandingCount: 0,
    nightLandingCount: 0,
    ...fields,
  };
}

/** Returns a member profile that is current on TODAY. Fields that are not the profile's own go into `currency`. */
export function buildPilot({ id = 'pilot', role = 'pilot', active = true, canInstruct = false, ...currency } = {}) {
  return {
    id,
    role,
    active,
    canInstruct,
    currency: {
      ...summarizeCurrency(),
      medicalClass: 'third',
      medicalExpiresAt: '2029-01-31',
      flightReviewDate: '2026-12-01',
      landingEntries: [buildLandingEntry({ nightLandingCount: 3 })],
      ...currency,
    },
  };
}

export function buildAircraft(fields) {
  return {
    id: 'aircraft',
    registration: 'N172SP',
    type: 'Cessna 172',
    rateCode: 'C172-WET',
    status: 'available',
    hobbs: 1200,
    tach: 980,
    ...AIRCRAFT_DEFAULTS,
    aircraftClass: 'asel',
    ...fields,
  };
}

export function buildBooking(fields) {
  const booking = {
    ...BOOKING_DEFAULTS,
    id: 'booking',
    memberId: 'pilot',
    aircraftId: 'aircraft',
    ...buildInterval('10:00', '12:00'),
    status: 'confirmed',
    ...fields,
  };
  return { ...booking, participantIds: [booking.memberId, booking.instructorId].filter(Boolean) };
}

export function buildUnavailability(fields) {
  return {
    ...UNAVAILABILITY_DEFAULTS,
    id: 'block',
    resourceId: 'aircraft',
    ...buildInterval('13:00', '15:00'),

    ...fields,
  };
}

/** Returns the { organization, member, now } that rules take: a pilot at 09:00 on TODAY. */
export function buildContext(fields) {
  return { organization: buildOrganization(), member: buildPilot(), now: buildInstant('09:00', TODAY), ...fields };
}
