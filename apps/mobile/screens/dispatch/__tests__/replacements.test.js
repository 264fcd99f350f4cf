import { screen } from '@testing-library/react-native';
import { openAircraftDetail } from '../../../test/navigation';
import { closeApp, createSchoolWithPilot, pressLabel, pressText, waitForBooking } from '../../../test/renderApp';
import { recordInspection } from '../../../test/schoolData';

let school, aircraft, pilot, bookingId;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
});

async function openProposals(returnAnswer = 'In a week') {
  await openAircraftDetail(school.admin);
  await pressText('Move bookings');
  await pressText(returnAnswer);
}

it('lists only the bookings before the day on which the aircraft is back', async () => {
  await school.addAircraft({ registration: 'N100QD' });
  await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '12:00', 3) });

  await openProposals('In 3 days');

  expect(await screen.findByLabelText('Move 1 booking')).toBeOnTheScreen();
});

it('lets staff choose an aircraft of another type for one booking', async () => {
  await openProposals();
  await school.addAircraft({ registration: 'N812DA', type: 'DA40' });

  await pressText('Not moved');
  await pressText('N812DA');
  await pressLabel('Move 1 booking');

  expect(await screen.findByText('Maya Chen · N812DA')).toBeOnTheScreen();
});

it('cancels the bookings that have no replacement', async () => {
  await openProposals();

  await pressLabel('Cancel the 1 not moved');
  await pressLabel('Cancel 1 booking');

  expect(await screen.findByText('No bookings are affected')).toBeOnTheScreen();
});

it('remembers that a booking is not to be moved', async () => {
  await openProposals();
  await pressText('Not moved');
  await pressLabel("Don't move it");
  await waitForBooking(school, bookingId, { keptResourceIds: [aircraft.id] });
  await closeApp();

  await openProposals();

  expect(await screen.findByText('Stays')).toBeOnTheScreen();
});

it('leaves a booking that is not to be moved out of those to cancel', async () => {
  await openProposals();
  await pressText('Not moved');
  await pressLabel("Don't move it");
  await waitForBooking(school, bookingId, { keptResourceIds: [aircraft.id] });
  await closeApp();

  await openProposals();
  await screen.findByText('Stays');
  expect(screen.queryByLabelText(/^Cancel the/)).toBeNull();
});

it('flags a replacement whose inspection the booking would run into', async () => {
  await openProposals();

  const spareAircraft = await school.addAircraft({ registration: 'N734QD' });
  await recordInspection(school, spareAircraft, 'hundred_hour', { lastInspectionHours: 881 });

  expect(await screen.findByText('100-hour falls due first')).toBeOnTheScreen();
});
