import { addBookingFromNow } from '../support/morningSchool.js';
import { expect, expectAccessible, PASSWORD, test } from './fixtures.js';
import { formatDate } from '@ramplight/domain';

async function addStudentWithLesson(school, { aircraft, instructor }) {
  const student = await school.addPilot({ role: 'student', fullName: 'Lee Kim', password: PASSWORD });
  await school.completeFlight(
    await addBookingFromNow(school, student, { aircraftId: aircraft.id, instructorId: instructor.id, hourOffset: -48 }),
  );
  return student;
}

async function openWeek(app, member) {
  await app.signIn(member);
  await app.tapButton('Book a flight');
  await app.tapTab('Week');
}

test('week view: a student sees a week with their instructor in 2 taps, and has booked in 4', async ({
  app,
  school,
  aircraft,
  instructor,
}) => {
  await openWeek(app, await addStudentWithLesson(school, { aircraft, instructor }));
  await expect(app.getButton('Instructor: D. Ortiz')).toBeVisible();
  await expectAccessible(app);

  await app.tapButton(`Start ${formatDate(school.getDate(3))}, 7:00 AM`);
  await app.tapButton('Book flight');

  await expect(app.getText('Booked and confirmed')).toBeVisible();
  expect(await school.listRecords('bookings')).toContainEqual(
    expect.objectContaining({ instructorId: instructor.id, ...school.getInterval('07:00', '09:00', 3) }),
  );
});

test('week view: a day without a time says why and offers another instructor', async ({
  app,
  school,
  aircraft,
  instructor,
}) => {
  await school.addPilot({ role: 'instructor', fullName: 'Kai Moore' });
  await school.callOperation(instructor, 'saveUnavailability', {
    memberId: instructor.id,
    ...school.getInterval('06:00', '20:00', 2),
  });
  await openWeek(app, await addStudentWithLesson(school, { aircraft, instructor }));
  await expect(app.getText('Dana is away.')).toBeVisible();

  await app.tapButton('Kai has 21 times');
  await app.tapButton(`Start ${formatDate(school.getDate(2))}, 7:00 AM`);

  await expect(app.getButton('Instructor: Kai Moore')).toBeVisible();
});

test('week view: after a closure that blocks nothing, no time inside it is offered', async ({
  app,
  school,
  aircraft,
  pilot,
}) => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(school.admin, 'closeForWeather', {
    ...school.getInterval('07:00', '15:00'),
    scope: 'all_flights',
    shouldBlock: false,
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
  await app.signIn(pilot);

  await app.tapButton('Notifications, 1 unread');
  await app.tapButton(/^Cancelled for weather/);

  await expect(app.page.getByRole('button', { name: /^Start / }).first()).toHaveAccessibleName(
    `Start ${formatDate(school.getDate(1))}, 3:00 PM`,
  );
});

test.describe('from tomorrow at 10 until noon two days later', () => {
  test.beforeEach(async ({ app, school, aircraft, pilot }) => {
    await school.callOperation(school.admin, 'updateOrganization', {
      ...school.organization,
      maxBookingHours: 72,
      requiresApproval: true,
      approvalAboveHours: 24,
    });
    await school.addAircraft({ registration: 'N734QD' });
    await school.addBooking(await school.addPilot(), {
      aircraftId: aircraft.id,
      ...school.getInterval('09:00', '11:00', 2),
    });
    await app.signIn(pilot);
    await app.tapButton('Book a flight');
    await app.chooseStripDate(school.getDate(1));
    await app.tapButton(/^Time: /);
    await app.chooseOption(`Back on ${formatDate(school.getDate(3))}`);
    await app.tapButton('Done');
  });

  test('overnight trip: the booking that is in the way is named', async ({ app, school }) => {
    await expect(app.getText(`Booked: ${formatDate(school.getDate(2))}, 9:00 – 11:00 AM`)).toBeVisible();
    await expect(app.getButton(/^Time: \w{3} 10 AM – \w{3} 12 PM$/)).toBeVisible();
  });

  test('overnight trip: with no aircraft free, the suggestions leave at the searched time', async ({ app, school }) => {
    const { id: aircraftId } = (await school.listRecords('aircraft')).find(
      ({ registration }) => registration === 'N734QD',
    );
    await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('14:00', '16:00', 2) });

    await expect(app.page.getByRole('button', { name: /^Next free: / }).nth(2)).toHaveAccessibleName(/10:00 AM/);
  });

  test('overnight trip: the free aircraft is requested, because the trip is long', async ({ app, school }) => {
    await app.tapButton(/^Book N734QD/);
    await app.tapButton('Request flight');

    await expect(app.getText('Request sent')).toBeVisible();
    expect(await school.listRecords('bookings')).toContainEqual(
      expect.objectContaining({
        status: 'requested',
        startAt: school.getInstant('10:00', 1),
        endAt: school.getInstant('12:00', 3),
      }),
    );
  });
});
