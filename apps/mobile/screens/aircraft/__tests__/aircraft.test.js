import { screen } from '@testing-library/react-native';
import { openAircraftDetail } from '../../../test/navigation';
import { createSchoolWithPilot, fillField, pressLabel, pressText } from '../../../test/renderApp';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

it('refuses a registration that differs from another only in case and spacing', async () => {
  await school.addAircraft({ registration: 'N1', status: 'retired' });
  await openAircraftDetail(school.admin);
  await pressLabel('Edit aircraft');

  await fillField('Registration', 'n 1');
  await pressLabel('Save aircraft');

  expect(await screen.findByText('N1 is already in your fleet')).toBeOnTheScreen();
});

it('asks before leaving an edited form', async () => {
  await openAircraftDetail(school.admin);
  await pressLabel('Edit aircraft');
  await fillField('Hourly rate code', 'C172-DRY');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('resets a replaced Hobbs meter', async () => {
  await openAircraftDetail(school.admin);

  await pressText('Reset a meter');
  await pressLabel('Reset meter');

  expect(await screen.findByText('0.0')).toBeOnTheScreen();
});

it('moves the bookings of an aircraft that a squawk grounds', async () => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await openAircraftDetail(school.admin);
  await school.addAircraft({ registration: 'N734QD' });
  await pressLabel('Report a squawk');
  await fillField('What is wrong?', 'Nose strut is flat');
  await pressText('Ground the aircraft');
  await pressLabel('Save squawk');

  await pressLabel('Move 1 booking');

  expect(await screen.findByText('Maya Chen · N734QD')).toBeOnTheScreen();
});

it('lets staff choose an aircraft of another type for one booking', async () => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await openAircraftDetail(school.admin);
  await school.addAircraft({ registration: 'N812DA', type: 'DA40' });
  await pressText('Move bookings');

  await pressText('Not moved');
  await pressText('N812DA');
  await pressLabel('Move 1 booking');

  expect(await screen.findByText('Maya Chen · N812DA')).toBeOnTheScreen();
});

it('cancels the bookings that have no replacement', async () => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await openAircraftDetail(school.admin);
  await pressText('Move bookings');

  await pressLabel('Cancel the 1 not moved');
  await pressLabel('Cancel 1 booking');

  expect(await screen.findByText('No bookings are affected')).toBeOnTheScreen();
});

it('returns an aircraft to service when its grounding squawk is resolved', async () => {
  await school.callOperation(school.admin, 'reportSquawk', {
    aircraftId: aircraft.id,
    description: 'Flat tire',
    isGrounding: true,
  });
  await openAircraftDetail(school.admin);

  await pressText('Flat tire');
  await pressLabel('Save');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});
