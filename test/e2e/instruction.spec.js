import { countBy, range } from 'es-toolkit';
import { addBookingFromNow } from '../support/morningSchool.js';
import { expect, expectAccessible, openConfirmForTomorrow, PASSWORD, test } from './fixtures.js';
import { formatDate } from '@ramplight/domain';

test('lesson notes: what an instructor writes at check-in reaches the student, and leads the next lesson', async ({
  app,
  secondApp,
  school,
  aircraft,
  instructor,
}) => {
  const student = await school.addPilot({ role: 'student', fullName: 'Lee Kim', password: PASSWORD });
  const lesson = { aircraftId: aircraft.id, instructorId: instructor.id };
  await school.addBooking(student, lesson);
  await addBookingFromNow(school, student, lesson);
  await Promise.all([app.signIn(instructor), secondApp.signIn(student)]);
  await secondApp.openFromMore('My record');
  await app.tapButton('Check out');
  await expect(app.getControl('textbox', 'Hobbs out')).toBeInViewport();
  await app.tapButton('Check out');

  await app.tapButton('Check in');
  await app.fillField('Hobbs in', '1201.4');
  await app.fillField('Tach in', '981.2');
  await app.fillField('Ground instruction (h)', '0.5');
  await app.fillField('What we did', 'Pattern work');
  await app.fillField('Next time', 'Crosswind landings');
  await expect(app.getText('1.4 h flight and 1.9 h instruction')).toBeVisible();
  await app.tapButton('Check in');

  await expect(app.getButton(/Lee Kim.*Planned last time Crosswind landings/)).toBeVisible();
  await expect(secondApp.getButton(/N172SP · 1.4 h · Dana Ortiz Pattern work/)).toBeVisible();
  await expectAccessible(secondApp);
});

test("working hours: an instructor's new hours refuse the lesson that a pilot is confirming", async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
  instructor,
}) => {
  const weekdayName = formatDate(school.getDate(1), 'EEEE');
  const workingHours = range(7).map((weekday) => ({ weekday, startMinute: 9 * 60, endMinute: 17 * 60 }));
  await school.callOperation(instructor, 'saveWorkingHours', { memberId: instructor.id, workingHours });
  await Promise.all([app.signIn(instructor), secondApp.signIn(pilot)]);
  await openConfirmForTomorrow(secondApp, school, aircraft);
  await secondApp.tapButton(/^Instructor/);
  await secondApp.chooseOption('Dana Ortiz Free');
  await expect(secondApp.getButton('Book flight')).toBeEnabled();

  await app.openFromMore('My availability');
  await app.tapButton(/^Working hours/);
  await app.getControl('checkbox', weekdayName).tap();
  await app.tapButton('Save hours');

  await expect(secondApp.getText("The instructor doesn't work then")).toBeVisible();
  await secondApp.tapFirstButton(/^Next free/);
  await secondApp.tapButton('Book flight');
  await expect(secondApp.getText('History')).toBeVisible();
  expect(await school.listRecords('bookings')).toMatchObject([{ startAt: school.getInstant('09:00', 2) }]);
});

/** Books 14 flights for today: 4 lessons for each of 3 instructors, and 2 rentals. Returns the first lesson's student. */
async function addBusyDay(school) {
  const students = [];
  for (const crewIndex of range(4)) {
    const { id: aircraftId } = await school.addAircraft({ registration: `N10${crewIndex}RL` });
    const instructor =
      crewIndex < 3 ? await school.addMember({ role: 'instructor', fullName: `Instructor ${crewIndex}` }) : null;
    students.push(await school.addPilot({ fullName: `Pilot ${crewIndex}`, password: PASSWORD }));
    for (const hour of [10, 12, 14, 16].slice(0, instructor ? 4 : 2)) {
      await school.addBooking(students.at(-1), {
        aircraftId,
        instructorId: instructor?.id,
        ...school.getInterval(`${hour}:00`, `${hour + 2}:00`, 0),
      });
    }
  }
  return students[0];
}

test('closure to simulator: 3 taps close a day of 14 flights and keep its lessons', async ({
  app,
  secondApp,
  school,
  dispatcher,
}) => {
  const simulator = await school.addAircraft({ registration: 'REDBIRD', type: 'Redbird', aircraftClass: 'simulator' });
  const student = await addBusyDay(school);
  await Promise.all([app.signIn(dispatcher), secondApp.signIn(student)]);

  await app.tapButton('Board menu');
  await app.tapButton('Weather closure');
  await expect(app.getText('Keeps 24 lesson hours')).toBeVisible();
  await app.tapButton('Convert 12 lessons, cancel 2');

  await expect(app.getButton('Board menu')).toBeVisible();
  const outcomes = countBy(await school.listRecords('bookings'), ({ status, aircraftId }) =>
    status === 'cancelled' ? status : aircraftId,
  );
  expect(outcomes).toEqual({ [simulator.id]: 4, null: 8, cancelled: 2 });
  await secondApp.tapButton('Notifications, 1 unread');
  await expect(secondApp.getText('4 bookings changed by a closure')).toBeVisible();
});
