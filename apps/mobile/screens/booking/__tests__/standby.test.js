import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openGridForTomorrow } from '../../../test/navigation';
import {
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
