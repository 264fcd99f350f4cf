import { screen } from '@testing-library/react-native';
import { createSchoolWithPilot, openFromMore, pressLabel, pressText, renderApp } from '../../../test/renderApp';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

describe('People', () => {
  it('offers to cancel the future bookings of a member who is deactivated', async () => {
    await school.addBooking(pilot, { aircraftId: aircraft.id });
    await renderApp(school.admin);
    await pressText('People');
    await pressText('Maya Chen');
    await pressLabel('Edit person');

    await pressText('Active');
    await pressLabel('Save person');
    await pressLabel('Cancel 1 booking and save');

    expect(await screen.findByText('Cancelled (1)')).toBeOnTheScreen();
  });

  it('completes a deletion request', async () => {
    await school.callOperation(pilot, 'requestDeletion');
    await renderApp(school.admin);
    await openFromMore('Deletion requests');

    await pressLabel('Complete');
    await pressLabel('Delete data');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });
});
