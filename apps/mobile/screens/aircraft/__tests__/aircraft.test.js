import { screen } from '@testing-library/react-native';
import { openAircraftDetail } from '../../../test/navigation';
import { createSchoolWithPilot, fillField, pressLabel, pressText } from '../../../test/renderApp';

let school, aircraft;

beforeEach(async () => {
  ({ school, aircraft } = await createSchoolWithPilot());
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
