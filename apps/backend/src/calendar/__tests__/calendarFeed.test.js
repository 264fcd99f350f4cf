import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, setUpServices } from '../../../test/scenario.js';
import { renderCalendarFeed } from '../renderCalendarFeed.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, bookingId, token;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });
  token = randomUUID();
  await school.callOperation(pilot, 'saveCalendarFeed', { token });
});

const renderFeed = (member = pilot) =>
  renderCalendarFeed(school.context, { orgId: school.id, memberId: member.id, token });
const setActive = (active) =>
  school.callOperation(admin, 'updateMember', {
    ...pilot,
    memberId: pilot.id,
    active,
    affectedBookings: { bookingIds: [bookingId], shouldCancel: false },
  });

async function listEvents(member) {
  const calendar = new ICAL.Component(ICAL.parse(await renderFeed(member)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

it("has an event in UTC under the booking's id", async () => {
  const [event] = await listEvents();

  expect([event.uid, event.summary, String(event.startDate), String(event.endDate)]).toEqual([
    bookingId,
    'Flight in N172SP with Dana Ruiz',
    '2027-03-11T15:00:00Z',
    '2027-03-11T17:00:00Z',
  ]);
});

it('raises the sequence of an event that moves', async () => {
  const [before] = await listEvents();

  await school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...school.getInterval('14:00', '16:00') });

  expect(await listEvents()).toMatchObject([{ uid: bookingId, sequence: before.sequence + 1 }]);
});

it("omits cancelled bookings and other members' bookings", async () => {
  await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' });
  await school.addBooking(await school.addPilot(), { aircraftId });

  expect(await listEvents()).toEqual([]);
});

it('keeps a note as text', async () => {
  const note = 'Bring; a, chart\nEND:VEVENT\nBEGIN:VEVENT';

  await school.callOperation(pilot, 'updateBookingDetails', { bookingId, note });

  expect(await listEvents()).toMatchObject([{ description: note }]);
});

it('does not name the student to someone who no longer instructs', async () => {
  await school.callOperation(instructor, 'saveCalendarFeed', { token });

  await school.callOperation(admin, 'updateMember', {
    ...instructor,
    memberId: instructor.id,
    role: 'pilot',
    affectedBookings: { bookingIds: [bookingId], shouldCancel: false },
  });

  expect(await listEvents(instructor)).toMatchObject([{ summary: 'Flight in N172SP' }]);
});

it('stores the token only as a hash', async () => {
  expect(JSON.stringify(await readAllDocuments(school))).not.toContain(token);
});

it("is not opened by another member's token", async () => {
  expect(await renderFeed(instructor)).toBeNull();
});

it.each([
  ['is replaced', () => school.callOperation(pilot, 'saveCalendarFeed', { token: randomUUID() })],
  ['is turned off', () => school.callOperation(pilot, 'saveCalendarFeed', { token: null })],
  ['has outlived a deactivation', () => setActive(false).then(() => setActive(true))],
])('ends for a token that %s', async (_, endFeed) => {
  await endFeed();

  expect(await renderFeed()).toBeNull();
});
