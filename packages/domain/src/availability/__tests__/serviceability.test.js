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
import { INSPECTION_PRESETS } from '../../aircraft/inspections.js';
import { buildRecordLookup } from '../../booking/recordLookup.js';
import { INSPECTION_DEFAULTS } from '../../records/aircraft.js';
import { HOUR_MS } from '../../time/duration.js';
import { buildBusyIndex } from '../busyIndex.js';
import { findNextFreeTimes } from '../nextFree.js';
import { proposeReplacements } from '../replacements.js';

const HUNDRED_HOUR = { ...INSPECTION_DEFAULTS, ...INSPECTION_PRESETS.hundred_hour, isRequired: true };
const ONE_HOUR_LEFT = buildAircraft({ id: 'nearlyDue', inspections: [{ ...HUNDRED_HOUR, lastInspectionHours: 881 }] });
const THREE_HOURS_LEFT = buildAircraft({ id: 'soonDue', inspections: [{ ...HUNDRED_HOUR, lastInspectionHours: 883 }] });
const LAPSED_INSTRUCTOR = buildPilot({ id: 'lapsed', role: 'instructor', medicalExpiresAt: '2027-01-31' });
const CURRENT_INSTRUCTOR = buildPilot({ id: 'current', role: 'instructor' });

function proposeFor(field, { bookings = [buildBooking()], aircraftList = [], instructors = [] }) {
  const recordLookup = buildRecordLookup({
    aircraftList: [buildAircraft(), ...aircraftList],
    profiles: [buildPilot(), ...instructors],
    instructors,
    currencyDefinitions: [],
    organization: buildOrganization(),
  });
  const busyIndex = buildBusyIndex({ knownBookings: bookings, unavailabilities: [] });
  return proposeReplacements({ bookings, field, busyIndex, recordLookup }, buildContext());
}

describe('proposeReplacements', () => {
  it('prefers an instructor who is current', () => {
    expect(proposeFor('instructorId', { instructors: [LAPSED_INSTRUCTOR, CURRENT_INSTRUCTOR] })).toMatchObject([
      { replacementId: 'current', warning: null },
    ]);
  });

  it('flags an instructor whose medical has expired', () => {
    expect(proposeFor('instructorId', { instructors: [LAPSED_INSTRUCTOR] })).toMatchObject([
      { warning: { check: { code: 'instructor_medical_expired' } } },
    ]);
  });

  it('prefers an aircraft with enough hours to its inspection', () => {
    expect(proposeFor('aircraftId', { aircraftList: [ONE_HOUR_LEFT, buildAircraft({ id: 'spare' })] })).toMatchObject([
      { replacementId: 'spare', warning: null },
    ]);
  });

  it('flags the booking with which the proposals use up an inspection', () => {
    const bookings = [buildBooking(), buildBooking({ id: 'later', ...buildInterval('14:00', '16:00') })];

    expect(proposeFor('aircraftId', { bookings, aircraftList: [THREE_HOURS_LEFT] })).toMatchObject([
      { warning: null },
      { warning: { inspection: { label: '100-hour' } } },
    ]);
  });
});

it('suggests an overdue aircraft no earlier than an hour from now', () => {
  const search = {
    aircraftList: [buildAircraft({ openBookingId: 'flight', openFlightDueAt: buildInstant('08:00', TODAY) })],
    pilot: buildPilot(),
    instructors: [],
    durationMs: HOUR_MS,
    dates: [TODAY],
    maxCount: 1,
    currencyDefinitions: [],
    getBusyIndex: () => buildBusyIndex({ unavailabilities: [] }),
  };

  expect(findNextFreeTimes(search, buildContext({ now: buildInstant('08:41', TODAY) }))).toMatchObject([
    buildInterval('10:00', '11:00', TODAY),
  ]);
});
