import { addDaysToDate, formatDate, getCalendarMonthEnd, getWeekdayIndex } from '@ramplight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { openBoardForTomorrow, openBooking } from '../../../test/navigation';
import {
  addBookingFromNow,
  addInstructor,
  closeApp,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';
import { addCompletedFlight, updateRules } from '../../../test/schoolData';

let school, aircraft, pilot, instructor, lesson;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  instructor = await addInstructor(school);
  lesson = { aircraftId: aircraft.id, instructorId: instructor.id };
});

describe("an instructor's Home", () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = await addCompletedFlight(school, pilot, { ...lesson, hourOffset: -3 });
    await school.addBooking(pilot, lesson);
  });

  it('asks for the student first when they book a lesson', async () => {
    await renderApp(instructor);

    await pressLabel('Book a lesson');
    await screen.findByRole('radio', { name: /Maya Chen/ });
    await pressText('Maya Chen');

    expect(await screen.findByLabelText('Pilot: For M. Chen')).toBeOnTheScreen();
  });

  it('does not offer them as the student of their own lesson', async () => {
    await renderApp(instructor);

    await pressLabel('Book a lesson');

    await screen.findByRole('radio', { name: /Maya Chen/ });
    expect(screen.queryByRole('radio', { name: /Dana Ortiz/ })).toBeNull();
  });

  it("takes the notes of today's lesson later", async () => {
    await renderApp(instructor);

    await pressLabel('Add notes: Maya Chen');
    await fillField('Next time', 'Steep turns');
    await pressLabel('Save notes');

    expect(await screen.findByText('Planned last time')).toBeOnTheScreen();
  });

  it('shows the student and the plan offline', async () => {
    await school.callOperation(instructor, 'saveLessonNotes', { bookingId, nextPlan: 'Steep turns' });
    await renderApp(instructor);
    await screen.findByText('Steep turns');
    await screen.findAllByText('Maya Chen');
    await closeApp();

    await renderApp(instructor, { isOffline: true });

    expect(await screen.findByText('Steep turns')).toBeOnTheScreen();
    expect(await screen.findAllByText('Maya Chen')).toHaveLength(2);
  });
});

it('opens the week view for a student with nothing booked', async () => {
  const student = await school.addPilot({ role: 'student', fullName: 'Nina Silva' });
  await addCompletedFlight(school, student, { ...lesson, hourOffset: -19 * 24 });
  await renderApp(instructor);
  await screen.findByText('Last flew 19 days ago');

  await pressLabel('Find a time: Nina Silva');

  expect(await screen.findByLabelText('Pilot: For N. Silva')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Next week')).toBeOnTheScreen();
});

it("keeps a pilot's record from an instructor who does not teach them", async () => {
  await renderApp(instructor);

  await openFromMore('Students and pilots');
  await pressText('Maya Chen');
  await pressText('Hours and lessons');

  expect(await screen.findByText("You haven't flown with Maya")).toBeOnTheScreen();
});

it('asks once about the phone number', async () => {
  const student = await school.addPilot({ role: 'student', phone: '555-0101', password: PASSWORD });
  await school.addBooking(student, lesson);
  await renderApp(student);

  await pressLabel('No thanks');

  await waitFor(() => expect(screen.queryByText('May your instructors call you?')).not.toBeOnTheScreen());
  expect(await school.readRecord('studentRecords', student.id)).toMatchObject({ phone: null });
});

it('saves the notes of a check-in that the desk has done first', async () => {
  const bookingId = await addBookingFromNow(school, pilot, lesson);
  await school.checkOut(bookingId);
  await openBooking(school, instructor, bookingId);
  await pressLabel('Check in');
  await fillField('Next time', 'Steep turns');
  await school.checkIn(bookingId);

  await pressLabel('Save notes');

  await waitFor(async () =>
    expect(await school.readRecord('lessons', bookingId)).toMatchObject({ nextPlan: 'Steep turns' }),
  );
});

it('keeps the ground time through a correction', async () => {
  const bookingId = await addCompletedFlight(school, pilot, { ...lesson, hourOffset: -3 }, { groundTime: 0.5 });
  await openBooking(school, school.admin, bookingId);

  await pressText('Correct readings');
  await fillField('Hobbs in', '1201.2');
  await pressLabel('Save correction');

  await waitForBooking(school, bookingId, { instructorTime: 1.7, groundTime: 0.5 });
});

it("shows briefing time on the instructor's row", async () => {
  await updateRules(school, { briefingMinutes: 30 });
  await school.addBooking(pilot, lesson);
  await openBoardForTomorrow(school.admin);

  await pressLabel('Rows: Aircraft');
  await pressText('Instructors');

  expect(await screen.findByLabelText('D. Ortiz briefing 9:30 – 10:00 AM')).toBeOnTheScreen();
});

describe('a ground lesson that has started', () => {
  beforeEach(async () => {
    await school.checkOut(await addBookingFromNow(school, pilot, { instructorId: instructor.id }));
  });

  it("says when it ends on the student's Home", async () => {
    await renderApp(pilot);

    expect(await screen.findByText('Ends')).toBeOnTheScreen();
  });

  it('has the status "Started"', async () => {
    await renderApp(pilot);

    expect(await screen.findByText('Started')).toBeOnTheScreen();
  });

  it("says when it ends on the instructor's Home", async () => {
    await renderApp(instructor);

    expect(await screen.findByText(/^Ends \d/)).toBeOnTheScreen();
  });
});

describe('My availability', () => {
  const saveWeeklyBlock = (dayOffset) =>
    school.callOperation(instructor, 'saveUnavailability', {
      memberId: instructor.id,
      ...school.getInterval('09:00', '12:00', dayOffset),
      recurrence: { weekdays: [getWeekdayIndex(school.getDate(dayOffset))] },
    });

  async function openAvailability() {
    await renderApp(instructor);
    await openFromMore('My availability');
  }

  it('moves the weekday with the start date', async () => {
    await openAvailability();
    await pressLabel('Add unavailable time');
    await pressText('Repeat every week');

    await pressLabel(/^Start date/);
    await pressLabel('Next month');
    const date = addDaysToDate(getCalendarMonthEnd(school.getDate(1), 0), 10);
    const otherWeekdayDate =
      getWeekdayIndex(date) === getWeekdayIndex(school.getDate(1)) ? addDaysToDate(date, 1) : date;
    await pressText(formatDate(otherWeekdayDate, 'd'));

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      screen.getByRole('checkbox', { name: formatDate(otherWeekdayDate, 'EEE') }),
    ]);
  });

  it('lists a block that starts in months apart', async () => {
    await saveWeeklyBlock(150);

    await openAvailability();

    expect(await screen.findByText('Every week, starting later')).toBeOnTheScreen();
  });

  it('shows a skipped date, and restores it', async () => {
    await school.callOperation(instructor, 'skipOccurrence', {
      ...(await saveWeeklyBlock(1)),
      date: school.getDate(1),
    });
    await openAvailability();
    await pressText(/^9:00 AM/);

    await pressLabel(`Restore ${formatDate(school.getDate(1))}`);

    expect(await screen.findByLabelText(`Skip ${formatDate(school.getDate(1))}`)).toBeOnTheScreen();
  });

  it('opens the calendar of an old block on this month', async () => {
    await saveWeeklyBlock(-100);
    await openAvailability();
    await pressText(/^9:00 AM/);
    await pressText('Edit');

    await pressLabel(/^Start date/);

    expect(await screen.findByText(formatDate(school.getDate(0), 'MMM yyyy'))).toBeOnTheScreen();
  });
});
