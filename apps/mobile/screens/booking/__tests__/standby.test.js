import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { createSchoolWithPilot, pressLabel, pressText, renderApp, waitForBooking } from '../../../test/renderApp';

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

it("shows the closure's note on Rebook", async () => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(school.admin, 'closeForWeather', {
    ...school.getInterval('07:00', '19:00'),
    scope: 'all_flights',
    shouldBlock: true,
    note: 'Freezing rain until evening',
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
  await renderApp(pilot);

  await pressLabel('Notifications, 1 unread');
  await pressText('Cancelled for weather');

  expect(await screen.findByText('“Freezing rain until evening”')).toBeOnTheScreen();
});
