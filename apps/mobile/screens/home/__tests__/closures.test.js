import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { createSchoolWithPilot, pressLabel, pressText, renderApp } from '../../../test/renderApp';

let school, pilot;

beforeEach(async () => {
  let aircraft;
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(school.admin, 'closeForWeather', {
    ...school.getInterval('07:00', '19:00'),
    scope: 'all_flights',
    shouldBlock: true,
    note: 'Freezing rain until evening',
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
});

it("shows tomorrow's closure on Home", async () => {
  await renderApp(pilot);

  expect(await screen.findByText('Closed for weather')).toBeOnTheScreen();
});

it('leads from Home to a new time for the cancelled flight', async () => {
  await renderApp(pilot);

  await pressText('Cancelled for weather');

  expect(await screen.findByText('Find a new time')).toBeOnTheScreen();
});

it("shows the closure's note on Rebook", async () => {
  await renderApp(pilot);

  await pressLabel('Notifications, 1 unread');
  await pressText('Cancelled for weather');

  expect(await screen.findByText('“Freezing rain until evening”')).toBeOnTheScreen();
});

it('offers the closed day on Rebook once it is reopened', async () => {
  const [{ id }] = await school.listRecords('unavailabilities');
  await school.callOperation(school.admin, 'deleteUnavailability', { unavailabilityId: id });
  await renderApp(pilot);

  await pressLabel(/^Notifications, [12] unread/);
  await pressText('Cancelled for weather');

  expect(await screen.findByLabelText(`Start ${formatDate(school.getDate(1))}, 7:00 AM`)).toBeOnTheScreen();
});
