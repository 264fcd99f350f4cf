import { buildBooking, buildOrganization } from '../../../test/builders.js';
import { summarizeEntries, toReportEntry } from '../report.js';

const AIRCRAFT_BY_ID = new Map([
  ['aircraft', { aircraftClass: 'asel' }],
  ['simulator', { aircraftClass: 'simulator' }],
]);

function summarizeBookings(fieldsList) {
  const entries = fieldsList.map((fields) =>
    toReportEntry(buildBooking({ localDates: ['2027-03-11'], ...fields }), AIRCRAFT_BY_ID),
  );
  const organization = buildOrganization({ timezone: 'UTC', openingMinute: 480, closingMinute: 1080 });
  return summarizeEntries(entries, { firstDate: '2027-03-11', lastDate: '2027-03-12' }, organization);
}

const FLIGHT = { status: 'completed', hobbsOut: 1200, hobbsIn: 1201.1 };
const GROUND_LESSON = { status: 'completed', aircraftId: null, instructorId: 'instructor', instructorTime: 2 };

it('counts neither ground lessons nor simulator time as flights', () => {
  expect(summarizeBookings([FLIGHT, { ...FLIGHT, aircraftId: 'simulator' }, GROUND_LESSON])).toMatchObject({
    flightCount: 1,
    hobbsTime: 1.1,
    simulatorHours: 1.1,
    groundLessonCount: 1,
  });
});

it("splits an instructor's hours into flight and ground", () => {
  const lesson = { ...FLIGHT, instructorId: 'instructor', instructorTime: 1.6, groundTime: 0.5 };

  expect(summarizeBookings([lesson, GROUND_LESSON]).instructors).toEqual([
    { id: 'instructor', lessonCount: 2, flightHours: 1.1, groundHours: 2.5, hours: 3.6 },
  ]);
});

it('gives the share of the opening hours that an aircraft is booked', () => {
  const earlyFlight = { startAt: Date.parse('2027-03-11T06:00Z'), endAt: Date.parse('2027-03-11T12:00Z') };

  expect(summarizeBookings([earlyFlight, { ...earlyFlight, status: 'cancelled' }]).aircraft).toMatchObject([
    { bookedShare: 4 / 20 },
  ]);
});

it('counts cancellations and no-shows', () => {
  const report = summarizeBookings([
    { status: 'cancelled', cancelReason: 'illness', lateCancel: true },
    { status: 'cancelled', cancelReason: 'weather', lateCancel: true, lateCancelWaived: true },
    { status: 'cancelled', cancelReason: 'weather' },
    { status: 'no_show' },
  ]);

  expect(report).toMatchObject({
    reasons: [
      { id: 'weather', count: 2 },
      { id: 'illness', count: 1 },
    ],
    lateness: { lateCancelCount: 2, waivedCount: 1, noShowCount: 1 },
  });
});

it('ranks people by what is not waived, since a closure is late too', () => {
  const closedFlight = { memberId: 'grounded', status: 'cancelled', lateCancel: true, lateCancelWaived: true };

  expect(
    summarizeBookings([closedFlight, closedFlight, { memberId: 'absent', status: 'no_show' }]).people,
  ).toMatchObject([
    { id: 'absent', unwaivedCount: 1 },
    { id: 'grounded', unwaivedCount: 0 },
  ]);
});
