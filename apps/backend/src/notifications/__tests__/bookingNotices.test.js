import { listEmails } from '@ramplight/fakes/clients';
import { createScenario, listNotifications, setUpServices } from '../../../test/scenario.js';
import { sendNotificationEmail } from '../sendNotificationEmail.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

async function bookSeries() {
  const input = {
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval('10:00', '12:00'),
    weekIndexes: [0, 1, 2],
  };
  return (await school.callOperation(pilot, 'createSeries', input)).results.map(({ bookingId }) => bookingId);
}

function closeForWeather(bookingId, note) {
  const closure = { ...school.getInterval('08:00', '18:00'), scope: 'all_flights', shouldBlock: false, note };
  return school.callOperation(admin, 'closeForWeather', {
    ...closure,
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
}

it('sends one notification for a series', async () => {
  await bookSeries();

  expect(await listNotifications(school, instructor)).toMatchObject([{ title: '3 new bookings' }]);
});

it('sends one notification, with the reason, for the replacements of a request', async () => {
  const spare = await school.addAircraft({ registration: 'N734QD' });
  const replacements = (await bookSeries()).map((bookingId) => ({ bookingId, aircraftId: spare.id }));

  await school.callOperation(admin, 'applyReplacements', { replacements });

  expect(await listNotifications(school, pilot)).toMatchObject([
    { title: '3 bookings changed', body: expect.stringMatching(/N734QD · was N172SP\nReason: Maintenance\.$/) },
  ]);
});

it('names both resources of a reassignment', async () => {
  const bookingId = await school.addBooking(pilot, { aircraftId });
  const spare = await school.addAircraft({ registration: 'N734QD' });

  await school.callOperation(admin, 'reassignBooking', {
    bookingId,
    aircraftId: spare.id,
    instructorId: instructor.id,
  });

  expect(await listNotifications(school, pilot)).toMatchObject([
    {
      title: 'Aircraft and instructor changed',
      body: 'Thu, Mar 11, 10:00 AM – 12:00 PM · N734QD · was N172SP · now with Dana Ruiz',
    },
  ]);
});

it('names the aircraft and the reason of a cancellation', async () => {
  const bookingId = await school.addBooking(pilot, { aircraftId });

  await school.callOperation(admin, 'cancelBooking', { bookingId, reason: 'illness' });

  expect(await listNotifications(school, pilot)).toMatchObject([
    { body: 'Thu, Mar 11, 10:00 AM – 12:00 PM · N172SP\nReason: Illness.' },
  ]);
});

it('notifies nobody of a check-out or a check-in', async () => {
  await school.completeFlight(await school.addBooking(pilot, { aircraftId }));

  expect(await listNotifications(school, pilot)).toEqual([]);
});

it("e-mails a closure's note", async () => {
  await closeForWeather(await school.addBooking(pilot, { aircraftId }), 'Freezing fog');
  const [{ id: notificationId }] = await listNotifications(school, pilot);

  await sendNotificationEmail(school.context, { orgId: school.id, notificationId });

  expect(await listEmails(pilot.email)).toMatchObject([{ text: expect.stringContaining('“Freezing fog”') }]);
});

it("removes a deleted member's name from other members' notifications", async () => {
  await closeForWeather(await school.addBooking(pilot, { aircraftId }), 'Ask Dana Ruiz');
  await school.callOperation(instructor, 'requestDeletion');

  await school.callOperation(admin, 'completeDeletion', { memberId: instructor.id });

  expect(await listNotifications(school, pilot)).toMatchObject([{ body: expect.stringContaining('Ask [removed]') }]);
});

describe('a booking that is kept', () => {
  const setStatus = (status, affectedBookings) =>
    school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status }, affectedBookings });
  const listTitles = async () => (await listNotifications(school, pilot)).map(({ title }) => title).sort();

  it('gets one notification when its aircraft is grounded and one when it is back', async () => {
    await bookSeries();

    await setStatus('maintenance');
    await setStatus('available');

    expect(await listTitles()).toEqual(['N172SP is back in service', 'N172SP is out of service']);
  });

  it('gets a notification when its aircraft is retired', async () => {
    await setStatus('retired', { bookingIds: await bookSeries(), shouldCancel: false });

    expect(await listTitles()).toEqual(['N172SP has been retired']);
  });
});

it('names the student to the instructor', async () => {
  await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });

  expect(await listNotifications(school, instructor)).toMatchObject([{ body: expect.stringMatching(/^Maya Chen · /) }]);
});

it('leads the instructor of a lesson that a closure cancelled to the booking', async () => {
  const bookingId = await school.addBooking(instructor, {
    memberId: pilot.id,
    aircraftId,
    instructorId: instructor.id,
  });

  await closeForWeather(bookingId);

  expect(await listNotifications(school, instructor)).toMatchObject([{ target: { type: 'booking', bookingId } }]);
});
