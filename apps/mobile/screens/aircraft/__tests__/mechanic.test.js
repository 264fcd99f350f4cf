import { screen } from '@testing-library/react-native';
import { openAircraftDetail } from '../../../test/navigation';
import {
  closeApp,
  createSchoolWithPilot,
  fillField,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { addCompletedFlight } from '../../../test/schoolData';

let school, aircraft, pilot, mechanic;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  mechanic = await school.addMember({ fullName: 'Gus Malone', canMaintain: true, password: PASSWORD });
  await school.addBooking(pilot, { aircraftId: aircraft.id });
});

it('shows a mechanic busy times and readings without the customers', async () => {
  await addCompletedFlight(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 });

  await openAircraftDetail(mechanic);

  expect(await screen.findByText('Flight · 1.5 h')).toBeOnTheScreen();
  expect(screen.getByText('10:00 AM – 12:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/Maya/)).toBeNull();
});

it('lets a mechanic ground an aircraft', async () => {
  await openAircraftDetail(mechanic);

  await pressText('Ground');
  await fillField('What is wrong?', 'Cracked exhaust');
  await pressLabel('Save squawk');

  expect(await screen.findByText('Return to service')).toBeOnTheScreen();
});

it("hands the bookings under a mechanic's block to staff", async () => {
  await openAircraftDetail(mechanic);
  await pressText('Block time');
  await pressLabel('Add unavailable time');
  await pressLabel('Save');
  await pressLabel('Keep them and save');
  await screen.findByText('Time blocked');
  await closeApp();

  await renderApp(school.admin);
  await pressLabel('1 Need attention');

  expect(await screen.findByText('N172SP is blocked during 1 booking')).toBeOnTheScreen();
});

it('does not warn a mechanic of a medical that they never recorded', async () => {
  await renderApp(mechanic);

  await screen.findByText('No flights booked');
  expect(screen.queryByText(/medical/i)).toBeNull();
});
