import {
  buildAircraft,
  buildBooking,
  buildContext,
  buildInstant,
  buildInterval,
  buildOrganization,
  buildPilot,
  TODAY,
} from '../../../test/builders.js';
import { buildBusyIndex } from '../../availability/busyIndex.js';
import { buildRecordLookup } from '../recordLookup.js';
import { findBookingViolation, findStandbyViolation } from '../violations.js';

const INSTRUCTOR = buildPilot({ id: 'instructor', role: 'instructor' });

function buildLookup(pilot = buildPilot()) {
  return buildRecordLookup({
    aircraftList: [buildAircraft()],
    profiles: [pilot, INSTRUCTOR],
    instructors: [INSTRUCTOR],
    currencyDefinitions: [],
    organization: buildOrganization(),
  });
}

function findViolationCode(draft, { knownBookings = [], storedBooking, pilot } = {}) {
  const recordLookup = buildLookup(pilot);
  const busyIndex = buildBusyIndex({ knownBookings, unavailabilities: [] });
  return findBookingViolation(draft, { recordLookup, busyIndex, storedBooking }, buildContext())?.code ?? null;
}

describe('findBookingViolation', () => {
  it('accepts a free time for a current pilot', () => {
    expect(findViolationCode(buildBooking())).toBeNull();
  });

  it('refuses an instructor as their own instructor', () => {
    expect(findViolationCode(buildBooking({ memberId: 'instructor', instructorId: 'instructor' }))).toBe(
      'invalid_instructor',
    );
  });

  it("checks the instructor before that member's bookings", () => {
    const knownBookings = [buildBooking({ id: 'other', memberId: 'otherPilot', aircraftId: 'otherAircraft' })];

    expect(findViolationCode(buildBooking({ instructorId: 'otherPilot' }), { knownBookings })).toBe(
      'invalid_instructor',
    );
  });

  it('checks conflicts before a pilot is chosen', () => {
    const knownBookings = [buildBooking({ id: 'other' })];

    expect(findViolationCode(buildBooking({ memberId: null }), { knownBookings })).toBe('slot_taken');
  });

  it('does not check the time limits of a booking that keeps its times', () => {
    const storedBooking = buildBooking(buildInterval('08:00', '10:00', TODAY));

    expect(findViolationCode({ ...storedBooking, instructorId: 'instructor' }, { storedBooking })).toBeNull();
  });

  it('does not check the eligibility of an extension', () => {
    const storedBooking = buildBooking({ status: 'checked_out' });
    const pilot = buildPilot({ medicalExpiresAt: TODAY });

    expect(findViolationCode({ ...storedBooking, endAt: buildInstant('13:00') }, { storedBooking, pilot })).toBeNull();
  });
});

describe('findStandbyViolation, for a pilot whose one booking reaches the limit', () => {
  function findStandbyCode(bookedInterval) {
    const facts = { recordLookup: buildLookup(), pilotBookings: [buildBooking({ id: 'other', ...bookedInterval })] };
    const context = buildContext({ organization: buildOrganization({ maxSoloBookings: 1 }) });
    return findStandbyViolation(buildBooking(buildInterval('10:00', '12:00')), facts, context)?.code ?? null;
  }

  it('returns the limit when that booking is at another time', () => {
    expect(findStandbyCode(buildInterval('14:00', '16:00'))).toBe('booking_limit');
  });

  it('returns null when that booking overlaps the standby time', () => {
    expect(findStandbyCode(buildInterval('11:00', '13:00'))).toBeNull();
  });
});
