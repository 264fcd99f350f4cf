import { formatDate, getWeekdayIndex } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openGridForTomorrow } from '../../../test/navigation';
import {
  addInstructor,
  createSchoolWithPilot,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  waitForBooking,
} from '../../../test/renderApp';

let school, aircraft, pilot, otherPilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot({ maxBookingHours: 72 }));
  otherPilot = await school.addPilot();
});

it('asks for standby on the shown day of a booking that began two days earlier', async () => {
  await school.addBooking(otherPilot, {
    aircraftId: aircraft.id,
    startAt: school.getInstant('16:00', 1),
    endAt: school.getInstant('09:00', 3),
  });
  await renderApp(pilot);
  await pressText('Book');
  await pressLabel(formatDate(school.getDate(3), 'EEEE, MMMM d'));

  await pressLabel(/^N172SP taken/);

  expect(await screen.findByText(`${formatDate(school.getDate(3))}, 7:00 – 9:00 AM`)).toBeOnTheScreen();
});

it('swaps a fallback booking for the standby time', async () => {
  const fallbackAircraft = await school.addAircraft({ registration: 'N734QD' });
  const takenId = await school.addBooking(otherPilot, { aircraftId: aircraft.id });
  await school.callOperation(pilot, 'joinStandby', {
    aircraftId: aircraft.id,
    ...school.getInterval('10:00', '12:00'),
  });
  const fallbackId = await school.addBooking(pilot, { aircraftId: fallbackAircraft.id });
  await school.callOperation(otherPilot, 'cancelBooking', { bookingId: takenId, reason: 'illness' });
  await renderApp(pilot);
  await pressText('Schedule');

  await pressLabel('Book this time');
  await pressLabel('Swap N734QD for this');
  await pressLabel('Move booking');

  await waitForBooking(school, fallbackId, { aircraftId: aircraft.id });
});

it('warns a pilot who could not book the time that they would wait for', async () => {
  await school.addBooking(otherPilot, { aircraftId: aircraft.id });
  await renderApp(await school.addPilot({ password: PASSWORD, medicalExpiresAt: school.getDate(-1) }));
  await openGridForTomorrow(school);

  await pressLabel(/^N172SP taken/);

  expect(await screen.findByText(/^You can't book this time as things stand/)).toBeOnTheScreen();
});

it('warns a pilot who has reached the booking limit', async () => {
  await school.callOperation(school.admin, 'updateOrganization', { ...school.organization, maxSoloBookings: 1 });
  await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '12:00', 2) });
  await school.addBooking(otherPilot, { aircraftId: aircraft.id });
  await renderApp(pilot);
  await openGridForTomorrow(school);

  await pressLabel(/^N172SP taken/);

  expect(await screen.findByText('Booking limit reached')).toBeOnTheScreen();
});

it('warns that the chosen instructor does not work at that time', async () => {
  const instructor = await addInstructor(school);
  const workingHours = [{ weekday: getWeekdayIndex(school.getDate(2)), startMinute: 480, endMinute: 1020 }];
  await school.callOperation(instructor, 'saveWorkingHours', { memberId: instructor.id, workingHours });
  await school.addBooking(otherPilot, { aircraftId: aircraft.id });
  await renderApp(pilot);
  await openGridForTomorrow(school);
  await pressLabel(/^Instructor:/);
  await pressText('Dana Ortiz');

  await pressLabel(/^N172SP taken/);

  expect(await screen.findByText("The instructor doesn't work then")).toBeOnTheScreen();
});

it('offers to leave standby on a block that the pilot already waits for', async () => {
  await school.addBooking(otherPilot, { aircraftId: aircraft.id });
  await school.callOperation(pilot, 'joinStandby', {
    aircraftId: aircraft.id,
    ...school.getInterval('09:00', '12:00'),
  });
  await renderApp(pilot);
  await openGridForTomorrow(school);

  await pressLabel(/^N172SP taken .*, on standby$/);

  expect(await screen.findByLabelText('Leave standby')).toBeOnTheScreen();
});
